const TAG = String.raw`#[^\s!@#$%^&*(),.?":{}|<>]+`;
const TAG_PATTERN = new RegExp(String.raw`(?:^|\s)${TAG}`, 'g');
const NO_TAGS: readonly string[] = [];
const WHOLE_TAG_PATTERN = new RegExp(`^${TAG}$`);

/** Whether all of `word` is one tag, including its `#`. */
export function isTag(word: string): boolean {
  return WHOLE_TAG_PATTERN.test(word);
}

/** In order, with duplicates. A tag starts the text or follows whitespace. */
export function findTags(text: string): readonly string[] {
  const firstIndex = text.indexOf('#');
  if (firstIndex === -1) return NO_TAGS;
  const matches = text.slice(Math.max(firstIndex - 1, 0)).match(TAG_PATTERN);
  return matches?.map(match => match.trimStart()) ?? NO_TAGS;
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
