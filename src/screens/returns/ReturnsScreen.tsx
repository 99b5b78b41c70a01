import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { RecordRow } from '../../components/RecordRow';
import { Screen } from '../../components/Screen';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { UndoBar } from '../../components/UndoBar';
import { pendingReturns } from '../../gifts/ledgers';
import type { GiftRecord } from '../../gifts/schemas';
import { cardSeason } from '../../gifts/seasons';
import { go } from '../../hooks/go';
import { useAppState, useBook, useStrings, useToday } from '../../hooks/store';

const LINGER = 1500;

/** A gift just returned keeps its place a moment, so a double tap cannot mark the next one too. */
function useLingering(): GiftRecord | null {
  const returned = useAppState(({ undo }) => (undo?.kind === 'return' ? undo.record : null));
  const [gone, setGone] = useState(returned);
  useEffect(() => {
    const timer = setTimeout(() => setGone(returned), LINGER);
    return () => clearTimeout(timer);
  }, [returned]);
  return returned === gone ? null : returned;
}

const renderRecord = ({ item }: { item: GiftRecord }): ReactElement => (
  <RecordRow withOccasion record={item} />
);

export function ReturnsScreen(): ReactElement {
  const { returns } = useStrings();
  const { ledgers, bookId } = useBook();
  const today = useToday();
  const lingering = useLingering();
  const records = useMemo(
    () => pendingReturns(ledgers, bookId, lingering),
    [ledgers, bookId, lingering],
  );
  const add = (): void => go.newRecord(cardSeason(today), 'received');
  return (
    <Screen
      title={returns.title}
      tools={
        records.length > 0 && (
          <IconButton icon="plus" color="white" label={returns.add} onPress={add} />
        )
      }
    >
      <List
        data={records}
        renderItem={renderRecord}
        ListHeaderComponent={
          records.length > 0 ? (
            <Txt size="small" style={tw`bg-band px-4 py-2`}>
              {returns.hint}
            </Txt>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="swap-horizontal" title={returns.emptyTitle} body={returns.emptyBody}>
            <Button look="outline" icon="plus" label={returns.add} onPress={add} />
          </EmptyState>
        }
      />
      <UndoBar />
    </Screen>
  );
}
