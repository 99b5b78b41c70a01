import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** What the panel can set. The first option of each is the default. */
export const CHOICES = {
  language: { label: 'Language', options: ['browser', 'en', 'ja'] },
  textScale: { label: 'Text size', options: ['100%', '150%', '200%'] },
  system: { label: 'Behave like', options: ['iOS', 'Android'] },
  billing: {
    label: 'Billing',
    options: ['purchased', 'cancelled', 'failed', 'timeout', 'unreachable', 'owned', 'refunded'],
  },
  banner: { label: 'Banner', options: ['shown', 'fails'] },
  permission: { label: 'Notifications', options: ['granted', 'denied'] },
  storage: { label: 'Storage', options: ['works', 'writes fail', 'reads fail'] },
} as const;

export type Choice = keyof typeof CHOICES;

export type Controls = { [C in Choice]: (typeof CHOICES)[C]['options'][number] } & {
  /** Milliseconds that the app's clock runs ahead of the page's. */
  clockOffset: number;
};

const defaults = Object.entries(CHOICES).map(([name, { options }]) => [name, options[0]]);

export const useControls = create<Controls>()(
  persist(() => ({ ...Object.fromEntries(defaults), clockOffset: 0 }), { name: 'dev.controls' }),
);

export const controls = useControls.getState;

export function now(): Date {
  return new Date(Date.now() + controls().clockOffset);
}
