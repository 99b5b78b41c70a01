import { AppState, Linking } from 'react-native';
import { createDeviceFiles } from '../../src/services/device/files';
import { isIos, sendFile, settle, textOf } from './support/phone';

function launch(initialUrl = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const files = createDeviceFiles();
  const [, onUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  const arrivals = [];
  async function listen() {
    await files.clearCache();
    const stop = files.onIncoming(receive => arrivals.push(receive));
    await settle();
    return stop;
  }
  const readArrivals = () =>
    Promise.all(arrivals.splice(0).map(async receive => textOf(await receive())));
  return { listen, readArrivals, report: url => onUrl({ url }) };
}

test('the file that launches the app outlives the clearing of the cache', async () => {
  const app = launch(sendFile('バックアップ #2 100%.json', 'cold'));
  await app.listen();
  expect(await app.readArrivals()).toEqual(['cold']);
});

test('the launch file is not reported again to a later listener', async () => {
  const app = launch(sendFile('backup.json', 'cold'));
  const stop = await app.listen();
  stop();
  await app.listen();
  expect(await app.readArrivals()).toEqual(['cold']);
});

test('a file sent while the book is loading waits for the listener', async () => {
  const app = launch();
  app.report(sendFile('backup.json', 'early'));
  await app.listen();
  expect(await app.readArrivals()).toEqual(['early']);
});

test('the same file, sent again to the running app, is reported each time', async () => {
  const app = launch(sendFile('backup.json', 'same'));
  await app.listen();
  for (let time = 0; time < 3; time++) {
    expect(await app.readArrivals()).toEqual(['same']);
    app.report(sendFile('backup.json', 'same'));
  }
});

test('a file that is both the launch URL and an event is reported once', async () => {
  const url = sendFile('backup.json', 'once');
  const app = launch(url);
  app.report(url);
  await app.listen();
  expect(await app.readArrivals()).toEqual(['once']);
});

test('a file that starts a new activity in a living process is reported once', async () => {
  const app = launch();
  await app.listen();
  const [, onState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(sendFile('backup.json', 'again'));
  ['active', 'background', 'active'].forEach(state => onState(state));
  await settle();
  expect(await app.readArrivals()).toEqual(['again']);
});

test('a listener that has stopped hears nothing', async () => {
  const app = launch();
  const stop = await app.listen();
  stop();
  app.report(sendFile('backup.json', 'late'));
  expect(await app.readArrivals()).toEqual([]);
});

test('a link that is not a file is ignored', async () => {
  const app = launch('app.giftrecordbook://home');
  await app.listen();
  expect(await app.readArrivals()).toEqual([]);
});

test('a file that has gone rejects when it is received', async () => {
  const app = launch(isIos ? 'file:///gone/backup.json' : 'content://gone/1#5');
  await app.listen();
  await expect(app.readArrivals()).rejects.toThrow('ENOENT');
});
