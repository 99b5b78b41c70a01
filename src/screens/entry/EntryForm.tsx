import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type FlatList, type TextInput } from 'react-native';
import { Band } from '../../components/Band';
import { byPlace, List } from '../../components/List';
import { Row } from '../../components/Row';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import type { ChecklistRow } from '../../gifts/entry/checklist';
import type { Named } from '../../gifts/nameSearch';
import { useStrings } from '../../hooks/store';
import { CommonGift } from './CommonGift';
import { EntrySelectors, FoldedSummary } from './EntrySelectors';
import { ListTools } from './ListTools';
import { NameField } from './NameField';
import { OwnGiftSheet } from './OwnGiftSheet';
import { PersonRow } from './PersonRow';
import { QuestionSheet } from './QuestionSheet';
import { SaveBar } from './SaveBar';
import { useChecklist } from './useChecklist';
import { useRoster } from './useDraft';
import { useEntryFlow } from './useEntryFlow';
import { useFold } from './useFold';

/** Nothing here follows the ticks: each row and the save bar follow them by themselves. */
export function EntryForm({ notice }: { notice: ReactNode }): ReactElement {
  const { entry } = useStrings();
  const roster = useRoster();
  const fold = useFold();
  const { rows, drawn, found } = useChecklist(roster, fold.rowsInView);
  const [editing, setEditing] = useState<Named | null>(null);
  const listRef = useRef<FlatList<ChecklistRow>>(null);
  const nameRef = useRef<TextInput>(null);
  const toTop = (): void => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  const unfold = (): void => {
    fold.setTypingNames(false);
    nameRef.current?.blur();
  };
  const flow = useEntryFlow(roster, {
    clearName: () => nameRef.current?.clear(),
    reveal(problems) {
      toTop();
      if (problems.item || problems.amount) {
        unfold();
      } else {
        fold.setTypingNames(true);
      }
    },
  });

  function addName(): void {
    nameRef.current?.focus();
    flow.addTypedName();
  }

  function renderRow({ item }: { item: ChecklistRow }): ReactElement {
    switch (item.kind) {
      case 'person':
        return (
          <PersonRow
            person={item.person}
            roster={roster}
            onEdit={setEditing}
            onFound={item.person === found ? flow.choose : undefined}
          />
        );
      case 'section':
        return <Band label={entry.sections[item.section]} />;
      case 'create':
        return (
          <Row
            icon="plus-circle-outline"
            color="navy"
            title={entry.create(item.name)}
            onPress={addName}
          />
        );
    }
  }

  return (
    <>
      <List
        ref={listRef}
        data={drawn}
        keyExtractor={byPlace}
        renderItem={renderRow}
        onLayout={fold.onListLayout}
        ListHeaderComponent={
          <>
            {fold.folded && (
              <View onLayout={toTop}>
                <FoldedSummary onPress={unfold} />
              </View>
            )}
            <View onLayout={fold.onDetailsLayout} style={fold.folded && tw`hidden`}>
              <EntrySelectors />
              {notice}
              <CommonGift
                problems={flow.problems}
                onChange={flow.forget}
                onFocus={() => fold.setTypingNames(false)}
                onNext={() => nameRef.current?.focus()}
              />
              <ListTools rows={rows} roster={roster} />
            </View>
            <NameField
              ref={nameRef}
              flow={flow}
              onAdd={addName}
              onFocus={() => fold.setTypingNames(true)}
            />
          </>
        }
        ListEmptyComponent={
          <Txt color="muted" style={tw`px-4 py-2`}>
            {entry.nobodyYet}
          </Txt>
        }
      />
      <SaveBar roster={roster} onSave={flow.save} />
      {flow.question && <QuestionSheet question={flow.question} flow={flow} />}
      {editing && (
        <OwnGiftSheet person={editing} roster={roster} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
