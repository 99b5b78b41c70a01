import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../constants/colors';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { useTextScale } from './TextScale';
import { tw } from './tw';
import { Txt } from './Txt';

/** The width that a row's words keep before its value moves to a line of its own. */
const TEXT_WIDTH = 120;

export function useRowTextStyle(): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: TEXT_WIDTH * useTextScale() };
}

export interface RowProps {
  title: string;
  detail?: string;
  /** What a screen reader says, where the words shown lean on their surroundings. */
  label?: string;
  icon?: IconName;
  color?: ColorName;
  /** An amount or a badge, on the right. */
  value?: ReactNode;
  /** The row leads to another screen. */
  chevron?: boolean;
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** A row of a list or a menu. */
export function Row(props: RowProps): ReactElement {
  const { title, detail, label, icon, color, value, chevron, onPress, style } = props;
  const box = [
    tw`min-h-13 flex-row items-center gap-3 border-b border-divider bg-white px-4 py-2`,
    style,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'navy'} />}
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-end gap-x-3`}>
        <View style={useRowTextStyle()}>
          <Txt bold color={color}>
            {title}
          </Txt>
          {detail !== undefined && detail !== '' && (
            <Txt size="small" color="muted">
              {detail}
            </Txt>
          )}
        </View>
        {value}
      </View>
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Tap aria-label={label} onPress={onPress} style={box}>
      {content}
    </Tap>
  ) : (
    <View accessible style={box}>
      {content}
    </View>
  );
}
