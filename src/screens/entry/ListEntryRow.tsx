import { memo, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import type { Strings } from '../../constants/strings';
import { giftText } from '../../gifts/entry/gifts';
import type { ListEntry } from '../../gifts/entry/nameList';
import { useStrings } from '../../hooks/store';
import { joinParts } from '../../utils/text';

/** Enough of an unusable line to find it in the field. */
const MOST_SHOWN = 120;
const TONES = {
  new: 'info',
  known: 'done',
  repeated: 'quiet',
  heading: 'quiet',
  unusable: 'problem',
} as const;

function detailOf(entry: ListEntry, { list, problems }: Strings): string {
  switch (entry.status) {
    case 'new':
      return joinParts(
        [giftText(entry.gift), entry.similarTo && list.similar(entry.similarTo)],
        '\n',
      );
    case 'known':
      return joinParts([giftText(entry.gift), list.reasons.known], '\n');
    case 'unusable':
      return problems[entry.problem];
    default:
      return list.reasons[entry.status];
  }
}

const ListEntryRow = memo(function ListEntryRowView({ entry }: { entry: ListEntry }): ReactElement {
  const strings = useStrings();
  return (
    <Row
      title={
        entry.status === 'unusable'
          ? [...entry.source.trim()].slice(0, MOST_SHOWN).join('')
          : entry.name
      }
      detail={detailOf(entry, strings)}
      value={<Badge tone={TONES[entry.status]} label={strings.list.statuses[entry.status]} />}
    />
  );
});

export function renderListEntry({ item }: { item: ListEntry }): ReactElement {
  return <ListEntryRow entry={item} />;
}
