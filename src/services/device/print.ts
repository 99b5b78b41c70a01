import { moveFile } from '@dr.pogodin/react-native-fs';
import { printToFileAsync } from 'expo-print';
import type { Printer } from '../print';
import { newCachePath } from './cache';
import { toFileUri, toPath } from './disk';

const A4_POINTS = { width: 595, height: 842 };

export const devicePrinter: Printer = {
  async toPdf(html, name) {
    const path = await newCachePath(name);
    // Without a text zoom, Android applies the system font size and overfills the pages.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    await moveFile(toPath(uri), path);
    return { uri: toFileUri(path), name, mimeType: 'application/pdf' };
  },
};
