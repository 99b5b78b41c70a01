import { useDeferredValue, useEffect, useMemo } from 'react';
import {
  buildChecklist,
  filterChecklist,
  onlyPerson,
  type ChecklistRow,
} from '../../gifts/entry/checklist';
import type { Roster } from '../../gifts/entry/roster';
import { keysOf, type Named } from '../../gifts/nameSearch';
import { breathe } from '../../utils/async';
import { useDraftFields } from './useDraft';

interface ShownChecklist {
  /** Every row that matches the name field. */
  rows: ChecklistRow[];
  /** A keystroke draws the rows in view at once, and the rest when typing allows. */
  drawn: ChecklistRow[];
  /** A search's only match. */
  found: Named | undefined;
}

export function useChecklist(roster: Roster, rowsInView: number): ShownChecklist {
  const { added, nameText } = useDraftFields('added', 'nameText');
  const checklist = useMemo(() => buildChecklist(added, roster), [added, roster]);
  const rows = useMemo(() => filterChecklist(checklist, nameText), [checklist, nameText]);
  const justTyped = useDeferredValue(nameText) !== nameText;

  // The search keys are remembered, so making them now spares the first keystroke.
  useEffect(() => {
    void breathe().then(() => roster.people.forEach(keysOf));
  }, [roster.people]);

  return {
    rows,
    drawn: justTyped ? rows.slice(0, rowsInView) : rows,
    found: rows === checklist.rows ? undefined : onlyPerson(rows),
  };
}
