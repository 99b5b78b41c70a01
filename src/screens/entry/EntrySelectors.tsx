import { memo, useState, type ReactElement } from 'react';
import { DateChooser } from '../../components/DateChooser';
import { DirectionChoice } from '../../components/OccasionFields';
import { OccasionSheet } from '../../components/OccasionSheet';
import { SelectorRow } from '../../components/SelectorRow';
import { commonGift, giftText } from '../../gifts/entry/gifts';
import { chooseTiming, type TimingChoice } from '../../gifts/seasons';
import { useActions, useStrings, useToday } from '../../hooks/store';
import { joinParts } from '../../utils/text';
import { useDraftFields } from './useDraft';

/** The draft's ledger and date. Copy stays with the ledger that it was opened for. */
export const EntrySelectors = memo(function EntrySelectorRows(): ReactElement {
  const strings = useStrings();
  const { entry } = useActions();
  const today = useToday();
  const shown = useDraftFields('kind', 'category', 'year', 'direction', 'date');
  const [open, setOpen] = useState<'occasion' | 'date' | null>(null);
  const close = (): void => setOpen(null);
  const choose = (choice: TimingChoice): void =>
    entry.edit(draft => ({ ...draft, ...chooseTiming(draft, choice, today) }));
  return (
    <>
      <SelectorRow
        icon="gift-outline"
        name={strings.fields.category}
        value={joinParts([strings.occasion(shown), strings.directions[shown.direction]])}
        onPress={shown.kind === 'bulk' ? () => setOpen('occasion') : undefined}
      />
      <SelectorRow
        icon="calendar"
        name={strings.fields.date}
        value={strings.date(shown.date)}
        onPress={() => setOpen('date')}
      />
      {open === 'occasion' && (
        <OccasionSheet value={shown} onChange={choose} onClose={close}>
          <DirectionChoice
            value={shown.direction}
            onChange={direction => entry.edit(draft => ({ ...draft, direction }))}
          />
        </OccasionSheet>
      )}
      {open === 'date' && (
        <DateChooser
          label={strings.fields.date}
          value={shown.date}
          onChoose={date => choose({ date })}
          onClose={close}
        />
      )}
    </>
  );
});

export function FoldedSummary({ onPress }: { onPress(): void }): ReactElement {
  const strings = useStrings();
  const draft = useDraftFields('category', 'year', 'direction', 'mode', 'item', 'amount');
  const { item, amount } = commonGift(draft);
  const gift =
    draft.mode === 'perPerson'
      ? strings.entry.modes.perPerson
      : giftText({ item: item || strings.entry.noItemYet, amount });
  const received = draft.direction === 'received' && strings.directions.received;
  return (
    <SelectorRow
      oneLine
      icon="gift-outline"
      name={strings.entry.showGift}
      value={joinParts([strings.occasion(draft), received, gift])}
      onPress={onPress}
    />
  );
}
