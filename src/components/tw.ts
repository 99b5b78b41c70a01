import { create } from 'twrnc';
import { colors } from '../constants/colors';

export const tw = create({ theme: { colors: { ...colors, transparent: 'transparent' } } });

/** Keeps lines readable on a tablet. */
export const COLUMN = 'w-full max-w-[720px] self-center';
