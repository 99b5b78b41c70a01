import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ReminderAdvice } from '../../components/ReminderAdvice';
import { isSeason } from '../../gifts/seasons';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { showToast } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';

/** Follows a seasonal save, until the user has answered it once. */
export function ReminderInvitation(): ReactElement | null {
  const text = useStrings().reminders;
  const { reminders } = useActions();
  const attempt = useAttempt();
  const [accepted, setAccepted] = useState(false);
  const invited = useAppState(
    ({ undo, shelf }) =>
      undo?.kind === 'save' && isSeason(undo.draft.category) && !shelf.marks.remindersOffered,
  );

  async function accept(): Promise<void> {
    if (await attempt(() => reminders.turn(true))) {
      showToast('success', text.turnedOn);
    }
    setAccepted(true);
  }

  if (!invited) {
    return accepted ? <ReminderAdvice /> : null;
  }
  return (
    <Notice tone="note" text={text.invitation}>
      <Button
        look="text"
        label={text.decline}
        onPress={() => attempt(reminders.declineInvitation)}
      />
      <Button look="text" label={text.accept} onPress={accept} />
    </Notice>
  );
}
