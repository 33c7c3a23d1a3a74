import type { TaskStatus } from '../core/tasks/types';

export type HomeScreenFamily =
  | 'small'
  | 'medium'
  | 'large'
  /** Two panes side by side. */
  | 'extraLarge'
  /** Two panes, one above the other. */
  | 'extraLargePortrait';
export type LockScreenFamily = 'inline' | 'circular' | 'rectangular';
export type WidgetFamily = HomeScreenFamily | LockScreenFamily;

export interface WidgetRequest {
  /** Identifies the widget's state: its current view, open panel and Undo. */
  widgetKey: string;
  family: WidgetFamily;
  /** The configured view of each pane. An absent or `null` id selects a default. */
  viewIds: (string | null)[];
  /** Height of the whole widget in points. */
  height: number;
}

/**
 * A renderer opens the `url` of a link, and passes the opaque `payload` of an
 * intent to `handleTap`. An intent without `needsVault` only changes what the
 * widget shows.
 */
export type WidgetTap =
  | { kind: 'intent'; payload: string; needsVault: boolean }
  | { kind: 'link'; url: string };

export type WidgetIcon =
  | 'add'
  | 'allDone'
  | 'cancel'
  | 'close'
  | 'directory'
  | 'lock'
  | 'nextWeek'
  | 'note'
  | 'queued'
  | 'refresh'
  | 'today'
  | 'tomorrow'
  | 'undo'
  | 'views'
  | 'warning';

/** Selects a foreground and container colour pair of the theme. */
export type WidgetTone =
  'neutral' | 'primary' | 'warning' | 'error' | 'inverse';

export interface WidgetButton {
  /** Empty for a button that shows only its icon. */
  label: string;
  accessibilityLabel: string;
  icon: WidgetIcon;
  tone: WidgetTone;
  tap: WidgetTap;
}

export interface WidgetBadge {
  label: string;
  tone: WidgetTone;
}

export interface WidgetHeader {
  title: string;
  accessibilityLabel: string;
  /** Steps to the next view; `null` when there is no other view. */
  titleTap: WidgetTap | null;
  countLabel: string | null;
  /** "+", Undo, or a notice such as "Task changed — refresh". */
  button: WidgetButton | null;
}

export interface WidgetRow {
  kind: 'task';
  id: string;
  /** Also the accessibility label of the circle. */
  text: string;
  /** Label of the row: text, date and priority. */
  accessibilityLabel: string;
  status: TaskStatus;
  /** Shows the priority. */
  circleTone: WidgetTone;
  /** The action is stored but not yet written to the note. */
  isQueued: boolean;
  badge: WidgetBadge | null;
  circleTap: WidgetTap | null;
  rowTap: WidgetTap | null;
}

export interface WidgetHeading {
  kind: 'heading';
  id: string;
  text: string;
  tone: WidgetTone;
}

export interface ListPane {
  kind: 'list';
  header: WidgetHeader;
  items: (WidgetRow | WidgetHeading)[];
  /** "N more". */
  footer: { label: string; tap: WidgetTap } | null;
}

export type IconPosition = 'top' | 'left' | 'none';

/** Buttons of equal width. */
export interface ButtonRow {
  buttons: WidgetButton[];
  height: number;
  /** Above the row and between its buttons. */
  gap: number;
  iconPosition: IconPosition;
}

export interface ActionPane {
  kind: 'actions';
  title: string;
  badge: WidgetBadge | null;
  closeButton: WidgetButton;
  /** Today, Tomorrow, Next week, Cancel task and Open note. */
  buttonRows: ButtonRow[];
}

export interface MessagePane {
  kind: 'message';
  header: WidgetHeader | null;
  icon: WidgetIcon;
  title: string;
  detail: string | null;
  tap: WidgetTap | null;
}

export type WidgetPane = ListPane | ActionPane | MessagePane;

/** Sizes in points. The model's items fit when a renderer uses exactly these. */
export interface WidgetMetrics {
  horizontalPadding: number;
  verticalPadding: number;
  headerHeight: number;
  rowHeight: number;
  /** Height of a group heading and of the footer. */
  captionHeight: number;
  circleSize: number;
  titleFontSize: number;
  rowFontSize: number;
  captionFontSize: number;
}

export interface HomeScreenModel {
  kind: 'homeScreen';
  family: HomeScreenFamily;
  metrics: WidgetMetrics;
  panes: WidgetPane[];
}

export interface LockScreenModel {
  kind: 'lockScreen';
  family: LockScreenFamily;
  /** Replaces the count in a state without one. */
  icon: WidgetIcon | null;
  /** Circular: "5" above "due". */
  countLabel: string;
  countCaption: string;
  /** "5 due today", or the state's message. Contains no task text. */
  title: string;
  /** Inline: "5 due · Pay rent". */
  inlineText: string;
  /** Rectangular: the first due items. */
  taskTexts: string[];
  accessibilityLabel: string;
  url: string;
}

export type WidgetModel = HomeScreenModel | LockScreenModel;

export interface WidgetTimeline {
  /** Ascending by `time`, in milliseconds since the epoch; the first is current. */
  entries: { time: number; model: WidgetModel }[];
  /** When the system should request the next timeline. */
  reloadTime: number;
}
