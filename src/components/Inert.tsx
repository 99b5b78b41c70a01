import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

const UNTOUCHABLE: ViewStyle = { pointerEvents: 'none' };

/** Shows its children, but keeps touches, the keyboard's focus and screen readers out of them. */
export function Inert({
  when = true,
  style,
  ...rest
}: ViewProps & { when?: boolean }): ReactElement {
  const hiding = { 'aria-hidden': when, inert: when };
  return <View collapsable={false} style={[style, when && UNTOUCHABLE]} {...hiding} {...rest} />;
}
