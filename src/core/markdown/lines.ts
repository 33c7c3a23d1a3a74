const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING_PATTERN = /\r\n?|\n/g;

/** A note's content, in a form that `joinNoteLines` turns back into the same bytes. */
export interface NoteLines {
  byteOrderMark: string;
  /** Without line endings. A final newline is followed by one empty line. */
  lines: string[];
  /** `lineEndings[index]` follows `lines[index]`; the last line has none. */
  lineEndings: string[];
}

export interface LineSplice {
  lineIndex: number;
  removedCount: number;
  insertedLines: readonly string[];
  /** One for each inserted line. The default is the nearest line ending. */
  insertedLineEndings?: readonly string[];
}

function getByteOrderMark(content: string): string {
  return content.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
}

/** The lines of `content`, without a byte order mark or line endings. */
export function splitLines(content: string): string[] {
  const text = content.slice(getByteOrderMark(content).length);
  // Without a JIT, splitting on a string is many times faster.
  return text.includes('\r')
    ? text.split(LINE_ENDING_PATTERN)
    : text.split('\n');
}

export function splitNoteLines(content: string): NoteLines {
  return {
    byteOrderMark: getByteOrderMark(content),
    lines: splitLines(content),
    lineEndings: content.match(LINE_ENDING_PATTERN) ?? [],
  };
}

export function joinNoteLines({
  byteOrderMark,
  lines,
  lineEndings,
}: NoteLines): string {
  return (
    byteOrderMark +
    lines.map((line, index) => line + (lineEndings[index] ?? '')).join('')
  );
}

/** The ending of the line at `lineIndex`, else the last one in the note, else LF. */
function getLineEnding({ lineEndings }: NoteLines, lineIndex: number): string {
  return lineEndings[lineIndex] ?? lineEndings.at(-1) ?? '\n';
}

/** Replaces whole lines. A note without a final newline stays without one. */
export function spliceLines(note: NoteLines, splice: LineSplice): NoteLines {
  const { lineIndex, removedCount, insertedLines } = splice;
  const endIndex = lineIndex + removedCount;
  const insertedLineEndings =
    splice.insertedLineEndings ??
    insertedLines.map(() => getLineEnding(note, lineIndex));
  const lines = note.lines
    .slice(0, lineIndex)
    .concat(insertedLines, note.lines.slice(endIndex));
  // Below the last line, the first new ending goes before the inserted lines.
  const lineEndings = note.lineEndings
    .slice(0, lineIndex)
    .concat(insertedLineEndings, note.lineEndings.slice(endIndex))
    .slice(0, Math.max(lines.length - 1, 0));
  return { byteOrderMark: note.byteOrderMark, lines, lineEndings };
}
