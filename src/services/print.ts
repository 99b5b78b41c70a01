import type { CachedFile } from './files';

export interface Printer {
  /** Renders A4 pages with no margins of its own: the HTML cuts and pads its pages. */
  toPdf(html: string, name: string): Promise<CachedFile>;
}
