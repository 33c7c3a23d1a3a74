import type { CaptureDraft, TextRange } from './types';
import { isOverlapping, joinWords, splitWords, type Word } from './words';

export const EMPTY_DRAFT: CaptureDraft = {
  text: '',
  link: null,
  literalWordIndexes: [],
};

export function isDraftEmpty(draft: CaptureDraft): boolean {
  return draft.link === null && draft.text.trim() === '';
}

function countEqualPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex(
    (word, index) => word !== second[index],
  );
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/** Replaces the text. Each literal word that survives the edit stays literal. */
export function editDraftText(draft: CaptureDraft, text: string): CaptureDraft {
  if (draft.literalWordIndexes.length === 0) return { ...draft, text };
  const oldWords = splitWords(draft.text).map(word => word.text);
  const newWords = splitWords(text).map(word => word.text);
  const prefixCount = countEqualPrefix(oldWords, newWords);
  const suffixCount = countEqualPrefix(
    oldWords.slice(prefixCount).reverse(),
    newWords.slice(prefixCount).reverse(),
  );

  // The share extension reports several edits at once, so words between the
  // first and the last edit are matched by content.
  const changedIndexesByWord = new Map<string, number[]>();
  newWords
    .slice(prefixCount, newWords.length - suffixCount)
    .forEach((word, offset) => {
      const indexes = changedIndexesByWord.get(word) ?? [];
      indexes.push(prefixCount + offset);
      changedIndexesByWord.set(word, indexes);
    });

  const literalWordIndexes = draft.literalWordIndexes.flatMap(index => {
    if (index < prefixCount) return index;
    if (index >= oldWords.length - suffixCount) {
      return index + newWords.length - oldWords.length;
    }
    return changedIndexesByWord.get(oldWords[index] ?? '')?.shift() ?? [];
  });
  return { ...draft, text, literalWordIndexes };
}

export function markLiteral(
  draft: CaptureDraft,
  range: TextRange,
): CaptureDraft {
  const markedIndexes = splitWords(draft.text).flatMap((word, index) =>
    isOverlapping(word, range) ? index : [],
  );
  return {
    ...draft,
    literalWordIndexes: [...draft.literalWordIndexes, ...markedIndexes],
  };
}

export function getLiteralWords(draft: CaptureDraft): Word[] {
  const indexes = new Set(draft.literalWordIndexes);
  return splitWords(draft.text).filter((_, index) => indexes.has(index));
}

/**
 * Puts `words` in place of `range`, or at the end if it is undefined. A space
 * follows the last word, so that typing continues with a new one.
 */
export function replaceWords(
  draft: CaptureDraft,
  range: TextRange | undefined,
  words: string,
): CaptureDraft {
  const { text } = draft;
  const before = text.slice(0, range?.startIndex).trimEnd();
  const after = text.slice(range?.endIndex ?? text.length);
  return editDraftText(
    draft,
    (joinWords(joinWords(before, words), after) + ' ').trimStart(),
  );
}
