// Runs index.js as a phone would, so that code which works only in a browser fails here.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { shareSheet, storedValues } from './support/native';
import { sendFile } from './support/phone';

const NAMES = [
  '佐藤',
  '鈴木',
  '髙橋',
  '田中',
  '伊藤',
  '渡辺',
  '山本',
  '中村',
  '小林',
  '加藤',
  '𠮷田',
  '山田',
];

let act, cleanup, fireEvent, screen, waitFor, within;

/** Each launch loads every module anew, so only what is in storage carries over. */
async function launch(url = null) {
  cleanup?.();
  jest.useRealTimers();
  jest.resetModules();
  const { AppRegistry, Linking } = require('react-native');
  Linking.getInitialURL.mockResolvedValue(url);
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getRoot] = register.mock.lastCall;
  expect(name).toBe('main');

  const library = require('@testing-library/react-native/pure');
  // Set last: loading the testing library resets a fake clock.
  jest.useFakeTimers({ now: new Date(2026, 11, 5, 10) });
  library.render(require('react').createElement(getRoot()));
  ({ act, cleanup, fireEvent, screen, waitFor, within } = library);
  await screen.findByText('My book', { includeHiddenElements: true });
}

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function saveTwelve() {
  await press('Bulk entry');
  for (const name of NAMES) {
    type('Add name', name);
    fireEvent(screen.getByLabelText('Add name'), 'submitEditing');
  }
  type('Item', 'Coffee set');
  type('Amount', '3000');
  await press('Save');
}

async function expectFullLedger() {
  const rows = await screen.findAllByTestId('record');
  expect(rows).toHaveLength(12);
  rows.forEach((row, index) => {
    for (const text of [NAMES[index], /^Coffee set/, '¥3,000', '—']) {
      expect(within(row).queryByText(text)).not.toBeNull();
    }
  });
  expect(within(screen.getByTestId('total')).queryByText('¥36,000')).not.toBeNull();
}

const complaints = ['error', 'warn'].map(level => jest.spyOn(console, level).mockImplementation());
// The bottom sheet asks for a native view's tag, which the test renderer does not have.
const NO_NATIVE_VIEW = "Couldn't find the scrollable node handle id!";

// The first launch also compiles React Native.
jest.setTimeout(240_000);

afterEach(() => {
  cleanup?.();
  const logged = complaints.flatMap(spy => spy.mock.calls);
  expect(logged.filter(([message]) => message !== NO_NATIVE_VIEW)).toEqual([]);
});

test('acceptance check 1: one gift to 12 new people, still there after a restart', async () => {
  await launch();
  await saveTwelve();
  await expectFullLedger();

  await launch();
  await press(/Oseibo.*12 records/);
  await expectFullLedger();
});

test('a shared backup, opened on a new phone, launches the app and restores the book', async () => {
  await launch();
  await saveTwelve();
  shareSheet.open.mockResolvedValueOnce({ success: true });
  await press('Settings', 'tab');
  await press('Export backup');
  await waitFor(() => expect(shareSheet.open).toHaveBeenCalled());
  const [{ url, urls = [url] }] = shareSheet.open.mock.lastCall;
  const backup = fs.readFileSync(fileURLToPath(urls[0]), 'utf8');

  storedValues.clear();
  await launch(sendFile('backup.json', backup));
  await press('Import');
  await press(/Oseibo.*12 records/);
  await expectFullLedger();
});

test('the Pro sheet sells nothing in a build without a store adapter', async () => {
  await launch();
  await press('My book');
  expect(await screen.findByText('Purchases are not available in this build.')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Buy Pro' })).toBeNull();
});
