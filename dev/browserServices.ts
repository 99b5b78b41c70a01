import type { Services } from '../src/services';
import { deviceStorage } from '../src/services/device/storage';
import { controls, now } from './controls';
import { createBannerStandIn } from './standIns/banner';
import { createBillingStandIn } from './standIns/billing';
import { datePicker } from './standIns/datePicker';
import { files, mail, printer } from './standIns/files';
import { notifications } from './standIns/notifications';

const unless = <T>(fault: 'reads fail' | 'writes fail', call: () => Promise<T>): Promise<T> =>
  controls().storage === fault ? Promise.reject(new Error(`Storage: ${fault}`)) : call();

export const browserServices: Services = {
  storage: {
    getItem: key => unless('reads fail', () => deviceStorage.getItem(key)),
    setItem: (key, value) => unless('writes fail', () => deviceStorage.setItem(key, value)),
    removeItem: key => deviceStorage.removeItem(key),
  },
  files,
  printer,
  mail,
  notifications,
  datePicker,
  billing: createBillingStandIn(() => controls().billing, {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  }),
  AdBanner: createBannerStandIn(() => controls().banner),
  now,
  newId: () => crypto.randomUUID(),
  language() {
    const { language } = controls();
    return (language === 'browser' ? navigator.language : language).startsWith('ja') ? 'ja' : 'en';
  },
};
