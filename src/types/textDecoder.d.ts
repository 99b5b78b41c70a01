/** Expo installs this global on the phone; React Native's types do not declare it. */
declare class TextDecoder {
  constructor(encoding: 'utf-8', options: { fatal: boolean });
  decode(bytes: Uint8Array, options: { stream: boolean }): string;
}
