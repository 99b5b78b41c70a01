import { createBook, deleteBook, renameBook, switchBook } from '../gifts/books';
import type { Core } from './core';
import { withDraft } from './entry';

export interface BookActions {
  create(name: string): Promise<boolean>;
  rename(id: string, name: string): Promise<boolean>;
  open(id: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export function bookActions(core: Core): BookActions {
  return {
    create: name => core.commit((shelf, moment) => createBook(shelf, name, moment)),
    rename: (id, name) => core.commit((shelf, moment) => renameBook(shelf, id, name, moment)),
    open: id => core.commit(shelf => switchBook(shelf, id)),
    remove: id =>
      core.commit(shelf => deleteBook(shelf, id), {
        alongside: () => ({ drafts: withDraft(core, id, null) }),
      }),
  };
}
