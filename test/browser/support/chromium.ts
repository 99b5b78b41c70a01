import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap(name => folders.map(folder => path.join(folder, name))).find(existsSync);
  if (!found) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.');
  }
  return found;
}

/** A phone in Tokyo, in the system's Chromium. */
export const phoneBrowser = {
  launchOptions: { executablePath: findChromium() },
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
};
