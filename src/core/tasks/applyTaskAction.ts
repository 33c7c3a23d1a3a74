import { isValidIsoDate } from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import { assertLineLength, assertNoteSize } from '../limits';
import {
  getIndentation,
  getQuoteDepth,
  isBlankLine,
  removeQuoteMarkers,
} from '../markdown/linePrefix';
import { splitLines } from '../markdown/lines';
import { scanBlocks } from '../markdown/scanBlocks';
import type { ChecklistItemBlock } from '../markdown/types';
import { editTaskLine, type TaskActionWarning } from './editTaskLine';
import { type NoteEdit, replaceLine } from './noteEdit';
import { formatTaskLine, parseTaskLine } from './taskLine';
import type { Task, TaskAction, TaskContext } from './types';

/** What an action needs to find a task in its note. */
export type TaskReference = Pick<Task, 'path' | 'line' | 'rawLine'>;

export type TaskActionErrorCode = 'task_changed' | 'invalid_date';

export type TaskActionResult =
  | {
      ok: true;
      content: string;
      /** Null if the task already was as the action asks. */
      edit: NoteEdit | null;
      nextOccurrenceDate: IsoDate | null;
      warning: TaskActionWarning | null;
    }
  | { ok: false; errorCode: TaskActionErrorCode };

/**
 * The unchanged task at its line index, else the only task line with its text.
 * Comparing the text is the `lineHash` check without the risk of a collision.
 */
function findChecklistItem(
  lines: readonly string[],
  task: TaskReference,
): ChecklistItemBlock | undefined {
  const items = scanBlocks(lines)
    .filter(block => block.kind === 'checklist_item')
    .filter(item => lines[item.lineIndex] === task.rawLine);
  return items.length === 1
    ? items[0]
    : items.find(item => item.lineIndex === task.line);
}

/** Whether the next line with text is indented further than `item`. */
function hasChildren(
  lines: readonly string[],
  { lineIndex, prefix }: ChecklistItemBlock,
): boolean {
  const quoteDepth = getQuoteDepth(prefix);
  const indentation = getIndentation(
    removeQuoteMarkers(prefix, quoteDepth) ?? '',
  );
  for (const quotedLine of lines.slice(lineIndex + 1)) {
    const line = removeQuoteMarkers(quotedLine, quoteDepth);
    if (line === null) return false;
    if (!isBlankLine(line)) return getIndentation(line) > indentation;
  }
  return false;
}

/** @throws LimitError if the edited note could not be parsed again. */
export function applyTaskAction(
  content: string,
  task: TaskReference,
  action: TaskAction,
  context: TaskContext,
): TaskActionResult {
  assertNoteSize(task.path, content);
  if ('date' in action && !isValidIsoDate(action.date))
    return { ok: false, errorCode: 'invalid_date' };
  const noteLines = splitLines(content);
  const item = findChecklistItem(noteLines, task);
  if (!item) return { ok: false, errorCode: 'task_changed' };

  const {
    lines,
    nextOccurrenceDate = null,
    warning = null,
  } = editTaskLine(
    parseTaskLine(task.rawLine, item),
    action,
    context,
    hasChildren(noteLines, item),
  );
  const newLines = lines.map(formatTaskLine);
  for (const newLine of newLines) assertLineLength(task.path, newLine);
  const isUnchanged = newLines.length === 1 && newLines[0] === task.rawLine;
  const result = isUnchanged
    ? { content, edit: null }
    : replaceLine(content, item.lineIndex, newLines);
  assertNoteSize(task.path, result.content);
  return { ok: true, ...result, nextOccurrenceDate, warning };
}
