import type { Task } from '../core/tasks/types';
import type { WidgetTap } from './WidgetModel';

export const HOME_URL = 'checkline://views';
export const CAPTURE_URL = 'checkline://capture';
export const PAYWALL_URL = 'checkline://paywall';

export function createViewUrl(viewId: string): string {
  return `${HOME_URL}/${encodeURIComponent(viewId)}`;
}

/** A widget can only open its own app, which forwards to the notes app. */
export function createOpenNoteUrl({ path, heading }: Task): string {
  const url = `checkline://open-note?path=${encodeURIComponent(path)}`;
  return heading === null
    ? url
    : `${url}&heading=${encodeURIComponent(heading)}`;
}

export function createLinkTap(url: string): WidgetTap {
  return { kind: 'link', url };
}
