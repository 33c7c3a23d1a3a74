import { editDraftText, EMPTY_DRAFT } from '../core/capture/draft';
import { previewCapture } from '../core/capture/previewCapture';
import { createSharedDraft } from '../core/capture/sharedItem';
import type { CaptureDraft } from '../core/capture/types';
import { toIsoDate } from '../core/dates/isoDate';
import { getNoteName } from '../core/views/taskProperties';
import { t } from '../i18n';
import {
  formatCaptureProblem,
  formatDestinationDetail,
  getCaptureChips,
  type CaptureChip,
} from '../i18n/captureLabels';
import { formatErrorMessage } from '../i18n/errorMessages';
import { getPriorityTone } from '../i18n/taskLabels';
import {
  createTaskContext,
  readCachedConfig,
} from '../vault/settings/vaultConfig';
import { isTransientProblem } from '../vault/VaultError';
import { ActionRecord, deleteAction } from '../widgets/queue/ActionRecord';
import { drainQueue } from '../widgets/queue/drainQueue';
import { enqueueCapture } from '../widgets/queue/enqueueAction';
import type { WidgetEnvironment } from '../widgets/WidgetEnvironment';
import type { WidgetTone } from '../widgets/WidgetModel';
import type { CaptureInput, CapturePreviewModel, SaveResult } from './contract';

function createDraft({ sharedItem, text }: CaptureInput): CaptureDraft {
  const draft = sharedItem ? createSharedDraft(sharedItem) : EMPTY_DRAFT;
  return text === null ? draft : editDraftText(draft, text);
}

/** Resolves to `null` before a vault is set up. */
async function loadPreview(
  { appGroupStore, clock }: WidgetEnvironment,
  draft: CaptureDraft,
) {
  const config = await readCachedConfig(appGroupStore);
  if (config === null) return null;
  const today = toIsoDate(clock.getTime());
  const context = createTaskContext(config, today);
  const preview = previewCapture(draft, config.settings.capture, context);
  return { vaultId: config.vaultId, today, preview };
}

export async function getCapturePreviewModel(
  environment: WidgetEnvironment,
  input: CaptureInput,
): Promise<CapturePreviewModel> {
  const draft = createDraft(input);
  const field = { text: draft.text, linkTitle: draft.link?.title ?? null };
  const loaded = await loadPreview(environment, draft);
  if (loaded === null) {
    return {
      ...field,
      chips: [],
      line: '',
      destinationPath: '',
      destinationDetail: null,
      canSave: false,
      errorMessage: t('widgets.capture.noVault'),
    };
  }
  const { preview, today } = loaded;
  const { destination, problem, task } = preview;
  const tones: Record<CaptureChip['kind'], WidgetTone> = {
    date: 'primary',
    priority: getPriorityTone(task?.priority ?? 'none'),
    repeat: 'neutral',
    tag: 'neutral',
  };
  return {
    ...field,
    chips: getCaptureChips(preview, today).map(chip => ({
      ...chip,
      tone: tones[chip.kind],
    })),
    line: preview.line,
    destinationPath: destination?.path ?? '',
    destinationDetail: destination && formatDestinationDetail(destination),
    canSave: problem === null,
    errorMessage: formatCaptureProblem(problem),
  };
}

/** Queues the line first, so that it is saved later if the process ends now. */
export async function saveCapture(
  environment: WidgetEnvironment,
  input: CaptureInput,
): Promise<SaveResult> {
  const { appGroupStore } = environment;
  const loaded = await loadPreview(environment, createDraft(input));
  if (loaded === null) {
    return { status: 'failed', message: t('widgets.capture.noVault') };
  }
  const { vaultId, today, preview } = loaded;
  if (preview.problem !== null) {
    const message = formatCaptureProblem(preview.problem);
    return { status: 'failed', message: message ?? t('widgets.capture.empty') };
  }

  const { path } = preview.destination;
  const payload = { line: preview.line, today };
  const id = await enqueueCapture(environment, { vaultId, path, payload });
  await drainQueue(environment);
  const action = (await ActionRecord.read(appGroupStore, id))?.action;
  if (action?.state === 'applied') {
    const messageKey = action.journal?.templateProblem ?? 'message';
    const note = getNoteName(action);
    const message = t(`capture.saved.${messageKey}`, { note });
    return { status: 'saved', message };
  }
  // The form still has the text, so the user can act on the cause and save again.
  if (action?.problem && !isTransientProblem(action.problem)) {
    await deleteAction(appGroupStore, id);
    return { status: 'failed', message: formatErrorMessage(action.problem) };
  }
  return { status: 'queued', message: t('widgets.capture.queued') };
}
