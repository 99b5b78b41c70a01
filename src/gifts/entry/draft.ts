import * as v from 'valibot';
import type { Moment } from '../change';
import { isBlank } from '../names';
import type { Named } from '../nameSearch';
import { offerFor } from '../offers';
import {
  AmountSchema,
  CategorySchema,
  DateSchema,
  DirectionSchema,
  IdSchema,
  ItemSchema,
  PersonNameSchema,
  YearSchema,
  type Direction,
  type Gift,
  type Occasion,
} from '../schemas';
import { sameOccasion, startTiming, type Timing } from '../seasons';
import type { Shelf } from '../shelf';

export type EntryKind = 'bulk' | 'copy';
export type ItemMode = 'perPerson' | 'oneItem';

/** An unsaved Bulk Entry or Copy From Last Year. Nobody in it is stored until it is saved. */
export interface Draft extends Timing {
  id: string;
  bookId: string;
  kind: EntryKind;
  mode: ItemMode;
  direction: Direction;
  /** These four are the fields' text, as typed. */
  item: string;
  amount: string;
  nameText: string;
  listText: string;
  /** The people typed or pasted, new or known, as they stand at the top of the checklist. */
  added: readonly Named[];
  /** In the order of ticking, which becomes the ledger's. */
  ticked: ReadonlySet<string>;
  /** What a person gets in place of the common item or amount. */
  own: ReadonlyMap<string, Partial<Gift>>;
  /** False until the user changes something. */
  edited: boolean;
}

export const StoredDraftSchema: v.GenericSchema<unknown, Draft> = v.object({
  id: IdSchema,
  bookId: IdSchema,
  kind: v.picklist(['bulk', 'copy']),
  mode: v.picklist(['perPerson', 'oneItem']),
  direction: DirectionSchema,
  category: CategorySchema,
  year: YearSchema,
  date: DateSchema,
  yearChosen: v.boolean(),
  dateChosen: v.boolean(),
  item: v.string(),
  amount: v.string(),
  nameText: v.string(),
  listText: v.string(),
  added: v.array(v.object({ id: IdSchema, name: PersonNameSchema })),
  ticked: v.pipe(
    v.array(IdSchema),
    v.transform(ids => new Set(ids)),
  ),
  own: v.pipe(
    v.array(v.tuple([IdSchema, v.partial(v.object({ item: ItemSchema, amount: AmountSchema }))])),
    v.transform(pairs => new Map(pairs)),
  ),
  edited: v.boolean(),
});

export function draftText(draft: Draft): string {
  return JSON.stringify({ ...draft, ticked: [...draft.ticked], own: [...draft.own] });
}

export interface EntryRequest extends Occasion {
  kind: EntryKind;
}

export function startDraft(shelf: Shelf, request: EntryRequest, moment: Moment): Draft {
  const bookId = shelf.settings.currentBookId;
  const copying = request.kind === 'copy';
  return {
    ...startTiming(request, moment.today),
    id: moment.newId(),
    bookId,
    kind: request.kind,
    mode: copying ? 'perPerson' : 'oneItem',
    direction: 'given',
    item: '',
    amount: '',
    nameText: '',
    listText: '',
    added: [],
    ticked: new Set(copying ? offerFor(shelf, bookId, request)?.remaining : []),
    own: new Map(),
    edited: false,
  };
}

/** Whether dropping the draft would lose any of the user's work. */
export function isUnfinished(draft: Draft | undefined): draft is Draft {
  if (!draft?.edited) {
    return false;
  }
  const texts = [draft.item, draft.amount, draft.nameText, draft.listText];
  return draft.ticked.size > 0 || draft.added.length > 0 || !texts.every(isBlank);
}

export function answers(draft: Draft, request: EntryRequest): boolean {
  return sameOccasion(draft, request) && (request.kind === 'bulk' || draft.kind === 'copy');
}

export function withTicks(draft: Draft, ids: readonly string[], on: boolean): Draft {
  const ticked = new Set(draft.ticked);
  ids.forEach(id => (on ? ticked.add(id) : ticked.delete(id)));
  return { ...draft, ticked };
}

export function withOwnGifts(draft: Draft, gifts: [string, Partial<Gift>][]): Draft {
  const own = [...new Map([...draft.own, ...gifts])];
  return { ...draft, own: new Map(own.filter(([, gift]) => Object.keys(gift).length > 0)) };
}

export function withCorrectedName(draft: Draft, id: string, name: string): Draft {
  return { ...draft, added: draft.added.map(person => (person.id === id ? { id, name } : person)) };
}

export function withoutPerson(draft: Draft, id: string): Draft {
  const added = draft.added.filter(person => person.id !== id);
  return withOwnGifts(withTicks({ ...draft, added }, [id], false), [[id, {}]]);
}
