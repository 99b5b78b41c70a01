import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { withShownTicked, type ChecklistRow } from '../../gifts/entry/checklist';
import type { Roster } from '../../gifts/entry/roster';
import { isBlank } from '../../gifts/names';
import { go } from '../../hooks/go';
import { useActions, useStrings } from '../../hooks/store';
import { useDraft } from './useDraft';

export function ListTools({
  rows,
  roster,
}: {
  rows: ChecklistRow[];
  roster: Roster;
}): ReactElement {
  const strings = useStrings();
  const { entry } = useActions();
  const { direction, hasList } = useDraft(draft => ({
    direction: draft.direction,
    hasList: !isBlank(draft.listText),
  }));
  const tick = (on: boolean): void => entry.edit(draft => withShownTicked(draft, rows, roster, on));
  return (
    <View style={tw`-mb-1.5 flex-row flex-wrap items-center pl-4 pr-2`}>
      <Txt role="heading" size="heading" bold color="navy" style={tw`grow pr-2`}>
        {strings.entry.people[direction]}
      </Txt>
      <View style={tw`-ml-2 shrink flex-row flex-wrap`}>
        <Button look="text" label={strings.list.title} onPress={go.nameList} />
        <Button look="text" label={strings.entry.all} onPress={() => tick(true)} />
        <Button look="text" label={strings.entry.none} onPress={() => tick(false)} />
      </View>
      {hasList && (
        <Txt size="small" color="danger" style={tw`w-full pb-1.5`}>
          {strings.list.waiting}
        </Txt>
      )}
    </View>
  );
}
