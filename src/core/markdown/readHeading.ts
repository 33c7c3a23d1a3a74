import type { HeadingBlock } from './types';

const ATX_HEADING_PATTERN = / {0,3}#{1,6}(?!\S)/y;
const CLOSING_SEQUENCE_PATTERN = /(?:^|\s)#+$/;
const UNDERLINE_PATTERN = /^ {0,3}(?:=+|-{2,})\s*$/;

/** Reads a heading in the form `## Text`. */
export function readAtxHeading(
  line: string,
  lineIndex: number,
): HeadingBlock | null {
  ATX_HEADING_PATTERN.lastIndex = 0;
  if (!ATX_HEADING_PATTERN.test(line)) return null;
  const markerEndIndex = ATX_HEADING_PATTERN.lastIndex;
  const text = line.slice(markerEndIndex).trim();
  return {
    kind: 'heading',
    lineIndex,
    endLineIndex: lineIndex + 1,
    level: markerEndIndex - line.indexOf('#'),
    text: text.endsWith('#')
      ? text.replace(CLOSING_SEQUENCE_PATTERN, '').trimEnd()
      : text,
  };
}

/** Reads a heading whose text is the line above the underline at `lineIndex`. */
export function readSetextHeading(
  lines: readonly string[],
  lineIndex: number,
): HeadingBlock | null {
  const underline = lines[lineIndex] ?? '';
  if (!UNDERLINE_PATTERN.test(underline)) return null;
  const text = (lines[lineIndex - 1] ?? '').trim();
  // Below a table row, the line is a thematic break.
  if (text.startsWith('|')) return null;
  return {
    kind: 'heading',
    lineIndex: lineIndex - 1,
    endLineIndex: lineIndex + 1,
    level: underline.includes('=') ? 1 : 2,
    text,
  };
}
