import { useState, type ReactElement } from 'react';
import { Row } from '../../components/Row';
import { ConfirmSheet } from '../../components/Sheet';
import { tw } from '../../components/tw';
import { changedSinceBackup } from '../../gifts/backup/status';
import { go } from '../../hooks/go';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { showToast } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';
import type { BackupRoute, BackupStamp } from '../../store/exports';
import { localDate } from '../../utils/dates';

function BackupStatus(): ReactElement {
  const { backup, date } = useStrings();
  const last = useAppState(state => state.shelf.marks.lastBackup);
  const changed = useAppState(state => changedSinceBackup(state.shelf));
  const since = changed ? backup.changed : backup.unchanged;
  return (
    <Row
      icon={changed ? 'content-save-alert-outline' : 'check-circle-outline'}
      color={changed ? 'ink' : 'done'}
      title={last ? backup.last(date(localDate(new Date(last.at)))) : backup.never}
      detail={last ? since : backup.neverHint}
      style={tw`${changed ? 'bg-ticked' : 'bg-mint'}`}
    />
  );
}

export function BackupSection(): ReactElement {
  const { backup, yourData } = useStrings();
  const { exports, imports } = useActions();
  const attempt = useAttempt();
  const [unconfirmed, setUnconfirmed] = useState<BackupStamp | null>(null);

  async function confirm(stamp: BackupStamp): Promise<void> {
    setUnconfirmed(null);
    if (await attempt(() => exports.confirmBackup(stamp))) {
      showToast('success', backup.done);
    }
  }

  async function exportBy(route: BackupRoute): Promise<void> {
    const result = await attempt(() => exports.backup(route), 'file');
    if (result?.outcome === 'done') {
      await confirm(result.stamp);
    } else if (result?.outcome === 'unknown') {
      setUnconfirmed(result.stamp);
    }
  }

  return (
    <>
      <BackupStatus />
      <Row icon="export-variant" title={backup.share} onPress={() => exportBy('share')} />
      <Row
        icon="folder-outline"
        title={backup.saveToFolder}
        onPress={() => exportBy('saveToFolder')}
      />
      <Row icon="tray-arrow-down" title={backup.import} onPress={imports.pick} />
      <Row
        chevron
        icon="shield-lock-outline"
        title={yourData.title}
        detail={yourData.summary}
        onPress={go.yourData}
      />
      {unconfirmed && (
        <ConfirmSheet
          title={backup.askTitle}
          body={backup.askBody}
          confirmLabel={backup.yes}
          cancelLabel={backup.no}
          onConfirm={() => confirm(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </>
  );
}
