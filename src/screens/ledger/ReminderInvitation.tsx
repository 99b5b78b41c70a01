import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ReminderAdvice } from '../../components/ReminderAdvice';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { showToast } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';

/** Follows the first seasonal save. */
export function ReminderInvitation(): ReactElement | null {
  const text = useStrings().reminders;
  const { reminders } = useActions();
  const attempt = useAttempt();
  const [accepted, setAccepted] = useState(false);
  const invited = useAppState(state => state.invitingReminders);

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
      <Button look="text" label={text.decline} onPress={reminders.declineInvitation} />
      <Button look="text" label={text.accept} onPress={accept} />
    </Notice>
  );
}
