const TAG = String.raw`#[^\s!@#$%^&*(),.?":{}|<>]+`;
const TAG_PATTERN = new RegExp(TAG, 'g');
const WHOLE_TAG_PATTERN = new RegExp(`^${TAG}$`);

/** Whether all of `word` is one tag, including its `#`. */
export function isTag(word: string): boolean {
  return WHOLE_TAG_PATTERN.test(word);
}

/** In order, with duplicates. A tag starts the text or follows whitespace. */
export function findTags(text: string): string[] {
  const tags: string[] = [];
  TAG_PATTERN.lastIndex = text.indexOf('#');
  if (TAG_PATTERN.lastIndex === -1) return tags;
  for (let match; (match = TAG_PATTERN.exec(text));) {
    if (text.charAt(match.index - 1).trim() === '') tags.push(match[0]);
  }
  return tags;
}

/** Splits trimmed `text` into the tags at its end and the text before them. */
export function splitTrailingTags(text: string): {
  leadingText: string;
  trailingTags: string[];
} {
  const wordsAndSpaces = text.split(/(\s+)/);
  const trailingTags: string[] = [];
  while (isTag(wordsAndSpaces.at(-1) ?? '')) {
    trailingTags.push(wordsAndSpaces.pop() ?? '');
    wordsAndSpaces.pop();
  }
  return {
    leadingText: wordsAndSpaces.join(''),
    trailingTags: trailingTags.reverse(),
  };
}
