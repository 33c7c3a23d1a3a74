import { hashText } from '../hash';
import {
  joinNoteLines,
  type NoteLines,
  spliceLines,
  splitNoteLines,
} from '../markdown/lines';
import {
  createEditAnchor,
  type EditAnchor,
  findEditedLines,
  hasLinesAt,
} from './editAnchor';

/** One replaced range of lines. It is JSON-serializable. */
export interface NoteEdit {
  lineIndex: number;
  /** Without line endings, like `insertedLines`. */
  removedLines: string[];
  insertedLines: string[];
  /** One for each removed line, except for a replaced last line, which has none. */
  removedLineEndings: string[];
  beforeContentHash: string;
  afterContentHash: string;
  anchor: EditAnchor;
}

export type RevertResult =
  { ok: true; content: string } | { ok: false; errorCode: 'task_changed' };

interface ChangedRange {
  lineIndex: number;
  /** The count of unchanged lines below the range. */
  followingCount: number;
}

function describeEdit(
  beforeContent: string,
  afterContent: string,
  before: NoteLines,
  after: NoteLines,
  { lineIndex, followingCount }: ChangedRange,
): NoteEdit {
  const beforeEndIndex = before.lines.length - followingCount;
  const insertedLines = after.lines.slice(
    lineIndex,
    after.lines.length - followingCount,
  );
  return {
    lineIndex,
    removedLines: before.lines.slice(lineIndex, beforeEndIndex),
    insertedLines,
    // Removing the last lines of a note also removes the ending above them.
    removedLineEndings: before.lineEndings.slice(
      Math.min(lineIndex, after.lineEndings.length),
      beforeEndIndex,
    ),
    beforeContentHash: hashText(beforeContent),
    afterContentHash: hashText(afterContent),
    anchor: createEditAnchor(after.lines, lineIndex, insertedLines),
  };
}

function findChangedRange(before: NoteLines, after: NoteLines): ChangedRange {
  const commonCount = Math.min(before.lines.length, after.lines.length);
  function isSameLine(beforeIndex: number, afterIndex: number): boolean {
    const beforeEnding = before.lineEndings[beforeIndex];
    const afterEnding = after.lineEndings[afterIndex];
    return (
      before.lines[beforeIndex] === after.lines[afterIndex] &&
      (beforeEnding === afterEnding || !beforeEnding || !afterEnding)
    );
  }
  let lineIndex = 0;
  while (lineIndex < commonCount && isSameLine(lineIndex, lineIndex))
    lineIndex++;
  let followingCount = 0;
  while (
    lineIndex + followingCount < commonCount &&
    isSameLine(
      before.lines.length - followingCount - 1,
      after.lines.length - followingCount - 1,
    )
  )
    followingCount++;
  return { lineIndex, followingCount };
}

/** Describes the smallest range of lines that holds every difference. */
export function createNoteEdit(
  beforeContent: string,
  afterContent: string,
): NoteEdit {
  const before = splitNoteLines(beforeContent);
  const after = splitNoteLines(afterContent);
  return describeEdit(
    beforeContent,
    afterContent,
    before,
    after,
    findChangedRange(before, after),
  );
}

/** Unlike in `createNoteEdit`, all of `newLines` belong to the edit, even one that equals the old line. */
export function replaceLine(
  content: string,
  lineIndex: number,
  newLines: readonly string[],
): { content: string; edit: NoteEdit } {
  const before = splitNoteLines(content);
  const newContent = joinNoteLines(
    spliceLines(before, {
      lineIndex,
      removedCount: 1,
      insertedLines: newLines,
    }),
  );
  const after = splitNoteLines(newContent);
  const followingCount = before.lines.length - lineIndex - 1;
  return {
    content: newContent,
    edit: describeEdit(content, newContent, before, after, {
      lineIndex,
      followingCount,
    }),
  };
}

/** The index at which to revert `edit` in a note that has changed since. */
function findRevertIndex({ lines }: NoteLines, edit: NoteEdit): number | null {
  const { insertedLines, removedLines } = edit;
  const lineIndex = findEditedLines(lines, insertedLines, edit.anchor);
  if (lineIndex === null || insertedLines.length > 0) return lineIndex;
  const isAlreadyRestored =
    hasLinesAt(lines, lineIndex, removedLines) ||
    hasLinesAt(lines, lineIndex - removedLines.length, removedLines);
  return isAlreadyRestored ? null : lineIndex;
}

/**
 * Undoes `edit` and keeps any other change made since. It is refused if the
 * edited lines changed, or cannot be told from others like them.
 */
export function revertNoteEdit(content: string, edit: NoteEdit): RevertResult {
  const note = splitNoteLines(content);
  const isUnchanged =
    hashText(content) === edit.afterContentHash &&
    hasLinesAt(note.lines, edit.lineIndex, edit.insertedLines);
  const lineIndex = isUnchanged ? edit.lineIndex : findRevertIndex(note, edit);
  if (lineIndex === null) return { ok: false, errorCode: 'task_changed' };
  const reverted = spliceLines(note, {
    lineIndex,
    removedCount: edit.insertedLines.length,
    insertedLines: edit.removedLines,
    // An editor may have converted the note's line endings since.
    insertedLineEndings: isUnchanged ? edit.removedLineEndings : undefined,
  });
  return { ok: true, content: joinNoteLines(reverted) };
}
