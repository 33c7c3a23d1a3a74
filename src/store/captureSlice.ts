import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_DRAFT, isDraftEmpty } from '../core/capture/draft';
import type { CaptureDraft } from '../core/capture/types';
import type { Task } from '../core/tasks/types';
import type { CaptureChange } from '../vault/capture/writeCapture';
import type { ThunkError } from './createAppThunk';
import { setupStarted, vaultClosed } from './sessionSlice';

export interface SavedCapture extends Omit<CaptureChange, 'content'> {
  id: string;
  draft: CaptureDraft;
  heading: string | null;
  /** The saved task's description, which finds it again after it changes. */
  taskText: Task['text'];
}

interface CaptureState {
  draft: CaptureDraft;
  /** Drafts that a shared item or an undo displaced, newest first. */
  heldDrafts: CaptureDraft[];
  isRestored: boolean;
  isSaving: boolean;
  saveError: ThunkError | null;
  /** Newest first. */
  savedCaptures: SavedCapture[];
  /** The capture for which Undo is offered. */
  confirmedCapture: SavedCapture | null;
}

const MAX_SAVED_CAPTURE_COUNT = 5;

const initialState: CaptureState = {
  draft: EMPTY_DRAFT,
  heldDrafts: [],
  isRestored: false,
  isSaving: false,
  saveError: null,
  savedCaptures: [],
  confirmedCapture: null,
};

/** Shows the first of `drafts` and holds the rest, without empty or repeated ones. */
function setDrafts(state: CaptureState, drafts: CaptureDraft[]): void {
  const draftsByContent = new Map(
    drafts
      .filter(draft => !isDraftEmpty(draft))
      .map(draft => [JSON.stringify(draft), draft]),
  );
  [state.draft = EMPTY_DRAFT, ...state.heldDrafts] = draftsByContent.values();
  state.saveError = null;
}

/** What was typed while `savedDraft` was being written. */
function getUnsavedDraft(draft: CaptureDraft, savedDraft: CaptureDraft) {
  const isContinuation =
    draft.link?.url === savedDraft.link?.url &&
    draft.text.startsWith(savedDraft.text);
  return isContinuation
    ? { ...EMPTY_DRAFT, text: draft.text.slice(savedDraft.text.length) }
    : draft;
}

const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<CaptureDraft>) {
      state.draft = action.payload;
      state.saveError = null;
      // With the keyboard open, the confirmation would cover the next preview.
      state.confirmedCapture = null;
    },
    draftOpened(state, action: PayloadAction<CaptureDraft>) {
      setDrafts(state, [action.payload, state.draft, ...state.heldDrafts]);
    },
    draftSwitched(state) {
      setDrafts(state, [...state.heldDrafts, state.draft]);
    },
    draftsRestored(state, action: PayloadAction<CaptureDraft[]>) {
      setDrafts(state, [state.draft, ...state.heldDrafts, ...action.payload]);
      state.isRestored = true;
    },
    saveStarted(state) {
      state.isSaving = true;
      state.saveError = null;
    },
    saveFailed(state, action: PayloadAction<ThunkError>) {
      state.isSaving = false;
      state.saveError = action.payload;
      state.confirmedCapture = null;
    },
    captureSaved(
      state: CaptureState,
      { payload: capture }: PayloadAction<SavedCapture>,
    ) {
      const savedContent = JSON.stringify(capture.draft);
      // A held draft stays held, so that a double tap cannot save it.
      state.draft = getUnsavedDraft(state.draft, capture.draft);
      state.heldDrafts = state.heldDrafts.filter(
        draft => JSON.stringify(draft) !== savedContent,
      );
      state.isSaving = false;
      state.savedCaptures.unshift(capture);
      state.savedCaptures.splice(MAX_SAVED_CAPTURE_COUNT);
      state.confirmedCapture = capture;
    },
    captureUndone(state, { payload: capture }: PayloadAction<SavedCapture>) {
      setDrafts(state, [capture.draft, state.draft, ...state.heldDrafts]);
      state.savedCaptures = state.savedCaptures.filter(
        ({ id }) => id !== capture.id,
      );
    },
    undoFailed(state: CaptureState, action: PayloadAction<SavedCapture>) {
      const isLatest = state.savedCaptures[0]?.id === action.payload.id;
      if (isLatest) state.confirmedCapture = action.payload;
    },
    confirmationDismissed(state) {
      state.confirmedCapture = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(vaultClosed, setupStarted), state => {
      state.savedCaptures = [];
      state.confirmedCapture = null;
    }),
});

export const captureReducer = captureSlice.reducer;
export const {
  draftChanged,
  draftOpened,
  draftSwitched,
  draftsRestored,
  saveStarted,
  saveFailed,
  captureSaved,
  captureUndone,
  undoFailed,
  confirmationDismissed,
} = captureSlice.actions;
