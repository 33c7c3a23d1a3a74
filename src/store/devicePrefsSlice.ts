import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { parseJsonAs } from '../vault/json';
import {
  DEFAULT_WIDGET_PREFS,
  MAX_ROW_COUNT,
  MIN_ROW_COUNT,
  widgetPrefsSchema,
  writeWidgetPrefs,
  type TextSize,
  type WidgetPrefs,
} from '../widgets/widgetPrefs';
import { createNotifyingThunk, type ThunkApi } from './createAppThunk';
import type { RootState } from './createStore';

const STORAGE_KEY = 'devicePrefs';

const devicePrefsSlice = createSlice({
  name: 'devicePrefs',
  initialState: DEFAULT_WIDGET_PREFS,
  reducers: {
    prefsChanged: (state, action: PayloadAction<Partial<WidgetPrefs>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const devicePrefsReducer = devicePrefsSlice.reducer;
const { prefsChanged } = devicePrefsSlice.actions;

export function selectDevicePrefs(state: RootState): WidgetPrefs {
  return state.devicePrefs;
}

export const restoreDevicePrefs = createNotifyingThunk(
  'devicePrefs/restore',
  async (_: void, { dispatch, extra }) => {
    const content = await extra.deviceStorage.getItem(STORAGE_KEY);
    const prefs = parseJsonAs(widgetPrefsSchema, content);
    if (prefs) dispatch(prefsChanged(prefs));
    await writeWidgetPrefs(extra.appGroupStore, prefs ?? DEFAULT_WIDGET_PREFS);
  },
);

async function savePrefs(
  change: Partial<WidgetPrefs>,
  { dispatch, getState, extra }: ThunkApi,
): Promise<void> {
  dispatch(prefsChanged(change));
  await extra.runtime.enqueuePrefsWrite(async () => {
    const prefs = selectDevicePrefs(getState());
    await extra.deviceStorage.setItem(STORAGE_KEY, JSON.stringify(prefs));
    await writeWidgetPrefs(extra.appGroupStore, prefs);
  });
  await extra.widgetReloader.reloadWidgets();
}

export const setTextSize = createNotifyingThunk(
  'devicePrefs/setTextSize',
  (textSize: TextSize, api) => savePrefs({ textSize }, api),
);

export const setRowCount = createNotifyingThunk(
  'devicePrefs/setRowCount',
  (rowCount: number, api) =>
    savePrefs(
      { rowCount: Math.min(Math.max(rowCount, MIN_ROW_COUNT), MAX_ROW_COUNT) },
      api,
    ),
);
