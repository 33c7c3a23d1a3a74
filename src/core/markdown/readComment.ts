import { findInlineSpans, maskSpans } from './inlineSpans';
import { getQuoteDepth, isBlankLine, removeQuoteMarkers } from './linePrefix';
import type { CommentBlock } from './types';

const OPENING_DELIMITER_PATTERN = /%%|<!--/g;

interface OpenComment {
  closingDelimiter: string;
  startsLine: boolean;
}

export function hasCommentDelimiter(text: string): boolean {
  return text.includes('%%') || text.includes('<!--');
}

/** The comment that `line` opens and does not close. */
function findOpenComment(line: string): OpenComment | null {
  const text = maskSpans(line, findInlineSpans(line));
  OPENING_DELIMITER_PATTERN.lastIndex = 0;
  for (let match; (match = OPENING_DELIMITER_PATTERN.exec(text));) {
    const closingDelimiter = match[0] === '%%' ? '%%' : '-->';
    const closingIndex = line.indexOf(closingDelimiter, match.index + 2);
    if (closingIndex === -1) {
      const precedingText = text.slice(0, match.index);
      const startsLine = /^[\s>]*$/.test(precedingText);
      // "100%%" is text.
      return startsLine || /\s$/.test(precedingText)
        ? { closingDelimiter, startsLine }
        : null;
    }
    OPENING_DELIMITER_PATTERN.lastIndex =
      closingIndex + closingDelimiter.length;
  }
  return null;
}

/**
 * Reads the comment that opens at `lineIndex` and continues below it. One that
 * opens after other text must close in the same paragraph, and covers only the
 * lines below, so that a stray delimiter hides nothing.
 */
export function readComment(
  lines: readonly string[],
  lineIndex: number,
): CommentBlock | null {
  const openingLine = lines[lineIndex] ?? '';
  const openComment = findOpenComment(openingLine);
  if (!openComment) return null;
  const { closingDelimiter, startsLine } = openComment;
  const quoteDepth = getQuoteDepth(openingLine);
  const block: CommentBlock = {
    kind: 'comment',
    lineIndex: startsLine ? lineIndex : lineIndex + 1,
    endLineIndex: lines.length,
    missingDelimiter: null,
  };

  for (let index = lineIndex + 1; index < lines.length; index++) {
    const line = removeQuoteMarkers(lines[index] ?? '', quoteDepth);
    if (line === null)
      return startsLine ? { ...block, endLineIndex: index } : null;
    if (line.includes(closingDelimiter))
      return { ...block, endLineIndex: index + 1 };
    // Stopping at the next delimiter keeps the scan of a note linear.
    if (!startsLine && (isBlankLine(line) || hasCommentDelimiter(line)))
      return null;
  }
  if (!startsLine) return null;
  return {
    ...block,
    missingDelimiter: quoteDepth === 0 ? closingDelimiter : null,
  };
}
