/** A file that the app wrote to its cache. */
export interface CachedFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** The app's own copy of a file that the user picked, opened or shared. */
export interface IncomingFile {
  size: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the copy, never the user's original. Does not reject. */
  discard(): Promise<void>;
}

export interface Files {
  /** Writes `text` to the cache as UTF-8. */
  write(name: string, mimeType: string, text: string): Promise<CachedFile>;
  readBytes(file: CachedFile): Promise<Uint8Array>;
  /** Android reports some real shares as dismissed, so a dismissal there is `unknown`. */
  share(file: CachedFile): Promise<'done' | 'cancelled' | 'unknown'>;
  saveToFolder(file: CachedFile): Promise<'done' | 'cancelled'>;
  /** Resolves to null when the user cancels. */
  pick(): Promise<IncomingFile | null>;
  /**
   * Reports each file sent to the app, the one that launched it included, as a function that
   * copies it in. Returns a function that stops listening.
   */
  onIncoming(listener: (receive: () => Promise<IncomingFile>) => void): () => void;
  /** Removes the copies that earlier runs left behind. Does not reject. */
  clearCache(): Promise<void>;
}
