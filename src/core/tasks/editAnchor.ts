/** Counts of the lines above and below an edit that identify it. */
type ContextSize = readonly [precedingCount: number, followingCount: number];

/** Finds an edit again after other lines of its note have changed. */
export interface EditAnchor {
  precedingLines: string[];
  followingLines: string[];
  /** The context sizes with which the edit matched only once when it was made. */
  uniqueContextSizes: ContextSize[];
}

const MAXIMUM_CONTEXT_SIZE = 3;
const CONTEXT_SIZES: readonly ContextSize[] = [
  [0, 0],
  [1, 1],
  [3, 3],
  [1, 0],
  [3, 0],
  [0, 1],
  [0, 3],
];
/** Keeps the record small beside a very long line, such as an embedded image. */
const MAXIMUM_CONTEXT_LINE_LENGTH = 200;

function truncateLine(line: string): string {
  return line.slice(0, MAXIMUM_CONTEXT_LINE_LENGTH);
}

export function hasLinesAt(
  lines: readonly string[],
  lineIndex: number,
  expectedLines: readonly string[],
): boolean {
  return expectedLines.every(
    (line, offset) => lines[lineIndex + offset] === line,
  );
}

/** The indexes of `editedLines` in their context. Two are enough to show ambiguity. */
function findMatches(
  lines: readonly string[],
  editedLines: readonly string[],
  context: Omit<EditAnchor, 'uniqueContextSizes'>,
  [precedingCount, followingCount]: ContextSize,
): number[] {
  const preceding =
    precedingCount > 0 ? context.precedingLines.slice(-precedingCount) : [];
  const pattern = [
    ...preceding,
    ...editedLines.map(truncateLine),
    ...context.followingLines.slice(0, followingCount),
  ];
  const [firstLine] = pattern;
  if (firstLine === undefined) return [];
  const matchIndexes: number[] = [];
  for (
    let index = lines.indexOf(firstLine);
    index !== -1 && matchIndexes.length < 2;
    index = lines.indexOf(firstLine, index + 1)
  ) {
    if (hasLinesAt(lines, index, pattern))
      matchIndexes.push(index + preceding.length);
  }
  return matchIndexes;
}

/** `editedLines` are the lines of the edited note from `lineIndex`; they may be none. */
export function createEditAnchor(
  lines: readonly string[],
  lineIndex: number,
  editedLines: readonly string[],
): EditAnchor {
  const truncatedLines = lines.map(truncateLine);
  const endIndex = lineIndex + editedLines.length;
  const context = {
    precedingLines: truncatedLines.slice(
      Math.max(lineIndex - MAXIMUM_CONTEXT_SIZE, 0),
      lineIndex,
    ),
    followingLines: truncatedLines.slice(
      endIndex,
      endIndex + MAXIMUM_CONTEXT_SIZE,
    ),
  };
  return {
    ...context,
    uniqueContextSizes: CONTEXT_SIZES.filter(
      size =>
        findMatches(truncatedLines, editedLines, context, size).length === 1,
    ),
  };
}

/** The current index of `editedLines`, or null if they changed or are ambiguous. */
export function findEditedLines(
  lines: readonly string[],
  editedLines: readonly string[],
  anchor: EditAnchor,
): number | null {
  const truncatedLines = lines.map(truncateLine);
  for (const size of anchor.uniqueContextSizes) {
    const [lineIndex, otherIndex] = findMatches(
      truncatedLines,
      editedLines,
      anchor,
      size,
    );
    if (lineIndex === undefined) continue;
    if (otherIndex === undefined)
      return hasLinesAt(lines, lineIndex, editedLines) ? lineIndex : null;
    // Neighbours tell duplicate lines apart, but not copies of a whole passage.
    if (size.some(count => count > 0)) return null;
  }
  return null;
}
