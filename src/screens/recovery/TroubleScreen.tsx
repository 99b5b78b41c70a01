import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useActions, useAppState, useAppStore, useStrings } from '../../hooks/store';
import { showToast } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';

interface Props {
  title: string;
  body: string;
  children?: ReactNode;
}

/** Stands in place of the whole app. */
export function TroubleScreen(props: Props): ReactElement {
  return (
    <Screen coversTabs title={useStrings().appName}>
      <ScrollView tabIndex={0}>
        <EmptyState icon="book-alert-outline" {...props} />
      </ScrollView>
    </Screen>
  );
}

export function ReopenButton(): ReactElement {
  const { buttons, recovery } = useStrings();
  const { actions, state } = useAppStore();
  async function reopen(): Promise<void> {
    await actions.lifecycle.open();
    const opened = state.getState().phase === 'ready';
    showToast(opened ? 'success' : 'error', opened ? recovery.opened : recovery.stillUnreadable);
  }
  return <Button label={buttons.tryAgain} onPress={reopen} />;
}

/** Both ways to get a backup out of an app in trouble. */
export function RescueButtons({ shareLabel }: { shareLabel: string }): ReactElement {
  const { backup } = useStrings();
  const { exports } = useActions();
  const attempt = useAttempt();
  return (
    <>
      <Button
        look="outline"
        label={shareLabel}
        onPress={() => attempt(() => exports.backup('share'), 'file')}
      />
      <Button
        look="outline"
        label={backup.saveToFolder}
        onPress={() => attempt(() => exports.backup('saveToFolder'), 'file')}
      />
    </>
  );
}

export function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { recovery, backup, buttons } = useStrings();
  const hasBooks = useAppState(state => state.shelf.books.size > 0);
  return (
    <TroubleScreen title={recovery.crashTitle} body={recovery.crashBody}>
      <Button label={buttons.tryAgain} onPress={onRetry} />
      {hasBooks && <RescueButtons shareLabel={backup.share} />}
    </TroubleScreen>
  );
}
