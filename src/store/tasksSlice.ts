import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { TaskIndex } from '../vault/index/loadIndex';
import type { ScanProgress } from '../vault/index/refreshIndex';
import { setupStarted, vaultClosed } from './sessionSlice';

interface TasksState {
  /** `null` until the cache is read or the first scan ends. */
  index: TaskIndex | null;
  scanProgress: ScanProgress | null;
  /** Why the last refresh failed, in the user's words. */
  refreshErrorMessage: string | null;
}

const initialState: TasksState = {
  index: null,
  scanProgress: null,
  refreshErrorMessage: null,
};

const tasksSlice = createSlice({
  name: 'tasks',
  initialState,
  reducers: {
    indexLoaded(state, action: PayloadAction<TaskIndex>) {
      // Immer does not descend into a frozen object, so it freezes no task.
      return { ...state, index: Object.freeze(action.payload) };
    },
    refreshStarted(state) {
      state.refreshErrorMessage = null;
    },
    scanProgressed(state, action: PayloadAction<ScanProgress>) {
      state.scanProgress = action.payload;
    },
    refreshFailed(state, action: PayloadAction<string>) {
      state.refreshErrorMessage = action.payload;
    },
    refreshEnded(state) {
      state.scanProgress = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(vaultClosed, setupStarted), () => initialState),
});

export const tasksReducer = tasksSlice.reducer;
export const {
  indexLoaded,
  refreshStarted,
  scanProgressed,
  refreshFailed,
  refreshEnded,
} = tasksSlice.actions;
