import { useRef, useState, type ReactElement } from 'react';
import type { Problem, Reading } from '../gifts/input';
import { useStrings } from '../hooks/store';
import { useAttempt } from '../hooks/useAttempt';
import { Button } from './Button';
import { Field } from './Field';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface Props {
  title: string;
  body?: string;
  label: string;
  initialText?: string;
  /** The name confirms a deletion. */
  destructive?: boolean;
  read(text: string): Reading<string>;
  /** The sheet closes if this resolves to true. */
  submit(name: string): Promise<boolean>;
  onClose(): void;
}

/** Asks for one name. */
export function NameSheet(props: Props): ReactElement {
  const { buttons, problems } = useStrings();
  const attempt = useAttempt();
  const text = useRef(props.initialText ?? '');
  const [problem, setProblem] = useState<Problem>();

  async function submit(): Promise<void> {
    const name = props.read(text.current);
    setProblem(name.problem);
    if (!name.problem && (await attempt(() => props.submit(name.value)))) {
      props.onClose();
    }
  }

  return (
    <Sheet title={props.title} onClose={props.onClose}>
      {props.body !== undefined && <Txt>{props.body}</Txt>}
      <Field
        autoFocus
        label={props.label}
        initialText={props.initialText}
        error={problem && problems[problem]}
        onChangeText={typed => (text.current = typed)}
        onSubmitEditing={submit}
      />
      <Button
        label={props.destructive ? buttons.delete : buttons.save}
        look={props.destructive ? 'danger' : 'primary'}
        onPress={submit}
      />
    </Sheet>
  );
}
