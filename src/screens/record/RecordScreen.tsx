import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { GiftFields } from '../../components/GiftFields';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { DirectionChoice, OccasionFields } from '../../components/OccasionFields';
import { ActionBar, Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { tw } from '../../components/tw';
import type { YearHandle } from '../../components/YearField';
import { limits } from '../../constants/limits';
import type { Occasion } from '../../gifts/schemas';
import { sameOccasion } from '../../gifts/seasons';
import { go } from '../../hooks/go';
import { useActions, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import type { RootRoutes } from '../../types/routes';
import { characterCount } from '../../utils/text';
import { PersonField } from './PersonField';
import { ReturnFields } from './ReturnFields';
import { useRecordForm } from './useRecordForm';

/** Single Entry and Record Edit. */
export function RecordScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'Record'>): ReactElement {
  const { ref } = route.params;
  const strings = useStrings();
  const { fields, buttons, record: text } = strings;
  const { records } = useActions();
  const attempt = useAttempt();
  const state = useRecordForm(route.params);
  const { form, problems, change, choose } = state;
  const yearRef = useRef<YearHandle>(null);
  const scrollRef = useRef<ScrollView>(null);
  const memoRef = useRef<TextInput>(null);
  const [deleting, setDeleting] = useState(false);
  const [exit, setExit] = useState<Occasion | 'back' | null>(null);

  // Leaves in an effect, after the guard against leaving has been lifted.
  useEffect(() => {
    if (exit === 'back') {
      go.back();
    } else if (exit) {
      go.ledger(exit);
    }
  }, [exit]);

  async function save(): Promise<void> {
    const input = !exit && state.read(yearRef.current?.check() ?? true);
    if (input && (await attempt(() => records.save(input, ref)))) {
      setExit(ref && sameOccasion(ref, input) ? 'back' : input);
    }
  }

  async function remove(): Promise<void> {
    setDeleting(false);
    if (ref && (await attempt(() => records.remove(ref)))) {
      setExit('back');
    }
  }

  return (
    <Screen back coversTabs title={ref ? text.editTitle : text.newTitle}>
      <ScrollView
        ref={scrollRef}
        // iOS does not lift a field of several lines above the keyboard.
        onLayout={() => memoRef.current?.isFocused() && scrollRef.current?.scrollToEnd()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-3 p-4`}
      >
        <DirectionChoice value={form.direction} onChange={direction => change({ direction })} />
        <PersonField {...state} />
        <GiftFields
          initial={form}
          problems={problems}
          onChange={(field, typed) => change({ [field]: typed })}
        />
        <OccasionFields value={form} yearRef={yearRef} onChange={choose} />
        <DateField label={fields.date} value={form.date} onChange={date => choose({ date })} />
        {form.direction === 'received' && <ReturnFields {...state} />}
        <Field
          ref={memoRef}
          multiline
          label={fields.memo}
          initialText={form.memo}
          hint={`${characterCount(form.memo)} / ${limits.memo}`}
          error={problems.memo && strings.problems[problems.memo]}
          onChangeText={memo => change({ memo })}
        />
      </ScrollView>
      {Object.values(problems).some(Boolean) && <Notice tone="problem" text={text.checkFields} />}
      <ActionBar>
        {ref && (
          <Button
            look="dangerOutline"
            label={buttons.delete}
            onPress={() => setDeleting(true)}
            style={tw`flex-1`}
          />
        )}
        <Button label={buttons.save} onPress={save} style={tw`flex-1`} />
      </ActionBar>
      <LeaveGuard unsaved={state.changed && !exit} />
      {deleting && (
        <ConfirmSheet
          destructive
          title={text.deleteTitle}
          body={text.deleteBody}
          confirmLabel={buttons.delete}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
