import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Services } from '..';
import type { Language } from '../../types/language';
import { excludeFromCloudBackup } from './cloudBackup';
import { deviceDatePicker } from './datePicker';
import { createDeviceFiles } from './files';
import { deviceMail } from './mail';
import { createDeviceNotifications } from './notifications';
import { devicePrinter } from './print';
import { deviceStorage } from './storage';

/** The first of the user's languages that the app speaks, as the system picks the app's name. */
function preferredLanguage(): Language {
  const codes = getLocales().map(locale => locale.languageCode);
  return codes.find(code => code === 'ja' || code === 'en') ?? 'en';
}

excludeFromCloudBackup().catch(console.warn);

export const deviceServices: Services = {
  storage: deviceStorage,
  files: createDeviceFiles(),
  printer: devicePrinter,
  notifications: createDeviceNotifications(),
  mail: deviceMail,
  datePicker: deviceDatePicker,
  billing: null,
  AdBanner: null,
  now: () => new Date(),
  newId: randomUUID,
  language: preferredLanguage,
};
