import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from './tw';
import { Txt } from './Txt';

const TONES = {
  accent: { ground: 'bg-gold', color: 'ink' },
  done: { ground: 'bg-mint', color: 'done' },
  info: { ground: 'bg-band', color: 'navy' },
  quiet: { ground: 'bg-divider', color: 'muted' },
  problem: { ground: 'bg-blush', color: 'danger' },
} as const;

export type BadgeTone = keyof typeof TONES;

export function Badge({ label, tone }: { label: string; tone: BadgeTone }): ReactElement {
  const { ground, color } = TONES[tone];
  return (
    <View style={tw`max-w-full rounded-2xl px-2.5 py-px ${ground}`}>
      <Txt size="small" bold color={color}>
        {label}
      </Txt>
    </View>
  );
}
