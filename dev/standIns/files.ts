import type { CachedFile, Files, IncomingFile } from '../../src/services/files';
import type { Mail } from '../../src/services/mail';
import type { Printer } from '../../src/services/print';
import { controls } from '../controls';

const blobs = new WeakMap<CachedFile, Blob>();
const listeners = new Set<Parameters<Files['onIncoming']>[0]>();

const bytesOf = async (blob = new Blob()): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

function incoming(blob: Blob): IncomingFile {
  return { size: blob.size, readBytes: () => bytesOf(blob), discard: async () => {} };
}

function download({ uri, name }: CachedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** As if another app had shared this file with ours. */
export function sendToApp(blob: Blob): void {
  listeners.forEach(listener => listener(async () => incoming(blob)));
}

window.addEventListener('dragover', event => event.preventDefault());
window.addEventListener('drop', event => {
  const file = event.dataTransfer?.files[0];
  if (file) {
    event.preventDefault();
    sendToApp(file);
  }
});

export const files: Files = {
  async write(name, mimeType, text) {
    const blob = new Blob([text], { type: mimeType });
    const file = { uri: URL.createObjectURL(blob), name, mimeType };
    blobs.set(file, blob);
    return file;
  },
  readBytes: file => bytesOf(blobs.get(file)),
  async share(file) {
    download(file);
    return controls().system === 'Android' ? 'unknown' : 'done';
  },
  async saveToFolder(file) {
    download(file);
    return 'done';
  },
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => resolve(input.files?.[0] ? incoming(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  onIncoming(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  // A page's blobs end with the page.
  clearCache: async () => {},
};

/** A page cannot make a PDF, so this hands over the HTML, which any browser can print. */
export const printer: Printer = {
  toPdf: (html, name) => files.write(`${name}.html`, 'text/html', html),
};

export const mail: Mail = {
  async compose({ to, subject, body }) {
    download(
      await files.write(
        'message.txt',
        'text/plain',
        `To: ${to ?? ''}\nSubject: ${subject}\n\n${body}`,
      ),
    );
  },
};
