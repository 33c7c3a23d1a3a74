import * as z from 'zod/mini';
import type { AppGroupStore } from '../vault/AppGroupStore';
import { readJsonEntry } from './jsonEntry';

export const TEXT_SIZES = ['S', 'M', 'L'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

export const MIN_ROW_COUNT = 3;
export const MAX_ROW_COUNT = 12;

export const widgetPrefsSchema = z.object({
  textSize: z.enum(TEXT_SIZES),
  /** An upper limit: a widget shows fewer rows when its size fits fewer. */
  rowCount: z.int().check(z.gte(MIN_ROW_COUNT), z.lte(MAX_ROW_COUNT)),
});
export type WidgetPrefs = z.infer<typeof widgetPrefsSchema>;

export const DEFAULT_WIDGET_PREFS: WidgetPrefs = {
  textSize: 'M',
  rowCount: MAX_ROW_COUNT,
};

const PREFS_KEY = 'widgets/prefs.json';

export async function readWidgetPrefs(
  store: AppGroupStore,
): Promise<WidgetPrefs> {
  const prefs = await readJsonEntry(store, PREFS_KEY, widgetPrefsSchema);
  return prefs ?? DEFAULT_WIDGET_PREFS;
}

export function writeWidgetPrefs(
  store: AppGroupStore,
  prefs: WidgetPrefs,
): Promise<void> {
  return store.writeEntry(PREFS_KEY, JSON.stringify(prefs));
}
