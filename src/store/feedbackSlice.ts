import {
  createSlice,
  isAnyOf,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Task, TaskAction } from '../core/tasks/types';
import type { TaskChange } from '../vault/editNote';
import type { RootState } from './createStore';
import { setupStarted, vaultClosed } from './sessionSlice';

/** The latest task action, which `undoLastChange` reverts. */
export interface LastChange extends Pick<
  TaskChange,
  'edit' | 'nextOccurrenceDate' | 'warning'
> {
  id: string;
  /** As it was before the action. */
  task: Task;
  action: TaskAction;
  /** Milliseconds since the Unix epoch. */
  changedAt: number;
}

export interface Notice {
  id: string;
  /** In the user's words. */
  message: string;
  /** The error's code, such as `task_changed`. */
  code?: string;
  path?: string;
}

interface FeedbackState {
  lastChange: LastChange | null;
  notice: Notice | null;
}

const initialState: FeedbackState = { lastChange: null, notice: null };

const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    changeRecorded(_state, action: PayloadAction<LastChange>) {
      return { lastChange: action.payload, notice: null };
    },
    lastChangeDismissed(state) {
      state.lastChange = null;
    },
    noticeShown: {
      prepare: ({ message, code, path }: Omit<Notice, 'id'>) => ({
        payload: { id: nanoid(), message, code, path },
      }),
      reducer(state, action: PayloadAction<Notice>) {
        state.notice = action.payload;
      },
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(vaultClosed, setupStarted), () => initialState),
});

export const feedbackReducer = feedbackSlice.reducer;
export const {
  changeRecorded,
  lastChangeDismissed,
  noticeShown,
  noticeDismissed,
} = feedbackSlice.actions;

export const selectLastChange = (state: RootState) => state.feedback.lastChange;
export const selectNotice = (state: RootState) => state.feedback.notice;
