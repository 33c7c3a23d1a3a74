const TAB_WIDTH = 4;

export const LIST_MARKER = String.raw`(?:[-*+]|\d{1,9}[.)])`;
export const LIST_ITEM_PATTERN = new RegExp(
  String.raw`^[\s>]*${LIST_MARKER}(?:\s|$)`,
);
const QUOTE_MARKER_PATTERN = /\s*> ?/y;

export function getQuoteDepth(line: string): number {
  return (/^[\s>]*/.exec(line)?.[0] ?? '').split('>').length - 1;
}

/** Null if `line` has fewer than `quoteDepth` markers, and so ends the quote. */
export function removeQuoteMarkers(
  line: string,
  quoteDepth: number,
): string | null {
  QUOTE_MARKER_PATTERN.lastIndex = 0;
  for (let depth = 0; depth < quoteDepth; depth++) {
    if (!QUOTE_MARKER_PATTERN.test(line)) return null;
  }
  return line.slice(QUOTE_MARKER_PATTERN.lastIndex);
}

export function getColumnCount(text: string): number {
  return text.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}

/** In columns. */
export function getIndentation(line: string): number {
  return getColumnCount(line.slice(0, line.length - line.trimStart().length));
}

export function isBlankLine(line: string): boolean {
  return line.trim() === '';
}
