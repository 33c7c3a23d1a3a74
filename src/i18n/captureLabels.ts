import { getHeadingText } from '../core/capture/insertTaskLine';
import {
  MAX_CAPTURE_LENGTH,
  type CapturePreview,
  type CaptureProblem,
} from '../core/capture/previewCapture';
import type {
  CaptureDestination,
  CaptureSettings,
  TokenKind,
} from '../core/capture/types';
import type { IsoDate } from '../core/dates/types';
import { getNoteName } from '../core/views/taskProperties';
import { formatShortDate } from './dateLabels';
import { t } from './index';
import { getPriorityLabel } from './taskLabels';

export interface CaptureChip {
  kind: TokenKind;
  label: string;
}

export function formatRepeatLabel(rule: string): string {
  return rule.charAt(0).toUpperCase() + rule.slice(1);
}

/** The fields that `parseNote` reads from the previewed line. */
export function getCaptureChips(
  { task }: Pick<CapturePreview, 'task'>,
  today: IsoDate,
): CaptureChip[] {
  if (!task) return [];
  const labels: [TokenKind, string | false | null][] = [
    ['date', task.due && formatShortDate(task.due, today)],
    ...[...new Set(task.tags)].map((tag): [TokenKind, string] => [
      'tag',
      tag.slice(1),
    ]),
    ['priority', task.priority !== 'none' && getPriorityLabel(task.priority)],
    ['repeat', task.recurrence && formatRepeatLabel(task.recurrence)],
  ];
  return labels.flatMap(([kind, label]) => (label ? { kind, label } : []));
}

export function formatDestinationDetail({
  heading,
}: CaptureDestination): string {
  const headingText = getHeadingText(heading ?? '');
  return headingText
    ? t('capture.preview.underHeading', { heading: headingText })
    : t('capture.preview.atEnd');
}

/** `null` for an empty draft, which needs no message. */
export function formatCaptureProblem(
  problem: CaptureProblem | null,
): string | null {
  if (problem === null || problem === 'empty') return null;
  return t(`capture.problems.${problem}`, { maxLength: MAX_CAPTURE_LENGTH });
}

/** One line for the Settings row: "Daily note", or the inbox note's name. */
export function summarizeDestination(settings: CaptureSettings): string {
  return settings.mode === 'daily'
    ? t('capture.destination.daily')
    : getNoteName({ path: settings.inboxPath });
}
