import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../hooks/store';
import { ConfirmSheet } from './Sheet';

/** Asks before a screen with unsaved text is left, by any route. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const { record, buttons } = useStrings();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        destructive
        title={record.leaveTitle}
        body={record.leaveBody}
        confirmLabel={buttons.discard}
        cancelLabel={record.keepEditing}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
