import { EMPTY_DRAFT } from '../src/core/capture/draft';
import { previewCapture } from '../src/core/capture/previewCapture';
import type { CaptureDraft } from '../src/core/capture/types';
import type { TaskContext } from '../src/core/tasks/types';
import { DEFAULT_CAPTURE_SETTINGS } from '../src/vault/settings/settingsSchema';
import { TASK_CONTEXT } from './taskContext';

export function createTypedDraft(text: string): CaptureDraft {
  return { ...EMPTY_DRAFT, text };
}

/** Previews `draft` with the default capture settings. */
export function previewDraft(
  draft: CaptureDraft,
  context: Partial<TaskContext> = {},
) {
  return previewCapture(draft, DEFAULT_CAPTURE_SETTINGS, {
    ...TASK_CONTEXT,
    ...context,
  });
}
