import {
  getColumnCount,
  getIndentation,
  getQuoteDepth,
  isBlankLine,
  LIST_ITEM_PATTERN,
  LIST_MARKER,
  removeQuoteMarkers,
} from './linePrefix';
import type { CodeBlock } from './types';

const OPENING_FENCE_PATTERN = new RegExp(
  `^([\\s>]*(?:${LIST_MARKER}\\s+)?)(\`{3,}(?=[^\`]*$)|~{3,})(.*)`,
);
/** A fence that is indented this much further than the opening one is code. */
const CODE_INDENTATION = 4;

function isClosingFence(
  line: string,
  fence: string,
  fenceColumn: number,
): boolean {
  const text = line.trim();
  return (
    text.startsWith(fence) &&
    text === fence.charAt(0).repeat(text.length) &&
    getIndentation(line) < fenceColumn + CODE_INDENTATION
  );
}

/** Unindented text continues a list item unless a blank line precedes it. */
function isEndOfListItem(
  line: string,
  previousLine: string | undefined,
): boolean {
  if (isBlankLine(line) || getIndentation(line) > 0) return false;
  return LIST_ITEM_PATTERN.test(line) || previousLine?.trim() === '';
}

/**
 * Reads the fenced block that opens at `lineIndex`, if one does. Without a
 * closing fence it ends with the quote, list item or note that contains it.
 */
export function readCodeBlock(
  lines: readonly string[],
  lineIndex: number,
  isInList: boolean,
): CodeBlock | null {
  const match = OPENING_FENCE_PATTERN.exec(lines[lineIndex] ?? '');
  if (!match) return null;
  const [, prefix = '', fence = '', language = ''] = match;
  const quoteDepth = getQuoteDepth(prefix);
  const fenceColumn = getColumnCount(
    removeQuoteMarkers(prefix, quoteDepth) ?? '',
  );
  const isInListItem = isInList && fenceColumn > 0;
  const codeLines: string[] = [];
  const block: CodeBlock = {
    kind: 'code',
    lineIndex,
    endLineIndex: lines.length,
    language: language.trim(),
    codeLines,
    missingDelimiter: null,
  };

  for (let index = lineIndex + 1; index < lines.length; index++) {
    const line = removeQuoteMarkers(lines[index] ?? '', quoteDepth);
    if (line !== null && isClosingFence(line, fence, fenceColumn)) {
      return { ...block, endLineIndex: index + 1 };
    }
    if (
      line === null ||
      (isInListItem && isEndOfListItem(line, codeLines.at(-1)))
    ) {
      return { ...block, endLineIndex: index };
    }
    codeLines.push(line);
  }
  const isTopLevel = quoteDepth === 0 && !isInListItem;
  return { ...block, missingDelimiter: isTopLevel ? fence : null };
}
