import { useState, type ReactElement, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { colors } from '../constants/colors';
import { fonts } from '../constants/fonts';
import { Announcement } from './Announcement';
import { Icon, type IconName } from './Icon';
import { useTextScale } from './TextScale';
import { tw } from './tw';
import { Txt } from './Txt';

const INPUT: TextStyle = {
  ...tw`min-h-11 w-0 grow self-stretch px-0 py-2 text-ink`,
  fontFamily: fonts.regular,
  fontSize: 16,
  includeFontPadding: false,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
const LINES: TextStyle = { ...INPUT, textAlignVertical: 'top' };
const LINES_HEIGHT = 116;

export interface FieldProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength' | 'style'
> {
  ref?: Ref<TextInput>;
  label: string;
  /** Read once. To show other text, give the field a new key. */
  initialText?: string;
  /** With an icon, the label stands inside the box. */
  icon?: IconName;
  prefix?: string;
  hint?: string;
  /** A message to show beneath, or true if the form shows it. */
  error?: string | boolean;
  /** Return calls `onSubmitEditing` and leaves the keyboard up. */
  keepsKeyboard?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Screen readers skip it, because the control below carries the same name. */
export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <Txt size="small" aria-hidden>
      {text}
    </Txt>
  );
}

/**
 * Uncontrolled, with a constant style and no length limit: rewriting the text, restyling it and
 * `maxLength` each break kanji conversion on iOS. Forms check the text when it is submitted.
 */
export function Field(props: FieldProps): ReactElement {
  const { label, initialText, icon, prefix, hint, error, keepsKeyboard, style, ...input } = props;
  const [defaultValue] = useState(initialText);
  const [focused, setFocused] = useState(false);
  const height = LINES_HEIGHT * useTextScale();
  const edge = error ? 'danger' : focused ? 'navy' : 'outline';
  return (
    <View style={style}>
      {!icon && <FieldLabel text={label} />}
      <View
        style={tw.style(
          `flex-row items-center gap-2 rounded bg-white border-${edge}`,
          focused ? 'border-2 px-[11px]' : 'border px-3 py-px',
          input.multiline && { height },
        )}
      >
        {icon && <Icon name={icon} color="muted" />}
        {prefix !== undefined && (
          <Txt color="muted" aria-hidden>
            {prefix}
          </Txt>
        )}
        <TextInput
          aria-label={label}
          defaultValue={defaultValue}
          placeholder={icon && label}
          placeholderTextColor={colors.muted}
          autoComplete="off"
          style={input.multiline ? LINES : INPUT}
          {...(keepsKeyboard && { submitBehavior: 'submit', blurOnSubmit: false })}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={() => setFocused(false)}
        />
      </View>
      {typeof error === 'string' && <Announcement text={error} tone="problem" />}
      {hint !== undefined && (
        <Txt size="small" color="muted">
          {hint}
        </Txt>
      )}
    </View>
  );
}
