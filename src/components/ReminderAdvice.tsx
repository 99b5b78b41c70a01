import type { ReactElement } from 'react';
import { useAppState, useServices, useStrings } from '../hooks/store';
import { useAttempt } from '../hooks/useAttempt';
import { Button } from './Button';
import { Notice } from './Notice';

/** What in the system's settings keeps reminders from arriving, with the way there. */
export function ReminderAdvice(): ReactElement | null {
  const text = useStrings().reminders;
  const { notifications } = useServices();
  const attempt = useAttempt();
  const on = useAppState(state => state.shelf.settings.notificationsOn);
  const denied = useAppState(state => state.notificationsDenied);
  return denied || (on && notifications.pausesUnusedApps) ? (
    <Notice tone={denied ? 'problem' : 'note'} text={denied ? text.denied : text.unusedHint}>
      <Button
        look="text"
        label={denied ? text.openSettings : text.openAppSettings}
        onPress={() => attempt(() => notifications.openSystemSettings(), 'open')}
      />
    </Notice>
  ) : null;
}
