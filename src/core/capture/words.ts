import { maskSpans } from '../markdown/inlineSpans';
import type { TextRange } from './types';

export interface Word extends TextRange {
  text: string;
}

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(/\S+/g), match => ({
    text: match[0],
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Also replaces control characters and unpaired surrogates, which corrupt a note. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

export function isOverlapping(first: TextRange, second: TextRange): boolean {
  return (
    first.startIndex < second.endIndex && second.startIndex < first.endIndex
  );
}

/**
 * Overwrites each of the ordered `ranges` with a character that no token, link
 * or field contains, and keeps every index.
 */
export function maskRanges(text: string, ranges: readonly TextRange[]): string {
  return maskSpans(text, ranges, '"');
}

/** Cuts out the ordered `ranges`. Punctuation after one joins the word before it. */
export function removeRanges(
  text: string,
  ranges: readonly TextRange[],
): string {
  let result = '';
  let keptIndex = 0;
  for (const { startIndex, endIndex } of ranges) {
    result = joinWords(result, text.slice(keptIndex, startIndex));
    keptIndex = endIndex;
  }
  return toSingleLine(joinWords(result, text.slice(keptIndex)));
}

/** Joins with one space, or none before punctuation that ends a clause. */
export function joinWords(left: string, right: string): string {
  const punctuation = /^[,.!?:;]+(?!\S)/.exec(right)?.[0] ?? '';
  const words = right.slice(punctuation.length).trim();
  if (left === '') return words;
  const isPunctuated = /[,.!?:;]/.test(left.slice(-1));
  // A semicolon would become part of a tag.
  const mark = isPunctuated ? '' : punctuation.replaceAll(';', ',');
  return `${left}${mark} ${words}`.trimEnd();
}
