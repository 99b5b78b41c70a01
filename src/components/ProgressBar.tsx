import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { tw } from './tw';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  const filled: ViewStyle = { width: `${percent}%` };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-1.5 rounded-full bg-band`}
    >
      <View style={[tw`h-1.5 rounded-full bg-navy`, filled]} />
    </View>
  );
}
