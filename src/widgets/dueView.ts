import type { View } from '../core/views/types';
import { createTemplateView } from '../i18n/viewLabels';

/** What the lock screen and the menu bar list, whichever views the vault has. */
export function createDueView(): View {
  return { ...createTemplateView('today'), id: 'built-in-due' };
}
