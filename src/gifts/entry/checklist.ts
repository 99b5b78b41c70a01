import { isBlank, trimmed } from '../names';
import { searchNames, type Named } from '../nameSearch';
import { withTicks, type Draft } from './draft';
import type { Roster } from './roster';

export type Section = 'lastYear' | 'others' | 'near';

export type ChecklistRow =
  | { kind: 'person'; person: Named }
  | { kind: 'section'; section: Section }
  | { kind: 'create'; name: string };

const personRow = (person: Named): ChecklistRow => ({ kind: 'person', person });

function sectionRows(section: Section, people: Named[]): ChecklistRow[] {
  return people.length > 0 ? [{ kind: 'section', section }, ...people.map(personRow)] : [];
}

export interface Checklist {
  rows: ChecklistRow[];
  listed: Named[];
  /** Archived people, who show only when their whole name is typed. */
  hidden: Named[];
}

/** Just added, then last year's recipients, then everyone else. Ticks play no part in the order. */
export function buildChecklist(added: Draft['added'], roster: Roster): Checklist {
  const addedIds = new Set(added.map(person => person.id));
  const rest = roster.people.filter(person => !addedIds.has(person.id));
  const lastYear = [...roster.lastYear.keys()]
    .flatMap(id => roster.stored.get(id) ?? [])
    .filter(person => !person.archived && !addedIds.has(person.id));
  const others = rest.filter(person => !person.archived && !roster.lastYear.has(person.id));
  const top = [...added.map(personRow), ...sectionRows('lastYear', lastYear)];
  return {
    rows: top.length > 0 ? [...top, ...sectionRows('others', others)] : others.map(personRow),
    listed: [...added, ...lastYear, ...others],
    hidden: rest.filter(person => person.archived),
  };
}

export function filterChecklist(checklist: Checklist, text: string): ChecklistRow[] {
  if (isBlank(text)) {
    return checklist.rows;
  }
  const { same, partial, near } = searchNames(checklist.listed, text);
  const exact = [...same, ...searchNames(checklist.hidden, text).same];
  const create: ChecklistRow[] = exact.length > 0 ? [] : [{ kind: 'create', name: trimmed(text) }];
  return [...[...exact, ...partial].map(personRow), ...create, ...sectionRows('near', near)];
}

export function onlyPerson(rows: readonly ChecklistRow[]): Named | undefined {
  const [first, second] = rows.filter(row => row.kind === 'person');
  return second ? undefined : first?.person;
}

/** All and None act on the rows shown. All skips those who have had their gift. */
export function withShownTicked(
  draft: Draft,
  rows: readonly ChecklistRow[],
  roster: Roster,
  on: boolean,
): Draft {
  const ids = rows.flatMap(row => (row.kind === 'person' ? row.person.id : []));
  return withTicks(draft, on ? ids.filter(id => !roster.thisYear.has(id)) : ids, on);
}
