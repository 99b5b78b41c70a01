import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chips } from '../../components/Chips';
import { GiftFields, type GiftText } from '../../components/GiftFields';
import { tw } from '../../components/tw';
import { giftText, recentGifts } from '../../gifts/entry/gifts';
import type { DraftProblems } from '../../gifts/entry/save';
import type { Gift } from '../../gifts/schemas';
import { useActions, useBook } from '../../hooks/store';
import { amountText } from '../../utils/yen';
import { ModeChoice } from './ModeChoice';
import { useDraftFields } from './useDraft';

interface Props {
  problems: DraftProblems;
  onChange(...fields: (keyof GiftText)[]): void;
  onFocus(): void;
  onNext(): void;
}

/** The item and amount that everyone gets, unless they have their own. */
export function CommonGift({ onChange, ...fields }: Props): ReactElement {
  const { entry } = useActions();
  const { ledgers, bookId } = useBook();
  const { kind, mode, direction, ...typed } = useDraftFields(
    'kind',
    'mode',
    'direction',
    'item',
    'amount',
  );
  const recent = useMemo(
    () => recentGifts(ledgers, bookId, direction),
    [ledgers, bookId, direction],
  );
  const [fills, setFills] = useState(0);

  function fill({ item, amount }: Gift): void {
    entry.edit(draft => ({ ...draft, item, amount: amountText(amount) }));
    onChange('item', 'amount');
    setFills(fills + 1);
  }

  return (
    <View style={tw`px-4 pt-2`}>
      {kind === 'copy' && (
        <ModeChoice
          value={mode}
          onChange={next => entry.edit(draft => ({ ...draft, mode: next }))}
        />
      )}
      {mode === 'oneItem' && (
        <>
          <GiftFields
            key={fills}
            initial={typed}
            onChange={(field, text) => {
              entry.edit(draft => ({ ...draft, [field]: text }));
              onChange(field);
            }}
            {...fields}
          />
          <Chips items={recent} labelOf={giftText} onPick={fill} />
        </>
      )}
    </View>
  );
}
