import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../core/dates/types';
import type { RootState } from './createStore';

export type Phase = 'loading' | 'welcome' | 'setup' | 'ready';
export type WelcomeNotice = 'no_directory_chosen' | 'access_lost';

interface SessionState {
  phase: Phase;
  welcomeNotice: WelcomeNotice | null;
  vaultName: string;
  today: IsoDate;
}

const initialState: SessionState = {
  phase: 'loading',
  welcomeNotice: null,
  vaultName: '',
  today: '1970-01-01',
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    vaultClosed(state, action: PayloadAction<WelcomeNotice | null>) {
      state.phase = 'welcome';
      state.welcomeNotice = action.payload;
      state.vaultName = '';
    },
    setupStarted(state, action: PayloadAction<{ vaultName: string }>) {
      state.phase = 'setup';
      state.welcomeNotice = null;
      state.vaultName = action.payload.vaultName;
    },
    vaultOpened(state, action: PayloadAction<{ vaultName: string }>) {
      state.phase = 'ready';
      state.welcomeNotice = null;
      state.vaultName = action.payload.vaultName;
    },
    todayChanged(state, action: PayloadAction<IsoDate>) {
      state.today = action.payload;
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { vaultClosed, setupStarted, vaultOpened, todayChanged } =
  sessionSlice.actions;

export const selectPhase = (state: RootState) => state.session.phase;
export const selectWelcomeNotice = (state: RootState) =>
  state.session.welcomeNotice;
export const selectVaultName = (state: RootState) => state.session.vaultName;
export const selectToday = (state: RootState) => state.session.today;
