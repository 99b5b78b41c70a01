import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GiftRecord } from '../gifts/schemas';
import { nameOf } from '../gifts/shelf';
import { go } from '../hooks/go';
import { useActions, useAppState, useStrings } from '../hooks/store';
import { useAttempt } from '../hooks/useAttempt';
import { splitDate } from '../utils/dates';
import { joinParts } from '../utils/text';
import { yen } from '../utils/yen';
import { Badge, type BadgeTone } from './Badge';
import { useRowTextStyle } from './Row';
import { Tap } from './Tap';
import { tw } from './tw';
import { Txt } from './Txt';

interface Props {
  record: GiftRecord;
  /** The row stands outside its ledger, so it names its occasion. */
  withOccasion?: boolean;
  /** A badge in place of the return status. */
  mark?: string;
  markTone?: BadgeTone;
}

const STATUS_TONES = { none: undefined, pending: 'accent', returned: 'done' } as const;

function RecordRowView({ record, withOccasion, mark, markTone }: Props): ReactElement {
  const strings = useStrings();
  const { records } = useActions();
  const attempt = useAttempt();
  const name = useAppState(state => nameOf(state.shelf.people, record.personId));
  const dateText = (date: string): string =>
    withOccasion || splitDate(date).year !== record.year
      ? strings.date(date)
      : strings.shortDate(date);
  const kind = withOccasion
    ? strings.categories[record.category]
    : record.direction === 'received' && strings.directions.received;
  const details = [kind, record.item, dateText(record.date)];
  const status = mark ?? strings.statuses[record.returnStatus];
  const tone = markTone ?? STATUS_TONES[record.returnStatus];
  const returnedOn = record.returnDate && dateText(record.returnDate);
  const figures = (
    <>
      {record.amount !== null && <Txt bold>{yen(record.amount)}</Txt>}
      {tone ? (
        <Badge label={status} tone={tone} />
      ) : (
        <Txt size="small" color="muted">
          {status}
        </Txt>
      )}
      {returnedOn !== null && (
        <Txt size="small" color="muted">
          {returnedOn}
        </Txt>
      )}
    </>
  );

  const isPending = record.returnStatus === 'pending';
  const line = 'flex-row flex-wrap items-center justify-end gap-x-3';
  const words = useRowTextStyle();

  // A pending badge stands beside the row's button: screen readers miss a button within a button.
  return (
    <View testID="record" style={tw`border-b border-divider px-4 ${line}`}>
      <Tap
        aria-label={joinParts(
          [name, ...details, yen(record.amount), !isPending && tone && status, returnedOn],
          ', ',
        )}
        onPress={() => go.record(record)}
        style={[tw`min-h-14 content-center py-2 ${line}`, words]}
      >
        <View style={words}>
          <Txt bold>{name}</Txt>
          <Txt size="small" color="muted">
            {joinParts(details, ' | ')}
          </Txt>
        </View>
        {!isPending && <View style={tw`items-end`}>{figures}</View>}
      </Tap>
      {isPending && (
        <Tap
          aria-label={status}
          accessibilityHint={strings.ledger.markReturned}
          onPress={() => attempt(() => records.markReturned(record))}
          style={tw`items-end justify-center py-1.5`}
        >
          {figures}
        </Tap>
      )}
    </View>
  );
}

export const RecordRow = memo(RecordRowView);
