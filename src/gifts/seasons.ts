import { daysInMonth, joinDate, splitDate } from '../utils/dates';
import { SEASONS, type Category, type Occasion, type Season } from './schemas';

const SPANS: Record<Season, { first: string; last: string }> = {
  onenga: { first: '01-01', last: '01-07' },
  ochugen: { first: '07-01', last: '08-15' },
  oseibo: { first: '12-01', last: '12-31' },
};

export interface CardSeason extends Occasion {
  category: Season;
  inForce: boolean;
}

export function isSeason(category: Category): category is Season {
  return category in SPANS;
}

export function seasonStart(season: Season, year: number): string {
  return `${year}-${SPANS[season].first}`;
}

/** The season in force or, outside any, the next one. */
export function cardSeason(today: string): CardSeason {
  const day = today.slice(5);
  const category = SEASONS.find(season => day <= SPANS[season].last) ?? 'oseibo';
  return { category, year: splitDate(today).year, inForce: day >= SPANS[category].first };
}

/** New Year gifts arranged in November and December are for the year to come. */
export function usualYear(category: Category, today: string): number {
  const { year, month } = splitDate(today);
  return category === 'onenga' && month >= 11 ? year + 1 : year;
}

/** Gifts copied from an old book are dated in their own year, not today. */
function usualDate({ category, year }: Occasion, today: string): string {
  const now = splitDate(today);
  if (year >= now.year) {
    return today;
  }
  return isSeason(category)
    ? seasonStart(category, year)
    : joinDate({ year, month: now.month, day: Math.min(now.day, daysInMonth(year, now.month)) });
}

/** A form's occasion and date. What the user has not chosen follows what they have. */
export interface Timing extends Occasion {
  date: string;
  yearChosen: boolean;
  dateChosen: boolean;
}

export type TimingChoice = Partial<Pick<Timing, 'category' | 'year' | 'date'>>;

export function startTiming({ category, year }: Occasion, today: string): Timing {
  return {
    category,
    year,
    date: usualDate({ category, year }, today),
    yearChosen: year !== usualYear(category, today),
    dateChosen: false,
  };
}

export function chooseTiming(timing: Timing, choice: TimingChoice, today: string): Timing {
  const category = choice.category ?? timing.category;
  const yearChosen = timing.yearChosen || choice.year !== undefined;
  const dateChosen = timing.dateChosen || choice.date !== undefined;
  const keepsYear = yearChosen || category === timing.category;
  const year = choice.year ?? (keepsYear ? timing.year : usualYear(category, today));
  const keepsDate = dateChosen || (category === timing.category && year === timing.year);
  const date = choice.date ?? (keepsDate ? timing.date : usualDate({ category, year }, today));
  return { category, year, date, yearChosen, dateChosen };
}

export function yearBefore({ category, year }: Occasion): Occasion {
  return { category, year: year - 1 };
}

export function sameOccasion(a: Occasion, b: Occasion): boolean {
  return a.category === b.category && a.year === b.year;
}
