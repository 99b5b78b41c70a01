import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ActionBar } from '../../components/Screen';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { draftTotal } from '../../gifts/entry/gifts';
import type { Roster } from '../../gifts/entry/roster';
import { useAppState, useStrings } from '../../hooks/store';
import { yen } from '../../utils/yen';
import { useDraftFields } from './useDraft';

export function SaveBar({ roster, onSave }: { roster: Roster; onSave(): void }): ReactElement {
  const strings = useStrings();
  const atRisk = useAppState(state => state.draftAtRisk);
  const draft = useDraftFields('ticked', 'own', 'mode', 'item', 'amount');
  const total = useMemo(() => draftTotal(draft, roster), [draft, roster]);
  return (
    <>
      {atRisk && <Notice tone="problem" text={strings.entry.atRisk} />}
      <ActionBar>
        <View accessible style={tw`shrink grow`}>
          <Txt bold>{strings.count.people(draft.ticked.size)}</Txt>
          <Txt size="small" color="muted">
            {yen(total)}
          </Txt>
        </View>
        <Button label={strings.buttons.save} onPress={onSave} style={tw`grow`} />
      </ActionBar>
    </>
  );
}
