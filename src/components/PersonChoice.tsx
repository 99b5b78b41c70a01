import { useMemo, type ReactElement } from 'react';
import { giftText } from '../gifts/entry/gifts';
import type { Named } from '../gifts/nameSearch';
import { latestRecord } from '../gifts/people';
import { useBook, useStrings } from '../hooks/store';
import { joinParts } from '../utils/text';
import { Row } from './Row';
import { tw } from './tw';

/** A person to pick, with their latest gift, which tells namesakes apart. */
export function PersonChoice({
  person,
  onPress,
}: {
  person: Named;
  onPress(): void;
}): ReactElement {
  const strings = useStrings();
  const { ledgers } = useBook();
  const latest = useMemo(() => latestRecord(ledgers, person.id), [ledgers, person.id]);
  return (
    <Row
      icon="account-outline"
      title={person.name}
      detail={
        latest ? joinParts([strings.occasion(latest), giftText(latest)]) : strings.entry.noRecords
      }
      onPress={onPress}
      style={tw`px-0`}
    />
  );
}
