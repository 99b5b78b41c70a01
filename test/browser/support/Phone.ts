import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { stringsFor } from '../../../src/constants/strings';

/** The app in a page, driven as a user would: by roles and the words on the screen. */
export class Phone {
  /** Taps and filled fields so far. */
  actions = 0;
  strings = stringsFor('en');

  constructor(page) {
    this.page = page;
  }

  get app() {
    return this.page.locator('#phone');
  }

  /** `at` is the local time in Tokyo. The rest are the preview's controls. */
  async open({ at = '2026-12-05T10:00', backup = undefined, ...controls } = {}) {
    this.strings = stringsFor(controls.language ?? 'en');
    const clockOffset = Date.parse(`${at}+09:00`) - Date.now();
    await this.page.addInitScript(
      state => {
        localStorage['dev.controls'] ??= JSON.stringify({ state, version: 0 });
      },
      { ...controls, clockOffset },
    );
    await this.page.goto('/');
    await this.tab('Home').waitFor({ timeout: 60_000 });
    if (backup) {
      await this.choose(backup, this.strings.home.restore);
      await this.tap(this.strings.importing.confirm);
      await this.closeToast();
    }
    this.actions = 0;
  }

  /** Sets the panel's controls, which a phone-sized window does not show. */
  async control(name, option) {
    await this.page.locator(`#${name}`).selectOption(option, { force: true });
  }

  async setClock(at) {
    const size = this.page.viewportSize();
    await this.page.setViewportSize({ width: 1000, height: 900 });
    await this.page.getByLabel('Clock').fill(at);
    await this.page.setViewportSize(size);
  }

  role(role, name) {
    return this.app.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  /** For a button that has the name of the one that opened its sheet. */
  inSheet(name) {
    return this.sheet.getByRole('button', { name, exact: true });
  }

  field(name) {
    return this.role('textbox', name);
  }

  tab(name) {
    return this.role('tab', new RegExp(`^${this.strings.tabs[name]}`));
  }

  person(name) {
    return this.role('checkbox', new RegExp(`^${name}(,|$)`));
  }

  /** Leaves out the screens that lie beneath the one in front. */
  inFront(locator) {
    const unhidden = this.page.locator(':not([aria-hidden=true], [aria-hidden=true] *)');
    return locator.and(unhidden).filter({ visible: true });
  }

  text(text) {
    return this.inFront(this.app.getByText(text, { exact: true }));
  }

  get rows() {
    return this.inFront(this.app.getByTestId('record'));
  }

  get total() {
    return this.inFront(this.app.getByTestId('total'));
  }

  get alert() {
    return this.role('alert');
  }

  get sheet() {
    return this.role('dialog');
  }

  get notifications() {
    return this.page.getByLabel('Delivered notifications').getByRole('button');
  }

  /** Taps each in turn: a locator, or a button by its name. */
  async tap(...targets) {
    for (const target of targets) {
      this.actions += 1;
      await (target.click ? target : this.button(target)).click();
    }
  }

  async fill(name, text) {
    this.actions += 1;
    await this.field(name).fill(text);
  }

  async addNames(...names) {
    for (const name of names) {
      await this.fill(this.strings.entry.addName, name);
      this.actions += 1;
      await this.page.keyboard.press('Enter');
    }
  }

  async openLedger(title) {
    await this.tap(new RegExp(`^${title},`));
  }

  async closeToast() {
    await this.alert.locator('..').getByRole('button').click();
    await expect(this.alert).toHaveCount(0);
  }

  /** Picks a file, given as an object for JSON, as text or as bytes. */
  async choose(content, button = this.strings.backup.import) {
    const raw = typeof content === 'string' || Buffer.isBuffer(content);
    const buffer = Buffer.from(raw ? content : JSON.stringify(content));
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
  }

  /** As if another app had shared this text, or these bytes, with ours. */
  receive(content) {
    return this.page.evaluate(
      bytes => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([Uint8Array.from(bytes)], 'notes.txt'));
        window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
      },
      [...Buffer.from(content)],
    );
  }

  async download(button) {
    const started = this.page.waitForEvent('download');
    await this.tap(button);
    const download = await started;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Reads every stored value, after writing any that are given, behind the app's back. */
  storage(writes = {}) {
    return this.page.evaluate(async values => {
      const done = request =>
        new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open('gift-record-book'));
      const [name] = database.objectStoreNames;
      const transaction = database.transaction(name, 'readwrite');
      const store = transaction.objectStore(name);
      Object.entries(values).forEach(([key, value]) => store.put(value, key));
      const [keys, all] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
      await new Promise(resolve => (transaction.oncomplete = resolve));
      database.close();
      return Object.fromEntries(keys.map((key, index) => [key, all[index]]));
    }, writes);
  }

  async waitUntilStored(text) {
    await expect.poll(async () => Object.values(await this.storage()).join()).toContain(text);
  }
}
