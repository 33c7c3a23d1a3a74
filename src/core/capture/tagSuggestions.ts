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

  const typedName = word.text.slice(1).normalize('NFC').toLowerCase();
  const prefixMatches: string[] = [];
  const otherMatches: string[] = [];
  for (const tag of vaultTags) {
    const matchIndex = tag.normalize('NFC').toLowerCase().indexOf(typedName, 1);
    if (matchIndex === -1 || tag === word.text) continue;
    (matchIndex === 1 ? prefixMatches : otherMatches).push(tag);
  }
  const tags = [...prefixMatches, ...otherMatches].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  return tags.length > 0 ? { word, tags } : null;
}
