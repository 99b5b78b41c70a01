import { backupOf } from '../../src/gifts/backup/format';
import { allRecords } from '../../src/gifts/ledgers';
import { createAppStore } from '../../src/store';
import { selectDraft } from '../../src/store/entry';
import { MemoryStorage } from './memoryStorage';

export const OSEIBO = { category: 'oseibo', year: 2026 };

let launches = 0;

function fakeNotifications(scheduled = new Map()) {
  return {
    scheduled,
    allowed: true,
    async isAllowed() {
      return this.allowed;
    },
    async requestPermission() {
      return this.allowed;
    },
    scheduledIds: async () => [...scheduled.keys()],
    schedule: async notice => scheduled.set(notice.id, notice),
    cancel: async id => scheduled.delete(id),
  };
}

function fakeFiles() {
  return {
    shared: [],
    write: async (name, mimeType, text) => ({ name, mimeType, text }),
    readBytes: async file => Buffer.from(file.text),
    async share(file) {
      this.shared.push(file);
      return 'done';
    },
    clearCache: jest.fn(async () => {}),
    onIncoming: jest.fn(),
  };
}

export const storeWith = owned => ({
  getEntitlement: async () => owned,
  restore: async () => owned,
  purchasePro: async () => 'purchased',
});

export function incomingFile(content) {
  const raw = typeof content === 'string' || content instanceof Uint8Array;
  const bytes = Buffer.from(raw ? content : JSON.stringify(content));
  return { size: bytes.length, readBytes: async () => bytes, discard: jest.fn(async () => {}) };
}

/** Starts the real store on stand-in services, with shortcuts for what a user does. */
export async function launch({ ids = `run${++launches}`, at = '2026-12-05T10:00', ...given } = {}) {
  let count = 0;
  const clock = { now: new Date(at) };
  const services = {
    storage: new MemoryStorage(),
    files: fakeFiles(),
    notifications: fakeNotifications(),
    billing: null,
    now: () => clock.now,
    newId: () => `${ids}-${++count}`,
    language: () => 'en',
    ...given,
  };
  const store = createAppStore(services);
  const app = {
    clock,
    store,
    get state() {
      return store.state.getState();
    },
    get shelf() {
      return app.state.shelf;
    },
    get draft() {
      return selectDraft(app.state);
    },
    get data() {
      return backupOf(app.shelf);
    },
    get names() {
      return app.data.people.map(person => person.name);
    },
    /** Every record, with its person's name. */
    get gifts() {
      return allRecords(app.shelf.ledgers).map(one => ({
        ...one,
        name: app.shelf.people.get(one.personId)?.name,
      }));
    },
    idOf: name => app.data.people.find(person => person.name === name).id,
    /** Stand-ins answer at once, so all background work ends before the next turn of the loop. */
    idle: () => new Promise(resolve => setImmediate(resolve)),
    async wake() {
      await store.wake();
      await app.idle();
    },
    async restart(more = {}) {
      await app.idle();
      const { storage, notifications, billing } = services;
      return launch({ storage: storage.copy(), notifications, billing, at: clock.now, ...more });
    },
    fill(names, fields = {}) {
      app.entry.start({ kind: 'bulk', ...OSEIBO });
      app.entry.edit(draft => ({
        ...draft,
        item: 'Coffee set',
        amount: '3,000',
        listText: names.join('\n'),
        ...fields,
      }));
      app.entry.addList();
    },
    give(names, fields) {
      app.fill(names, fields);
      return app.entry.save();
    },
    async offer(content) {
      await app.imports.receive(async () => incomingFile(content));
      return app.state.importing;
    },
    async import(content) {
      await app.offer(content);
      await app.imports.confirm();
      return app.state.importing;
    },
    async export() {
      await app.exports.backup('share');
      return services.files.shared.at(-1).text;
    },
  };
  Object.assign(app, store.actions, services);
  await app.wake();
  return app;
}

export async function launchWith(backup, options = {}) {
  const app = await launch(options);
  await app.import(backup);
  await app.idle();
  return app;
}
