import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { GiftFields } from '../../components/GiftFields';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import {
  withCorrectedName,
  withoutPerson,
  withOwnGifts,
  type Draft,
} from '../../gifts/entry/draft';
import { giftsOf, ownPart, usualGifts } from '../../gifts/entry/gifts';
import { candidatesFor, type Roster } from '../../gifts/entry/roster';
import { readAmount, readForm, readItem, readNewName, type Problems } from '../../gifts/input';
import type { Named } from '../../gifts/nameSearch';
import { useActions, useStrings } from '../../hooks/store';
import { amountText } from '../../utils/yen';
import { useDraftGetter } from './useDraft';

interface Props {
  person: Named;
  roster: Roster;
  onClose(): void;
}

/** One person's own item and amount and, if they are new, their name. */
export function OwnGiftSheet({ person, roster, onClose }: Props): ReactElement {
  const strings = useStrings();
  const { entry } = useActions();
  const [draft] = useState(useDraftGetter());
  const { id } = person;
  const isNew = !roster.stored.has(id);
  const [typed, setTyped] = useState(() => {
    const { item, amount } = giftsOf(draft, roster)(id);
    return { name: person.name, item, amount: amountText(amount) };
  });
  const [problems, setProblems] = useState<Problems<keyof typeof typed>>({});
  const type = (field: keyof typeof typed, text: string): void =>
    setTyped(all => ({ ...all, [field]: text }));

  function finish(update: (latest: Draft) => Draft): void {
    entry.edit(update);
    onClose();
  }

  function submit(): void {
    const { values, problems: found = {} } = readForm({
      name: readNewName(typed.name, person, candidatesFor(draft.added, roster)),
      item: readItem(typed.item),
      amount: readAmount(typed.amount),
    });
    setProblems(found);
    if (values) {
      const own = ownPart(values, usualGifts(draft, roster)(id));
      finish(latest => withOwnGifts(withCorrectedName(latest, id, values.name), [[id, own]]));
    }
  }

  return (
    <Sheet title={person.name} onClose={onClose}>
      {isNew && (
        <Field
          label={strings.fields.name}
          initialText={typed.name}
          error={problems.name && strings.problems[problems.name]}
          onChangeText={text => type('name', text)}
        />
      )}
      <GiftFields initial={typed} problems={problems} onChange={type} />
      <Txt size="small" color="muted">
        {strings.entry.ownGiftHint}
      </Txt>
      <Button label={strings.buttons.done} onPress={submit} />
      {draft.own.has(id) && (
        <Button
          look="outline"
          label={strings.entry.useCommonGift}
          onPress={() => finish(latest => withOwnGifts(latest, [[id, {}]]))}
        />
      )}
      {isNew && (
        <Button
          look="dangerOutline"
          label={strings.entry.removeName}
          onPress={() => finish(latest => withoutPerson(latest, id))}
        />
      )}
    </Sheet>
  );
}
