import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Announcement } from '../../components/Announcement';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { byPlace, List } from '../../components/List';
import { ActionBar, Screen } from '../../components/Screen';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { isListTooLong, previewList, type ListEntry } from '../../gifts/entry/nameList';
import { candidatesFor } from '../../gifts/entry/roster';
import { go } from '../../hooks/go';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { selectDraft } from '../../store/entry';
import { groupInto } from '../../utils/collections';
import { joinParts } from '../../utils/text';
import { renderListEntry } from './ListEntryRow';
import { useDraftFields, useDraftGetter, useRoster } from './useDraft';

const needsCorrecting = (entry: ListEntry): number => Number(entry.status === 'unusable');

function NameListForm(): ReactElement {
  const { list } = useStrings();
  const { entry } = useActions();
  const roster = useRoster();
  const getDraft = useDraftGetter();
  const { added } = useDraftFields('added');
  const [text, setText] = useState(() => getDraft().listText);
  const [rounds, setRounds] = useState(0);

  const settledText = useDeferredValue(text);
  const people = useMemo(() => candidatesFor(added, roster), [added, roster]);
  const preview = useMemo(() => previewList(settledText, people), [settledText, people]);
  const entries = useMemo(
    () =>
      preview === 'tooLong'
        ? []
        : [...preview].sort((a, b) => needsCorrecting(b) - needsCorrecting(a)),
    [preview],
  );
  const byStatus = groupInto(entries, one => one.status);
  const usable = (byStatus.get('new')?.length ?? 0) + (byStatus.get('known')?.length ?? 0);

  function type(typed: string): void {
    setText(typed);
    if (!isListTooLong(typed)) {
      entry.edit(draft => ({ ...draft, listText: typed }));
    }
  }

  function add(): void {
    entry.addList();
    const { listText } = getDraft();
    if (listText === '') {
      go.back();
    } else {
      setText(listText);
      setRounds(rounds + 1);
    }
  }

  return (
    <>
      <List
        data={entries}
        keyExtractor={byPlace}
        renderItem={renderListEntry}
        ListHeaderComponent={
          <View style={tw`gap-2 border-b border-divider px-4 py-3`}>
            {rounds > 0 && <Announcement tone="news" text={list.leftOver} />}
            <Field
              key={rounds}
              multiline
              autoFocus
              label={list.field}
              initialText={text}
              hint={list.hint}
              error={preview === 'tooLong' ? list.tooLong : undefined}
              onChangeText={type}
            />
            <Txt bold role="status">
              {joinParts(
                [...byStatus].map(([status, { length }]) =>
                  list.tally(list.statuses[status], length),
                ),
              )}
            </Txt>
          </View>
        }
      />
      <ActionBar>
        <Button label={list.add(usable)} disabled={usable === 0} onPress={add} style={tw`flex-1`} />
      </ActionBar>
    </>
  );
}

/** "Add a list": many names at once, with a preview of what each line will do. */
export function NameListScreen(): ReactElement {
  const { list } = useStrings();
  const hasDraft = useAppState(state => selectDraft(state) !== undefined);
  return (
    <Screen back coversTabs title={list.title}>
      {hasDraft && <NameListForm />}
    </Screen>
  );
}
