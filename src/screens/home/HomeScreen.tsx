import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { ledgerIndex } from '../../gifts/ledgerIndex';
import { cardSeason } from '../../gifts/seasons';
import { go } from '../../hooks/go';
import { useActions, useAppState, useBook, useStrings, useToday } from '../../hooks/store';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { useProGate } from '../../hooks/usePro';
import { HomeLinks } from './HomeLinks';
import { renderIndexRow } from './IndexRow';
import { SeasonCard } from './SeasonCard';

export function HomeScreen(): ReactElement {
  const { home } = useStrings();
  const { imports } = useActions();
  const openEntry = useOpenEntry();
  const withPro = useProGate();
  const book = useBook();
  const today = useToday();
  const bookName = useAppState(state => state.shelf.books.get(book.bookId)?.name ?? '');
  const season = useMemo(() => cardSeason(today), [today]);
  const rows = useMemo(() => ledgerIndex(book, book.bookId, today), [book, today]);

  return (
    <Screen title={bookName} ground="page" onTitlePress={() => withPro(go.books)}>
      <List
        key={book.bookId}
        data={rows}
        renderItem={renderIndexRow}
        ListHeaderComponent={
          <>
            <SeasonCard season={season} />
            <HomeLinks season={season} />
            {rows.length > 0 && (
              <Txt role="heading" size="heading" bold color="navy" style={tw`px-4 pb-1 pt-3`}>
                {home.ledgers}
              </Txt>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="book-open-page-variant-outline"
            title={home.emptyTitle}
            body={home.emptyBody}
          >
            <Button
              label={home.firstGift}
              onPress={() => openEntry('bulk', season, { anyDraft: true })}
            />
            <Button look="text" label={home.restore} onPress={imports.pick} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
