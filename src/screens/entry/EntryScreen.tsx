import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ConfirmSheet, Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { isUnfinished } from '../../gifts/entry/draft';
import { go } from '../../hooks/go';
import { useActions, useAppState, useBook, useStrings } from '../../hooks/store';
import { selectDraft } from '../../store/entry';
import type { RootRoutes } from '../../types/routes';
import { joinParts } from '../../utils/text';
import { EntryForm } from './EntryForm';
import { useDraftFields } from './useDraft';

function ResumedNotice(): ReactElement {
  const strings = useStrings();
  const occasion = useDraftFields('category', 'year');
  return <Notice tone="note" text={strings.entry.resumed(strings.occasion(occasion))} />;
}

function UnfinishedSheet(props: { onContinue(): void; onReplace(): void }): ReactElement {
  const { entry, occasion, count } = useStrings();
  const draft = useDraftFields('category', 'year', 'item', 'ticked');
  return (
    <Sheet title={entry.unfinishedTitle} onClose={props.onContinue}>
      <Txt>{joinParts([occasion(draft), draft.item, count.people(draft.ticked.size)])}</Txt>
      <Button label={entry.continueDraft} onPress={props.onContinue} />
      <Button look="dangerOutline" label={entry.replaceDraft} onPress={props.onReplace} />
    </Sheet>
  );
}

/** Bulk Entry and Copy From Last Year: which draft is open, and dropping it. */
export function EntryScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootRoutes, 'Entry'>): ReactElement {
  const { request, opening } = route.params;
  const { entry, buttons } = useStrings();
  const actions = useActions();
  const draftId = useAppState(state => selectDraft(state)?.id);
  const kind = useAppState(state => selectDraft(state)?.kind ?? request.kind);
  const unfinished = useAppState(state => isUnfinished(selectDraft(state)));
  const [discarding, setDiscarding] = useState(false);

  // An imported backup can take the place of an untouched starter book, and so of its draft.
  const [bookId] = useState(useBook().bookId);
  const bookIsGone = useAppState(state => !state.shelf.books.has(bookId));
  useEffect(() => {
    if (bookIsGone) {
      go.home();
    }
  }, [bookIsGone]);

  function startAnew(): void {
    actions.entry.start(request);
    navigation.setParams({ opening: 'fresh' });
    setDiscarding(false);
  }

  const discard = (
    <IconButton
      icon="trash-can-outline"
      color="white"
      label={buttons.discard}
      onPress={() => setDiscarding(true)}
    />
  );
  return (
    <Screen back coversTabs title={entry.titles[kind]} tools={unfinished && discard}>
      {draftId !== undefined && (
        <EntryForm key={draftId} notice={opening !== 'fresh' && <ResumedNotice />} />
      )}
      {opening === 'ask' && unfinished && (
        <UnfinishedSheet
          onContinue={() => navigation.setParams({ opening: 'resumed' })}
          onReplace={startAnew}
        />
      )}
      {discarding && (
        <ConfirmSheet
          destructive
          title={entry.discardTitle}
          body={entry.discardBody}
          confirmLabel={buttons.discard}
          onConfirm={startAnew}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
