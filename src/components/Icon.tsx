import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { colors, type ColorName } from '../constants/colors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always beside words or inside a named button, so screen readers skip it. */
export function Icon({ name, color = 'ink', size = 22 }: Props): ReactElement {
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
