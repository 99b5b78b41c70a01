import type { Language } from '../types/language';
import type { AdBanner } from './banner';
import type { Billing } from './billing';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { Mail } from './mail';
import type { Notifications } from './notifications';
import type { Printer } from './print';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from outside itself. An entry point hands it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  files: Files;
  printer: Printer;
  notifications: Notifications;
  mail: Mail;
  datePicker: DatePicker;
  /** Null in a build without a store adapter. */
  billing: Billing | null;
  /** Null in a build without an ad adapter. */
  AdBanner: AdBanner | null;
  now(): Date;
  newId(): string;
  language(): Language;
}
