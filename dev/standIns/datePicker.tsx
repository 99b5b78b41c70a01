import type { DatePicker } from '../../src/services/datePicker';
import { isCalendarDate } from '../../src/utils/dates';

export const datePicker: DatePicker = {
  presentation: 'inline',
  Picker: ({ value, label, onChange }) => (
    <input
      type="date"
      className="date-input"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
    />
  ),
};
