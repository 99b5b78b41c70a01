import type { ReactElement } from 'react';
import type { Occasion } from '../gifts/schemas';
import { sameOccasion } from '../gifts/seasons';
import { nameOf } from '../gifts/shelf';
import { useActions, useAppState, useBook, useStrings } from '../hooks/store';
import { useAttempt } from '../hooks/useAttempt';
import { useOpenEntry } from '../hooks/useOpenEntry';
import { Button, IconButton } from './Button';
import { Notice } from './Notice';

/** The last step in this ledger or, with none named, the last return. No timer takes it away. */
export function UndoBar({ ledger }: { ledger?: Occasion }): ReactElement | null {
  const strings = useStrings();
  const actions = useActions();
  const attempt = useAttempt();
  const openEntry = useOpenEntry();
  const { people } = useBook();
  const undo = useAppState(state => state.undo);
  const subject = undo?.kind === 'save' ? undo.draft : undo?.record;
  if (!undo || !subject || !(ledger ? sameOccasion(subject, ledger) : undo.kind === 'return')) {
    return null;
  }

  const takeBack = async (): Promise<void> => {
    if ((await attempt(actions.undo.run)) && undo.kind === 'save') {
      openEntry(undo.draft.kind, undo.draft);
    }
  };
  const text =
    undo.kind === 'save'
      ? strings.ledger.saved(undo.count)
      : strings.ledger.returned(
          nameOf(people, undo.record.personId),
          strings.date(undo.record.returnDate ?? ''),
        );
  return (
    <Notice tone="done" text={text}>
      <Button look="text" label={strings.buttons.undo} onPress={takeBack} />
      <IconButton icon="close" label={strings.buttons.dismiss} onPress={actions.undo.dismiss} />
    </Notice>
  );
}
