import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tap } from '../../components/Tap';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { shouldSuggestBackup } from '../../gifts/backup/status';
import { isUnfinished } from '../../gifts/entry/draft';
import { pendingCount } from '../../gifts/ledgers';
import type { Occasion } from '../../gifts/schemas';
import { go } from '../../hooks/go';
import { useActions, useAppState, useBook, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { selectDraft } from '../../store/entry';

const CARD = 'mx-4 mt-3 min-h-12 rounded-lg border border-edge';

/** What is waiting for the user: an unfinished entry, returns, a backup. */
export function HomeLinks({ season }: { season: Occasion }): ReactElement {
  const strings = useStrings();
  const { exports } = useActions();
  const attempt = useAttempt();
  const openEntry = useOpenEntry();
  const { ledgers, bookId } = useBook();
  const pending = pendingCount(ledgers, bookId);
  const suggestsBackup = useAppState(state => shouldSuggestBackup(state.shelf));
  const unfinished = useAppState(state => {
    const draft = selectDraft(state);
    return isUnfinished(draft) ? strings.occasion(draft) : null;
  });
  return (
    <>
      {unfinished !== null && (
        <Row
          chevron
          icon="pencil-outline"
          title={strings.home.continueDraft(unfinished)}
          onPress={() => openEntry('bulk', season, { anyDraft: true })}
          style={tw`${CARD} bg-ticked`}
        />
      )}
      {pending > 0 && (
        <Row
          chevron
          icon="swap-horizontal"
          title={strings.home.pending(pending)}
          onPress={go.returns}
          style={tw`${CARD}`}
        />
      )}
      {suggestsBackup && (
        <View style={tw`-mb-2 mt-1 flex-row pl-4 pr-1.5`}>
          <Tap onPress={go.settings} style={tw`flex-1 flex-row items-center gap-2`}>
            <Icon name="content-save-alert-outline" color="muted" size={20} />
            <Txt size="small" color="muted" style={tw`shrink underline`}>
              {strings.home.noBackup}
            </Txt>
          </Tap>
          <IconButton
            icon="close"
            label={strings.buttons.dismiss}
            onPress={() => attempt(exports.dismissBackupLine)}
          />
        </View>
      )}
    </>
  );
}
