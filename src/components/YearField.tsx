import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { readYear } from '../gifts/input';
import { useStrings } from '../hooks/store';
import { Announcement } from './Announcement';
import { IconButton } from './Button';
import { Field } from './Field';
import { tw } from './tw';

export interface YearHandle {
  /** Whether the field holds a year. If not, it says so. */
  check(): boolean;
}

interface Props {
  ref: Ref<YearHandle>;
  year: number;
  onChange(year: number): void;
}

/** A year that is typed or stepped. */
export function YearField({ ref, year, onChange }: Props): ReactElement {
  const { fields, buttons, problems } = useStrings();
  const [field, setField] = useState({ year, text: String(year), key: 0, refused: false });
  const typedYear = readYear(field.text).value;
  if (field.year !== year) {
    // The field is uncontrolled, so it starts anew when the year changes other than by typing.
    const fresh = { year, text: String(year), key: field.key + 1, refused: false };
    setField(typedYear === year ? { ...field, year } : fresh);
  }

  useImperativeHandle(ref, () => ({
    check() {
      setField({ ...field, refused: typedYear === undefined });
      return typedYear !== undefined;
    },
  }));

  function offer(text: string): void {
    const { value } = readYear(text);
    if (value !== undefined) {
      onChange(value);
    }
  }
  const stepper = (by: 1 | -1): ReactElement => (
    <IconButton
      icon={by > 0 ? 'plus' : 'minus'}
      color="navy"
      label={by > 0 ? buttons.laterYear : buttons.earlierYear}
      onPress={() => offer(String(year + by))}
      style={tw`h-12 w-14 rounded border border-navy`}
    />
  );

  return (
    <View>
      <View style={tw`flex-row items-end gap-2`}>
        <Field
          key={field.key}
          label={fields.year}
          inputMode="numeric"
          inputAccessoryViewButtonLabel={buttons.done}
          error={field.refused}
          initialText={field.text}
          onChangeText={text => {
            setField({ ...field, text, refused: false });
            offer(text);
          }}
          style={tw`flex-1`}
        />
        {stepper(-1)}
        {stepper(1)}
      </View>
      {field.refused && <Announcement text={problems.yearInvalid} tone="problem" />}
    </View>
  );
}
