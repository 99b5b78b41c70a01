import * as v from 'valibot';
import type { Collection, Entities } from '../gifts/change';
import {
  BookSchema,
  CountSchema,
  MarksSchema,
  MergeSchema,
  PersonSchema,
  RecordSchema,
  SettingsSchema,
} from '../gifts/schemas';
import { EMPTY_SHELF } from '../gifts/shelf';

export const STORED_FORMAT = 1;
export const PAGE_SIZE = 200;
/** At three bytes a character, this stays under the 2 MB that Android can read back. */
export const MOST_DRAFT_CHARACTERS = 600_000;

/** A page's version and entity count; `free` if it has none; `aside` if it is damaged. */
const PageRefSchema = v.union([v.tuple([CountSchema, CountSchema]), v.picklist(['free', 'aside'])]);
const PageRefsSchema = v.array(PageRefSchema);

export const RootSchema = v.object({
  format: v.literal(STORED_FORMAT),
  pages: v.object({
    books: PageRefsSchema,
    people: PageRefsSchema,
    records: PageRefsSchema,
    merges: PageRefsSchema,
  }),
  settings: SettingsSchema,
  marks: MarksSchema,
});

export const NewerRootSchema = v.object({ format: v.pipe(v.number(), v.gtValue(STORED_FORMAT)) });
export const PageSchema = v.object({
  version: CountSchema,
  items: v.custom<unknown[]>(Array.isArray),
});
export const JournalSchema = v.array(v.string());

export const ENTITY_SCHEMAS: { [C in Collection]: v.GenericSchema<unknown, Entities[C]> } = {
  books: BookSchema,
  people: PersonSchema,
  records: RecordSchema,
  merges: MergeSchema,
};

export type PageRef = v.InferOutput<typeof PageRefSchema>;
export type Root = v.InferOutput<typeof RootSchema>;

export const EMPTY_ROOT: Root = {
  format: STORED_FORMAT,
  pages: { books: [], people: [], records: [], merges: [] },
  settings: EMPTY_SHELF.settings,
  marks: EMPTY_SHELF.marks,
};
