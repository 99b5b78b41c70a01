import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from './tw';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Tap({ style, onPress, role = 'button', ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [tw`min-h-11 min-w-11`, style, pressed && tw`opacity-60`]}
      {...rest}
    />
  );
}
