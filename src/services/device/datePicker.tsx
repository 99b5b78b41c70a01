import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { localDate, localNoon } from '../../utils/dates';
import type { DatePicker, DatePickerProps } from '../datePicker';

function DateDialog(props: DatePickerProps): ReactElement {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  // Made once: new props would reopen the dialog and undo the user's choice so far.
  const [dialog] = useState(() => (
    <DateTimePicker
      value={localNoon(props.value)}
      onValueChange={(_event, date) => latest.current.onChange(localDate(date))}
      onDismiss={() => latest.current.onCancel()}
      onError={() => latest.current.onCancel()}
    />
  ));
  return dialog;
}

function Calendar({ value, label, language, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      display="inline"
      value={localNoon(value)}
      onValueChange={(_event, date) => onChange(localDate(date))}
      accessibilityLabel={label}
      locale={language}
      accentColor={colors.navy}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DateDialog }
    : { presentation: 'inline', Picker: Calendar };
