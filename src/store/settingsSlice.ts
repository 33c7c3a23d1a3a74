import {
  createSelector,
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { moveViewBefore } from '../vault/settings/settingsChanges';
import { validateSettings } from '../vault/settings/settingsSchema';
import type { VaultConfig } from '../vault/settings/vaultConfig';
import type { RootState } from './createStore';
import { setupStarted, vaultClosed } from './sessionSlice';

interface ViewMove {
  viewId: string;
  nextViewId: string | null;
}

interface SettingsState {
  config: VaultConfig | null;
  /** Moves that show in the list but are not saved yet, oldest first. */
  pendingMoves: ViewMove[];
}

const initialState: SettingsState = { config: null, pendingMoves: [] };
const DEFAULT_SETTINGS = validateSettings({});

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous && JSON.stringify(previous) === JSON.stringify(next)
    ? previous
    : next;
}

/** Unchanged parts keep their identity, so that no view is evaluated again. */
function reuseConfig(
  previous: VaultConfig | null,
  next: VaultConfig,
): VaultConfig {
  const previousViews = new Map(
    previous?.settings.views.map(view => [view.id, view]),
  );
  const views = next.settings.views.map(view =>
    reuseIfEqual(previousViews.get(view.id), view),
  );
  return reuseIfEqual(previous ?? undefined, {
    ...next,
    settings: { ...next.settings, views },
    pluginOptions: reuseIfEqual(previous?.pluginOptions, next.pluginOptions),
  });
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    configLoaded(state, action: PayloadAction<VaultConfig>) {
      const previous = original(state) as SettingsState;
      return {
        ...previous,
        config: reuseConfig(previous.config, action.payload),
      };
    },
    viewMoveStarted(state, action: PayloadAction<ViewMove>) {
      state.pendingMoves.push(action.payload);
    },
    viewMoveSettled(state) {
      state.pendingMoves.shift();
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(vaultClosed, setupStarted), () => initialState),
});

export const settingsReducer = settingsSlice.reducer;
export const { configLoaded, viewMoveStarted, viewMoveSettled } =
  settingsSlice.actions;

/** `null` until a vault is set up. */
export const selectVaultConfig = (state: RootState) => state.settings.config;
export const selectSettings = (state: RootState) =>
  state.settings.config?.settings ?? DEFAULT_SETTINGS;
export const selectCaptureSettings = (state: RootState) =>
  selectSettings(state).capture;
export const selectSettingsProblem = (state: RootState) =>
  state.settings.config?.settingsProblem ?? null;

export const selectViews = createSelector(
  [
    (state: RootState) => selectSettings(state).views,
    (state: RootState) => state.settings.pendingMoves,
  ],
  (views, pendingMoves) =>
    pendingMoves.reduce(
      (moved, { viewId, nextViewId }) =>
        moveViewBefore(moved, viewId, nextViewId),
      [...views],
    ),
);

export function selectView(state: RootState, viewId: string) {
  return selectSettings(state).views.find(({ id }) => id === viewId);
}
