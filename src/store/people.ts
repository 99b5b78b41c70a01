import { archivePerson, deletePerson, renamePerson } from '../gifts/people';
import type { Core } from './core';

export interface PeopleActions {
  rename(id: string, name: string): Promise<boolean>;
  archive(id: string, archived: boolean): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export function peopleActions(core: Core): PeopleActions {
  return {
    rename: (id, name) => core.commit((shelf, moment) => renamePerson(shelf, id, name, moment)),
    archive: (id, archived) => core.commit(shelf => archivePerson(shelf, id, archived)),
    remove: id => core.commit(shelf => deletePerson(shelf, id)),
  };
}
