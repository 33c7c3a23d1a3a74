import { MAX_LINE_LENGTH } from '../limits';
import { parseNote } from '../tasks/parseNote';
import type { Task, TaskContext } from '../tasks/types';
import { buildTaskLine } from './buildTaskLine';
import { resolveDestination } from './destination';
import { getLiteralWords } from './draft';
import { parseCapture } from './parseCapture';
import type {
  CaptureDestination,
  CaptureDraft,
  CaptureSettings,
  CaptureToken,
} from './types';

/** Characters of text and link title. Escaping at most triples them. */
export const MAX_CAPTURE_LENGTH = 2000;

export type CaptureProblem = 'empty' | 'too_long' | 'invalid_destination';

interface PreviewParts {
  /** The exact line to write; empty if the draft is too long. */
  line: string;
  /** What `parseNote` reads from `line`. */
  task: Task | null;
  tokens: CaptureToken[];
}

export type CapturePreview = PreviewParts &
  (
    | { problem: null; task: Task; destination: CaptureDestination }
    | { problem: CaptureProblem; destination: CaptureDestination | null }
  );

/** Computes what saving `draft` writes, and where. `problem` prevents saving. */
export function previewCapture(
  draft: CaptureDraft,
  settings: CaptureSettings,
  context: TaskContext,
): CapturePreview {
  const { destination } = resolveDestination(settings, context.today);
  const tooLongPreview: CapturePreview = {
    line: '',
    task: null,
    tokens: [],
    destination,
    problem: 'too_long',
  };
  const length = draft.text.trimEnd().length + (draft.link?.title.length ?? 0);
  if (length > MAX_CAPTURE_LENGTH) return tooLongPreview;

  const capture = parseCapture(
    draft.text,
    context.today,
    getLiteralWords(draft),
  );
  const line = buildTaskLine(draft, capture, context);
  if (line.length > MAX_LINE_LENGTH) return tooLongPreview;

  const [task = null] = parseNote(destination?.path ?? '', line, context);
  const parts = { line, task, tokens: capture.tokens, destination };
  if (!destination) return { ...parts, problem: 'invalid_destination' };
  if (!task || (capture.text === '' && !draft.link)) {
    return { ...parts, problem: 'empty' };
  }
  return { ...parts, task, destination, problem: null };
}
