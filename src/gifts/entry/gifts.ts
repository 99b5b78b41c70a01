import { joinParts } from '../../utils/text';
import { yen } from '../../utils/yen';
import { readAmount } from '../input';
import { ledgersOf, type Ledgers } from '../ledgers';
import { trimmed } from '../names';
import type { Direction, Gift } from '../schemas';
import type { Draft } from './draft';
import type { Roster } from './roster';

const RECENT_GIFTS = 6;
const RECENT_LEDGERS = 12;

type GiftPlan = Pick<Draft, 'ticked' | 'own' | 'mode' | 'item' | 'amount'>;

export function commonGift({ item, amount }: Pick<Draft, 'item' | 'amount'>): Gift {
  return { item: trimmed(item), amount: readAmount(amount).value ?? null };
}

/** What each person would get without an item or amount of their own. */
export function usualGifts(draft: GiftPlan, roster: Roster): (personId: string) => Gift {
  if (draft.mode === 'oneItem') {
    const common = commonGift(draft);
    return () => common;
  }
  return id => {
    const last = roster.lastYear.get(id);
    return { item: last?.item ?? '', amount: last?.amount ?? null };
  };
}

export function giftsOf(draft: GiftPlan, roster: Roster): (personId: string) => Gift {
  const usual = usualGifts(draft, roster);
  return id => (draft.own.has(id) ? { ...usual(id), ...draft.own.get(id) } : usual(id));
}

/** The part of `gift` that is the person's own, so the rest still follows the common fields. */
export function ownPart({ item, amount }: Gift, usual: Gift): Partial<Gift> {
  if (item !== '' && item !== usual.item) {
    return { item, amount };
  }
  return amount === usual.amount ? {} : { amount };
}

export function draftTotal(draft: GiftPlan, roster: Roster): number {
  const giftOf = giftsOf(draft, roster);
  return [...draft.ticked].reduce((sum, id) => sum + (giftOf(id).amount ?? 0), 0);
}

/** The distinct gifts of the latest ledgers, the last entered first. */
export function recentGifts(ledgers: Ledgers, bookId: string, direction: Direction): Gift[] {
  const latest = ledgersOf(ledgers, bookId)
    .filter(({ givenCount, records }) =>
      direction === 'given' ? givenCount > 0 : givenCount < records.length,
    )
    .map(({ records }) => ({ records, entered: Date.parse(records.at(-1)?.createdAt ?? '') }))
    .sort((a, b) => b.entered - a.entered)
    .slice(0, RECENT_LEDGERS);
  const gifts = new Map<string, Gift>();
  for (const { records } of latest) {
    for (const { item, amount, direction: way } of [...records].reverse()) {
      if (way === direction && item !== '') {
        gifts.set(`${amount} ${item}`, { item, amount });
      }
      if (gifts.size === RECENT_GIFTS) {
        return [...gifts.values()];
      }
    }
  }
  return [...gifts.values()];
}

export function giftText({ item, amount = null }: Partial<Gift>): string {
  return joinParts([item, yen(amount)]);
}
