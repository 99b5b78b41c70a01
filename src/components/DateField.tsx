import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings, useToday } from '../hooks/store';
import { DateChooser } from './DateChooser';
import { FieldLabel } from './Field';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { tw } from './tw';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: string | null;
  placeholder?: string;
  onChange(date: string): void;
  /** A button beside the box. */
  children?: ReactNode;
}

export function DateField({ label, value, placeholder, onChange, children }: Props): ReactElement {
  const strings = useStrings();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const shown = value === null ? placeholder : strings.date(value);
  return (
    <View>
      <FieldLabel text={label} />
      <View style={tw`flex-row gap-2`}>
        <Tap
          aria-label={`${label}: ${shown}`}
          onPress={() => setChoosing(true)}
          style={tw`min-h-12 flex-1 flex-row items-center gap-2 rounded border border-outline px-3`}
        >
          <Txt color={value === null ? 'muted' : 'ink'} style={tw`flex-1`}>
            {shown}
          </Txt>
          <Icon name="calendar" color="muted" />
        </Tap>
        {children}
      </View>
      {choosing && (
        <DateChooser
          label={label}
          value={value ?? today}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
