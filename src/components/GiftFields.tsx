import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import type { Problems } from '../gifts/input';
import { useStrings } from '../hooks/store';
import { Announcement } from './Announcement';
import { Field } from './Field';
import { useTextScale } from './TextScale';
import { tw } from './tw';

/** Room for ¥9,999,999 at the ordinary text size. */
const AMOUNT_WIDTH = 124;

export type GiftText = Record<'item' | 'amount', string>;

interface Props {
  initial: GiftText;
  labels?: GiftText;
  problems: Problems<keyof GiftText>;
  onChange(field: keyof GiftText, text: string): void;
  onFocus?(): void;
  /** Return in the amount field. Without it, Return closes the keyboard. */
  onNext?(): void;
}

export function GiftFields(props: Props): ReactElement {
  const strings = useStrings();
  const { initial, labels = strings.fields, problems, onChange, onFocus, onNext } = props;
  const amountRef = useRef<TextInput>(null);
  const basis = { flexBasis: AMOUNT_WIDTH * useTextScale() };
  return (
    <View>
      <View style={tw`flex-row flex-wrap items-start gap-2`}>
        <Field
          label={labels.item}
          initialText={initial.item}
          error={Boolean(problems.item)}
          onChangeText={text => onChange('item', text)}
          onFocus={onFocus}
          enterKeyHint="next"
          keepsKeyboard
          onSubmitEditing={() => amountRef.current?.focus()}
          style={[tw`shrink grow-100`, basis]}
        />
        <Field
          ref={amountRef}
          label={labels.amount}
          prefix="¥"
          inputMode="numeric"
          inputAccessoryViewButtonLabel={strings.buttons.done}
          initialText={initial.amount}
          error={Boolean(problems.amount)}
          onChangeText={text => onChange('amount', text)}
          onFocus={onFocus}
          keepsKeyboard={onNext !== undefined}
          onSubmitEditing={onNext}
          style={[tw`shrink grow`, basis]}
        />
      </View>
      {[problems.item, problems.amount].map(
        problem =>
          problem && <Announcement key={problem} tone="problem" text={strings.problems[problem]} />,
      )}
    </View>
  );
}
