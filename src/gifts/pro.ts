import type { Shelf } from './shelf';

/**
 * The one place that decides what is Pro: several books, CSV, PDF and no banner.
 * Everything else is free, and losing Pro deletes nothing.
 */
export function hasPro(shelf: Shelf): boolean {
  return shelf.settings.isPro;
}

/** Without Pro, the current book works and the others are locked. */
export function canOpenBook(shelf: Shelf, bookId: string): boolean {
  return shelf.books.has(bookId) && (hasPro(shelf) || bookId === shelf.settings.currentBookId);
}
