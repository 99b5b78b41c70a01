import type { Language } from '../../types/language';
import { common as enCommon } from './en/common';
import { data as enData } from './en/data';
import { entry as enEntry } from './en/entry';
import { screens as enScreens } from './en/screens';
import { common as jaCommon } from './ja/common';
import { data as jaData } from './ja/data';
import { entry as jaEntry } from './ja/entry';
import { screens as jaScreens } from './ja/screens';

const en = { ...enCommon, ...enEntry, ...enScreens, ...enData };

/** English gives the shape, so a missing translation does not compile. */
export type Strings = typeof en;

const ja: Strings = { ...jaCommon, ...jaEntry, ...jaScreens, ...jaData };

export function stringsFor(language: Language): Strings {
  return { en, ja }[language];
}
