import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, type ColorName } from '../constants/colors';
import { fonts } from '../constants/fonts';

const SIZES = {
  tab: { fontSize: 12, lineHeight: 18 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 23 },
  heading: { fontSize: 18, lineHeight: 26 },
  title: { fontSize: 21, lineHeight: 30 },
} as const;

export const BODY_LINE_HEIGHT = SIZES.body.lineHeight;

interface TxtProps extends TextProps {
  size?: keyof typeof SIZES;
  color?: ColorName;
  bold?: boolean;
}

export function Txt({
  size = 'body',
  color = 'ink',
  bold,
  style,
  ...rest
}: TxtProps): ReactElement {
  const look: TextStyle = {
    ...SIZES[size],
    color: colors[color],
    fontFamily: bold ? fonts.bold : fonts.regular,
    includeFontPadding: false,
  };
  return <Text style={[look, style]} {...rest} />;
}
