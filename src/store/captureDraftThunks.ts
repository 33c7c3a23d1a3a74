import type { UnknownAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { t } from '../i18n';
import { parseJsonAs } from '../vault/json';
import { draftsRestored } from './captureSlice';
import { createAppThunk, type ThunkApi } from './createAppThunk';
import { noticeShown } from './feedbackSlice';

const STORAGE_KEY = 'captureDrafts';

const draftsSchema = z.array(
  z.object({
    text: z.string(),
    link: z.nullable(
      z.object({
        kind: z.enum(['page', 'mail']),
        title: z.string(),
        url: z.string(),
      }),
    ),
    literalWordIndexes: z.array(z.int()),
  }),
);

/**
 * Dispatches `action` and stores the resulting drafts on the device. It is a
 * synchronous thunk, because a controlled field needs its value at once.
 */
export function updateDrafts(action: UnknownAction) {
  return (
    dispatch: ThunkApi['dispatch'],
    getState: ThunkApi['getState'],
    { deviceStorage }: ThunkApi['extra'],
  ): void => {
    dispatch(action);
    const { draft, heldDrafts, isRestored } = getState().capture;
    // A link can arrive first, and must not overwrite the unread drafts.
    if (!isRestored) return;
    deviceStorage
      .setItem(STORAGE_KEY, JSON.stringify([draft, ...heldDrafts]))
      .catch(() =>
        dispatch(noticeShown({ message: t('capture.draftNotKept') })),
      );
  };
}

export const restoreCaptureDraft = createAppThunk(
  'capture/restoreDraft',
  async (_: void, { dispatch, extra }) => {
    const content = await extra.deviceStorage
      .getItem(STORAGE_KEY)
      .catch(() => null);
    const drafts = parseJsonAs(draftsSchema, content) ?? [];
    dispatch(updateDrafts(draftsRestored(drafts)));
  },
);
