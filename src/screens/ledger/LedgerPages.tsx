import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { OfferBlock } from '../../components/OfferBlock';
import { RecordRow } from '../../components/RecordRow';
import { useTextScale } from '../../components/TextScale';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { UndoBar } from '../../components/UndoBar';
import { giftsGiven, ledgerOf } from '../../gifts/ledgers';
import { offerFor } from '../../gifts/offers';
import type { GiftRecord, Occasion } from '../../gifts/schemas';
import { yearBefore } from '../../gifts/seasons';
import { useBook, useStrings } from '../../hooks/store';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { joinParts } from '../../utils/text';
import { yen } from '../../utils/yen';
import { ReminderInvitation } from './ReminderInvitation';
import { YearTab } from './YearTab';

/** On a lower screen, or with larger text, the selector and the tabs scroll away with the rows. */
const ROOM_TO_PIN = 600;

interface Props {
  occasion: Occasion;
  /** Stands above the tabs. */
  children: ReactNode;
}

/** A ledger and, on a second tab, the same one of the year before. */
export function LedgerPages({ occasion, children }: Props): ReactElement {
  const strings = useStrings();
  const text = strings.ledger;
  const openEntry = useOpenEntry();
  const book = useBook();
  const pinned = useWindowDimensions().height / useTextScale() >= ROOM_TO_PIN;
  const { current, previous, offer, given } = useMemo(() => {
    const ledger = ledgerOf(book.ledgers, book.bookId, occasion);
    return {
      current: ledger,
      previous: ledgerOf(book.ledgers, book.bookId, yearBefore(occasion)),
      offer: offerFor(book, book.bookId, occasion),
      given: giftsGiven(ledger),
    };
  }, [book, occasion]);
  // Each arrival, as after a save, brings a new `occasion` and so shows its own year again.
  const [lookingBackFrom, setLookingBackFrom] = useState<Occasion | null>(null);
  const lookingBack = lookingBackFrom === occasion;
  const shown = lookingBack ? previous : current;
  const notYet = offer?.remaining.size ?? 0;
  const offerBlock = offer && <OfferBlock offer={offer} style={tw`p-4`} />;

  function renderRecord({ item }: { item: GiftRecord }): ReactElement {
    const compared = lookingBack && item.direction === 'given';
    if (compared && given.has(item.personId)) {
      return <RecordRow record={item} mark={text.givenIn(current.year)} markTone="done" />;
    }
    if (compared && offer?.remaining.has(item.personId)) {
      return <RecordRow record={item} mark={text.notYet} markTone="problem" />;
    }
    return <RecordRow record={item} />;
  }

  const top = (
    <>
      {children}
      <View role="tablist" style={tw`flex-row bg-band px-4 py-1`}>
        <YearTab
          label={text.tab(current.year, current.records.length)}
          selected={!lookingBack}
          onPress={() => setLookingBackFrom(null)}
        />
        <YearTab
          label={joinParts([
            text.tab(previous.year, previous.records.length),
            notYet > 0 && text.notYetCount(notYet),
          ])}
          selected={lookingBack}
          onPress={() => setLookingBackFrom(occasion)}
        />
      </View>
    </>
  );

  return (
    <>
      {pinned && top}
      <List
        key={shown.year + shown.category}
        data={shown.records}
        renderItem={renderRecord}
        ListHeaderComponent={
          <>
            {!pinned && top}
            {lookingBack ? offerBlock : <ReminderInvitation />}
          </>
        }
        ListFooterComponent={lookingBack ? null : offerBlock}
        ListEmptyComponent={
          <EmptyState
            icon="gift-open-outline"
            title={text.emptyTitle(strings.occasion(shown))}
            body={text.emptyBody}
          >
            <Button
              look="outline"
              icon="playlist-plus"
              label={strings.entry.titles.bulk}
              onPress={() => openEntry('bulk', shown)}
            />
          </EmptyState>
        }
      />
      <UndoBar ledger={shown} />
      <View
        accessible
        testID="total"
        style={tw`flex-row flex-wrap justify-between gap-x-3 bg-navy px-4 py-3`}
      >
        <Txt bold color="white" style={tw`shrink`}>
          {lookingBack ? text.totalOf(shown.year) : text.total}
        </Txt>
        <Txt bold color="white">
          {yen(shown.total)}
        </Txt>
      </View>
    </>
  );
}
