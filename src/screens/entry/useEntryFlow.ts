import { useState } from 'react';
import { meaningOfName } from '../../gifts/entry/addNames';
import type { Roster } from '../../gifts/entry/roster';
import { draftProblems, secondGifts, type DraftProblems } from '../../gifts/entry/save';
import { isBlank } from '../../gifts/names';
import type { Named } from '../../gifts/nameSearch';
import { go } from '../../hooks/go';
import { useActions, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useDraftGetter } from './useDraft';

/** A listed person or, without an id, a new one. */
export type Choice = Pick<Named, 'name'> & Partial<Named>;

export type Question =
  | { kind: 'who'; name: string; people: Named[]; mayBeNew: boolean; thenSave: boolean }
  | { kind: 'secondGift'; people: Named[] };

export interface EntryFlow {
  problems: DraftProblems;
  /** What became of the last name. */
  news: { text: string; tone: 'news' | 'unseen' };
  question: Question | null;
  /** Withdraws what was said about these fields, because the user is changing them. */
  forget(...fields: (keyof DraftProblems)[]): void;
  addTypedName(): void;
  /** Takes the name in the field to mean this person or, with null, nobody. */
  choose(person: Choice | null): void;
  save(): void;
  saveRegardless(): Promise<void>;
  closeQuestion(): void;
}

const NO_NEWS = { text: '', tone: 'unseen' } as const;

/** Adding a typed name and saving, with the questions that either may raise. */
export function useEntryFlow(
  roster: Roster,
  form: { clearName(): void; reveal(problems: DraftProblems): void },
): EntryFlow {
  const text = useStrings().entry;
  const { entry } = useActions();
  const attempt = useAttempt();
  const getDraft = useDraftGetter();
  const [problems, setProblems] = useState<DraftProblems>({});
  const [news, setNews] = useState<EntryFlow['news']>(NO_NEWS);
  const [question, setQuestion] = useState<Question | null>(null);

  function refuse(found: DraftProblems): void {
    setProblems(found);
    form.reveal(found);
  }

  function forget(...fields: (keyof DraftProblems)[]): void {
    setNews(NO_NEWS);
    fields.forEach(field =>
      setProblems(all => (all[field] ? { ...all, [field]: undefined } : all)),
    );
  }

  function take(person: Choice | null): void {
    form.clearName();
    forget('name');
    if (!person) {
      entry.edit(draft => ({ ...draft, nameText: '' }));
      return;
    }
    entry.addPerson(person);
    const known = person.id && roster.isLocked(person.id) ? text.locked : text.tickedKnown;
    setNews(
      person.id
        ? { text: known(person.name), tone: 'news' }
        : { text: text.added(person.name), tone: 'unseen' },
    );
  }

  /** Returns whether the name is settled. */
  function settleName(thenSave: boolean): boolean {
    if (isBlank(getDraft().nameText)) {
      return true;
    }
    const meaning = meaningOfName(getDraft(), roster);
    if (meaning.kind === 'invalid') {
      refuse({ name: meaning.problem });
      return false;
    }
    if (meaning.kind === 'known') {
      take(meaning.person);
      return true;
    }
    const { kind, name, people } = meaning;
    // Add says "this is a name". Text left in the field at Save may be only a search.
    const isClear = kind === 'new' && !(thenSave && people.length > 0);
    if (isClear) {
      take({ name });
    } else {
      setQuestion({ kind: 'who', name, people, mayBeNew: kind === 'new', thenSave });
    }
    return isClear;
  }

  async function saveRegardless(): Promise<void> {
    const draft = getDraft();
    setQuestion(null);
    if (await attempt(entry.save)) {
      go.ledger(draft);
    }
  }

  function save(): void {
    if (!settleName(true)) {
      return;
    }
    entry.reconcileDraft();
    const found = draftProblems(getDraft());
    const people = secondGifts(getDraft(), roster);
    if (found) {
      refuse(found);
    } else if (people.length > 0) {
      setQuestion({ kind: 'secondGift', people });
    } else {
      void saveRegardless();
    }
  }

  function choose(person: Choice | null): void {
    setQuestion(null);
    take(person);
    if (question?.kind === 'who' && question.thenSave) {
      save();
    }
  }

  const addTypedName = (): boolean => settleName(false);
  const closeQuestion = (): void => setQuestion(null);
  return {
    problems,
    news,
    question,
    forget,
    addTypedName,
    choose,
    save,
    saveRegardless,
    closeQuestion,
  };
}
