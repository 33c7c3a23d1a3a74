import { splitWords, type Word } from './words';

const MAX_SUGGESTION_COUNT = 8;

export interface TagSuggestions {
  /** The word that a chosen tag replaces. */
  word: Word;
  tags: string[];
}

/** The tags that complete the `#word` at `caretIndex`, those that start with it first. */
export function findTagSuggestions(
  text: string,
  caretIndex: number,
  vaultTags: readonly string[],
): TagSuggestions | null {
  const word = splitWords(text).find(
    ({ startIndex, endIndex }) =>
      startIndex < caretIndex && caretIndex <= endIndex,
  );
  if (!word?.text.startsWith('#')) return null;

  // Normalizing each tag instead would cross into native code on Hermes.
  const typedName = word.text.slice(1).toLowerCase();
  const typedForms = [typedName.normalize('NFC'), typedName.normalize('NFD')];
  const prefixMatches: string[] = [];
  const otherMatches: string[] = [];
  for (const tag of vaultTags) {
    if (tag === word.text) continue;
    const name = tag.slice(1).toLowerCase();
    if (typedForms.some(form => name.startsWith(form))) prefixMatches.push(tag);
    else if (typedForms.some(form => name.includes(form)))
      otherMatches.push(tag);
  }
  const tags = [...prefixMatches, ...otherMatches].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  return tags.length > 0 ? { word, tags } : null;
}
