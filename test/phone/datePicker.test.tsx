import { fireEvent, render, screen } from '@testing-library/react-native';
import { deviceDatePicker } from '../../src/services/device/datePicker';
import { dateDialog } from './support/native';
import { isIos, settle } from './support/phone';

const { Picker, presentation } = deviceDatePicker;
const NEW_YEAR_NOON = new Date(2027, 0, 1, 12).getTime();
const props = {
  value: '2027-01-01',
  label: '日付',
  language: 'ja',
  onChange: jest.fn(),
  onCancel: jest.fn(),
};
const EDGES_OF_A_DAY = [
  new Date(2026, 11, 5, 0, 1).getTime(),
  new Date(2026, 11, 5, 23, 59).getTime(),
];

if (isIos) {
  test("shows a calendar at local noon, in the app's language", () => {
    render(<Picker {...props} />);
    expect(presentation).toBe('inline');
    expect(screen.getByLabelText('日付').props).toMatchObject({
      date: NEW_YEAR_NOON,
      displayIOS: 'inline',
      locale: 'ja',
    });
  });

  test.each(EDGES_OF_A_DAY)('answers with the local date (%#)', timestamp => {
    render(<Picker {...props} />);
    fireEvent(screen.getByLabelText('日付'), 'change', { nativeEvent: { timestamp } });
    expect(props.onChange.mock.calls).toEqual([['2026-12-05']]);
  });
} else {
  test.each(EDGES_OF_A_DAY)(
    'opens at local noon and answers with the local date (%#)',
    async timestamp => {
      dateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
      render(<Picker {...props} />);
      await settle();
      expect(presentation).toBe('dialog');
      expect(dateDialog.open.mock.lastCall[0].value).toBe(NEW_YEAR_NOON);
      expect(props.onChange.mock.calls).toEqual([['2026-12-05']]);
      expect(props.onCancel).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['a dismissal', async () => ({ action: 'dismissedAction' })],
    ['a dialog that cannot open', () => Promise.reject(new Error('No activity'))],
  ])('%s cancels', async (_name, open) => {
    dateDialog.open.mockImplementationOnce(open);
    render(<Picker {...props} />);
    await settle();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('a redraw does not reopen the dialog, and the newest handler gets the answer', async () => {
    dateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: NEW_YEAR_NOON });
    const onChange = jest.fn();
    render(<Picker {...props} />);
    screen.rerender(<Picker {...props} onChange={onChange} />);
    await settle();
    expect(dateDialog.open).toHaveBeenCalledTimes(1);
    expect(onChange.mock.calls).toEqual([['2027-01-01']]);
  });

  test('closes with its screen', () => {
    dateDialog.open.mockReturnValueOnce(new Promise(() => {}));
    render(<Picker {...props} />);
    dateDialog.dismiss.mockClear();
    screen.unmount();
    expect(dateDialog.dismiss).toHaveBeenCalledTimes(1);
  });
}
