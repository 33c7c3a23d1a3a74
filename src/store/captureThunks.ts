import { nanoid } from '@reduxjs/toolkit';
import { getHeadingText } from '../core/capture/insertTaskLine';
import { writeCapture } from '../vault/capture/writeCapture';
import { undoNoteEdit } from '../vault/editNote';
import { isTransientProblem, toVaultProblem } from '../vault/VaultError';
import { updateDrafts } from './captureDraftThunks';
import {
  selectCapturePreview,
  selectConfirmedCapture,
  selectDraft,
  selectIsSavingCapture,
} from './captureSelectors';
import {
  captureSaved,
  captureUndone,
  confirmationDismissed,
  saveFailed,
  saveStarted,
  undoFailed,
} from './captureSlice';
import {
  createAppThunk,
  createNotifyingThunk,
  serializeError,
} from './createAppThunk';
import { requireEnvironment, requireSession } from './session';
import { syncNote } from './syncThunks';

/**
 * Writes the previewed line, after creating `missingDirectory` if it is given.
 * A failure is stored as `saveError`, and the draft stays.
 */
export const saveCapture = createAppThunk(
  'capture/save',
  async ({ missingDirectory }: { missingDirectory?: string }, api) => {
    const { dispatch, getState, extra } = api;
    const draft = selectDraft(getState());
    const preview = selectCapturePreview(getState());
    if (preview.problem !== null || selectIsSavingCapture(getState())) return;

    const { line, destination, task } = preview;
    dispatch(saveStarted());
    try {
      const { environment, config } = requireSession(getState(), extra);
      const { vault, clock } = environment;
      if (missingDirectory) await vault.fs.createDirectory(missingDirectory);
      const { path, edit, templateProblem } = await writeCapture(vault, {
        line,
        destination,
        dailyTemplatePath: config.dailyTemplatePath,
        time: clock.getTime(),
      });
      dispatch(
        updateDrafts(
          captureSaved({
            id: nanoid(),
            draft,
            path,
            edit,
            templateProblem,
            heading: getHeadingText(destination.heading ?? '') || null,
            taskText: task.text,
          }),
        ),
      );
      await dispatch(syncNote(path));
    } catch (error) {
      dispatch(saveFailed(serializeError(error)));
    }
  },
);

/** Removes the last saved task from its note and returns its words to the field. */
export const undoCapture = createNotifyingThunk(
  'capture/undo',
  async (_: void, { dispatch, getState, extra }) => {
    const capture = selectConfirmedCapture(getState());
    if (capture === null) return;
    dispatch(confirmationDismissed());
    try {
      await undoNoteEdit(requireEnvironment(extra).vault, capture);
      dispatch(updateDrafts(captureUndone(capture)));
    } catch (error) {
      if (isTransientProblem(toVaultProblem(error, capture.path))) {
        dispatch(undoFailed(capture));
      }
      throw error;
    } finally {
      await dispatch(syncNote(capture.path));
    }
  },
);
