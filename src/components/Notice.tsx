import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSpoken } from './Announcement';
import { tw } from './tw';
import { Txt } from './Txt';

const GROUNDS = { done: 'bg-mint', note: 'bg-ticked', problem: 'bg-blush' } as const;

interface Props {
  text: string;
  tone: keyof typeof GROUNDS;
  /** Text buttons. */
  children?: ReactNode;
}

/** A line across the screen that stays until it is dealt with. */
export function Notice({ text, tone, children }: Props): ReactElement {
  useSpoken(text);
  return (
    <View style={tw`flex-row flex-wrap items-center justify-end pl-4 pr-2 ${GROUNDS[tone]}`}>
      <Txt role="status" size="small" style={tw`shrink grow py-2 pr-2`}>
        {text}
      </Txt>
      <View style={tw`max-w-full flex-row flex-wrap justify-end`}>{children}</View>
    </View>
  );
}
