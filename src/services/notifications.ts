export interface Notice {
  id: string;
  /** Milliseconds since the epoch; must be in the future. */
  at: number;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
  /** Handed back to `onOpen` when the notification is tapped. */
  link: string;
}

export interface Notifications {
  /** Whether the system stops the alarms of an app that goes unused for a few months. */
  pausesUnusedApps: boolean;
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Replaces any scheduled notice with the same id. */
  schedule(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns a stop function. */
  onOpen(listener: (link: string) => void): () => void;
}
