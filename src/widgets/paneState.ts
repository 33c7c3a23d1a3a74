import * as z from 'zod/mini';
import { hashText } from '../core/hash';
import type { Task } from '../core/tasks/types';
import type { AppGroupStore } from '../vault/AppGroupStore';
import type { TapOrigin } from './intents';
import { readJsonEntry } from './jsonEntry';
import { createObjectSchema } from './objectSchema';
import type { WidgetRequest } from './WidgetModel';

/** A panel that nobody uses closes, so that the widget shows its list again. */
export const PANEL_DURATION_MS = 60_000;

export const MENU_BAR_PANE_KEY = 'menu-bar';

const paneStateSchema = z.object({
  /** The view that the user stepped to; `null` selects the configured one. */
  viewId: z.nullable(z.string()),
  panel: z.nullable(
    z.object({
      task: createObjectSchema<Task>(),
      revision: z.number(),
      closesAt: z.number(),
    }),
  ),
});
export type PaneState = z.infer<typeof paneStateSchema>;

const INITIAL_PANE_STATE: PaneState = { viewId: null, panel: null };

/** Includes the configured view, so that reconfiguring a widget resets its state. */
export function getPaneKey(request: WidgetRequest, paneIndex: number): string {
  const viewId = request.viewIds[paneIndex] ?? null;
  return hashText(JSON.stringify([request.widgetKey, paneIndex, viewId]));
}

function getStateKey({ vaultId, paneKey }: TapOrigin): string {
  return `widgets/panes/${hashText(`${vaultId}/${paneKey}`)}.json`;
}

export async function readPaneState(
  store: AppGroupStore,
  origin: TapOrigin,
): Promise<PaneState> {
  const key = getStateKey(origin);
  const state = await readJsonEntry(store, key, paneStateSchema);
  return state ?? INITIAL_PANE_STATE;
}

export async function updatePaneState(
  store: AppGroupStore,
  origin: TapOrigin,
  changes: Partial<PaneState>,
): Promise<void> {
  const state = { ...(await readPaneState(store, origin)), ...changes };
  await store.writeEntry(getStateKey(origin), JSON.stringify(state));
}
