import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/Sheet';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { allRecords } from '../../gifts/ledgers';
import { isPlaceholder } from '../../gifts/placeholders';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { joinParts } from '../../utils/text';
import { ReopenButton, RescueButtons, TroubleScreen } from './TroubleScreen';

const KINDS = ['records', 'people', 'books', 'drafts'] as const;

export function DamageScreen(): ReactElement {
  const { recovery, count } = useStrings();
  const { lifecycle } = useActions();
  const attempt = useAttempt();
  const shelf = useAppState(state => state.shelf);
  const lost = useAppState(state => state.damage?.lost);
  const [confirming, setConfirming] = useState(false);
  const missing = joinParts(KINDS.map(kind => lost && lost[kind] > 0 && count[kind](lost[kind])));
  const readable = joinParts([
    count.records(allRecords(shelf.ledgers).length),
    count.people([...shelf.people.values()].filter(person => !isPlaceholder(person)).length),
  ]);

  async function goOn(): Promise<void> {
    setConfirming(false);
    await attempt(lifecycle.setDamageAside);
  }

  return (
    <TroubleScreen title={recovery.damagedTitle} body={recovery.damagedBody}>
      <View style={tw`mb-2 rounded-lg bg-band p-3`}>
        <Txt bold>{recovery.readable(readable)}</Txt>
        <Txt>{missing ? recovery.lost(missing) : recovery.nothingLost}</Txt>
      </View>
      <ReopenButton />
      <RescueButtons shareLabel={recovery.exportReadable} />
      <Button look="dangerOutline" label={recovery.goOn} onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          title={recovery.goOnTitle}
          body={recovery.goOnBody}
          confirmLabel={recovery.goOnConfirm}
          onConfirm={goOn}
          onClose={() => setConfirming(false)}
        />
      )}
    </TroubleScreen>
  );
}
