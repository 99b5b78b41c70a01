import { applyEdit, type Collection, type Edit, type Entities } from '../gifts/change';
import { byId, chunks, groupInto } from '../utils/collections';
import { PAGE_SIZE, type PageRef } from './format';
import { keys } from './keys';

/** An edit worked out, but not yet in force. */
export interface PagePlan {
  refs: PageRef[];
  writes: { key: string; text(): string }[];
  /** Both keys of every page that the edit touches. */
  keysAtRisk: string[];
  /** Call once the root that holds `refs` is stored. */
  adopt(): void;
}

/** One collection's pages as they are stored, and which page holds each entity. */
export class PagedCollection<C extends Collection> {
  private readonly pageOf = new Map<string, number>();

  constructor(
    private readonly name: C,
    private refs: readonly PageRef[],
    private readonly pages: Entities[C][][],
  ) {
    pages.forEach((page, number) => page.forEach(({ id }) => this.pageOf.set(id, number)));
  }

  liveKeys(): string[] {
    return this.refs.flatMap((ref, number) => {
      if (ref === 'free') {
        return [];
      }
      return ref === 'aside' ? this.bothKeys(number) : keys.page(this.name, number, ref[0]);
    });
  }

  plan(edit: Edit<Entities[C]> = {}): PagePlan {
    const touched = this.touchedPages(edit);
    const refs = [...this.refs];
    const writes: PagePlan['writes'] = [];
    touched.forEach((items, number) => {
      const ref = refs[number];
      const version = Array.isArray(ref) ? ref[0] + 1 : 1;
      refs[number] = items.length > 0 ? [version, items.length] : 'free';
      if (items.length > 0) {
        const key = keys.page(this.name, number, version);
        writes.push({ key, text: () => JSON.stringify({ version, items }) });
      }
    });
    while (refs.at(-1) === 'free') {
      refs.pop();
    }
    return {
      refs,
      writes,
      keysAtRisk: [...touched.keys()].flatMap(number => this.bothKeys(number)),
      adopt: () => {
        this.refs = refs;
        edit.remove?.forEach(({ id }) => this.pageOf.delete(id));
        touched.forEach((items, number) => {
          this.pages[number] = items;
          items.forEach(({ id }) => this.pageOf.set(id, number));
        });
      },
    };
  }

  private bothKeys(number: number): string[] {
    return [1, 2].map(version => keys.page(this.name, number, version));
  }

  /** New entities go only at the end, so that page order is entry order. */
  private touchedPages({ put = [], remove = [] }: Edit<Entities[C]>): Map<number, Entities[C][]> {
    const NEW = -1;
    const removed = byId(remove);
    const removals = groupInto(remove, ({ id }) => this.pageOf.get(id) ?? NEW);
    const puts = groupInto(put, ({ id }) => (removed.has(id) ? NEW : (this.pageOf.get(id) ?? NEW)));
    const touched = new Map<number, Entities[C][]>();
    for (const number of new Set([...removals.keys(), ...puts.keys()])) {
      const page = this.pages[number];
      if (page) {
        const edit = { put: puts.get(number), remove: removals.get(number) };
        touched.set(number, [...applyEdit(byId(page), edit).values()]);
      }
    }
    const appended = puts.get(NEW);
    if (appended) {
      const last = this.refs.length - 1;
      const tail =
        this.refs[last] === 'aside' ? undefined : (touched.get(last) ?? this.pages[last]);
      const hasRoom = tail !== undefined && tail.length < PAGE_SIZE;
      chunks(hasRoom ? tail.concat(appended) : appended, PAGE_SIZE).forEach((items, offset) =>
        touched.set((hasRoom ? last : last + 1) + offset, items),
      );
    }
    return touched;
  }
}

export type Collections = { [C in Collection]: PagedCollection<C> };
