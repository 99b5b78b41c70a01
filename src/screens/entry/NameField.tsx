import type { ReactElement, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { Announcement } from '../../components/Announcement';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { tw } from '../../components/tw';
import { useActions, useStrings } from '../../hooks/store';
import { useDraft } from './useDraft';
import type { EntryFlow } from './useEntryFlow';

interface Props {
  ref: Ref<TextInput>;
  flow: EntryFlow;
  onAdd(): void;
  onFocus(): void;
}

/** Adds a name, and searches the checklist as it is typed. */
export function NameField({ ref, flow, onAdd, onFocus }: Props): ReactElement {
  const strings = useStrings();
  const { entry } = useActions();
  const { nameText, problem } = useDraft(draft => ({
    nameText: draft.nameText,
    problem:
      flow.problems.name === 'nobodyTicked' && draft.ticked.size > 0
        ? undefined
        : flow.problems.name,
  }));
  return (
    <View style={tw`px-4 py-1.5`}>
      <View style={tw`flex-row gap-2`}>
        <Field
          ref={ref}
          icon="account-plus-outline"
          label={strings.entry.addName}
          initialText={nameText}
          error={Boolean(problem)}
          autoCapitalize="words"
          enterKeyHint="next"
          keepsKeyboard
          onFocus={onFocus}
          onSubmitEditing={onAdd}
          onChangeText={text => {
            entry.edit(draft => ({ ...draft, nameText: text }));
            flow.forget('name');
          }}
          style={tw`flex-1`}
        />
        <Button look="outline" label={strings.entry.add} onPress={onAdd} style={tw`min-w-18`} />
      </View>
      {problem && <Announcement text={strings.problems[problem]} tone="problem" />}
      <Announcement {...flow.news} />
    </View>
  );
}
