export interface CaptureSettings {
  mode: 'daily' | 'inbox';
  dailyFolder: string;
  /** A Moment-style pattern; it may contain `/`. */
  dailyPattern: string;
  heading: string | null;
  inboxPath: string;
}

export type SharedItem =
  | { kind: 'page'; url: string; title: string | null }
  | { kind: 'text'; text: string }
  | { kind: 'mail'; messageId: string; subject: string };
