import { version } from '../../package.json';

interface Config {
  version: string;
  /** Where the contact form's mail goes. While null, the form opens the share sheet. */
  supportAddress: string | null;
}

export const config: Config = { version, supportAddress: null };
