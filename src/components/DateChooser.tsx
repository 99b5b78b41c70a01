import { useState, type ReactElement } from 'react';
import { useAppState, useServices, useStrings } from '../hooks/store';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  label: string;
  value: string;
  onChoose(date: string): void;
  onClose(): void;
}

/** The system's date picker, open for as long as this is mounted. */
export function DateChooser({ label, value, onChoose, onClose }: Props): ReactElement {
  const { presentation, Picker } = useServices().datePicker;
  const language = useAppState(state => state.language);
  const strings = useStrings();
  const [shown, setShown] = useState(value);
  const picker = { label, language, value: shown, onCancel: onClose };

  function choose(date: string): void {
    onClose();
    onChoose(date);
  }

  return presentation === 'dialog' ? (
    <Picker {...picker} onChange={choose} />
  ) : (
    <Sheet title={label} onClose={onClose}>
      <Picker {...picker} onChange={setShown} />
      <Button label={strings.buttons.done} onPress={() => choose(shown)} />
    </Sheet>
  );
}
