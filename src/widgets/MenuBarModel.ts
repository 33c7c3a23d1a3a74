import type { WidgetBadge, WidgetButton, WidgetRow } from './WidgetModel';

export interface MenuBarModel {
  /** Beside the status icon; empty when nothing is due. */
  countLabel: string;
  title: string;
  items: {
    text: string;
    badge: WidgetBadge | null;
    status: WidgetRow['status'];
    /** Complete, the three moves, Cancel task and Open note; none once changed. */
    buttons: WidgetButton[];
  }[];
  /** "N more", Undo and notices. */
  buttons: WidgetButton[];
  /** When the model next changes by itself: at Undo expiry or midnight. */
  reloadTime: number;
}
