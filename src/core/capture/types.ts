import type { IsoDate } from '../dates/types';
import type { Priority } from '../tasks/types';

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

export interface CaptureLink {
  kind: 'page' | 'mail';
  title: string;
  url: string;
}

export interface CaptureDraft {
  text: string;
  /** Written before `text`. */
  link: CaptureLink | null;
  /**
   * Indexes, among the whitespace-separated words of `text`, of shared and
   * dismissed words. They are never parsed, and are written escaped.
   */
  literalWordIndexes: number[];
}

export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export type TokenValue =
  | { kind: 'date'; value: IsoDate }
  | { kind: 'priority'; value: Priority }
  | { kind: 'repeat'; value: string }
  | { kind: 'tag'; value: string };

/** Recognized words of a draft's text. */
export type CaptureToken = TextRange & TokenValue;
export type TokenKind = CaptureToken['kind'];

export interface CaptureDestination {
  /** Vault-relative, with the `.md` extension. */
  path: string;
  /** The configured ancestor of `path`. Only directories below it are created. */
  directory: string;
  /** As in the settings: the leading `#` characters are optional. */
  heading: string | null;
  /** The date of a daily note; `null` for the inbox. */
  dailyDate: IsoDate | null;
}
