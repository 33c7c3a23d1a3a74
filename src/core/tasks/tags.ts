const TAG = String.raw`#[^\s!@#$%^&*(),.?":{}|<>]+`;
const TAG_PATTERN = new RegExp(TAG, 'y');
const NO_TAGS: readonly string[] = [];
const WHOLE_TAG_PATTERN = new RegExp(`^${TAG}$`);

/** Whether all of `word` is one tag, including its `#`. */
export function isTag(word: string): boolean {
  return WHOLE_TAG_PATTERN.test(word);
}

/** In order, with duplicates. A tag starts the text or follows whitespace. */
export function findTags(text: string): readonly string[] {
  let tags: string[] | undefined;
  for (
    let index = text.indexOf('#');
    index !== -1;
    index = text.indexOf('#', index + 1)
  ) {
    const previousCharacter = text.charAt(index - 1);
    if (previousCharacter !== ' ' && previousCharacter.trim() !== '') continue;
    TAG_PATTERN.lastIndex = index;
    if (!TAG_PATTERN.test(text)) continue;
    const tag = text.slice(index, TAG_PATTERN.lastIndex);
    // Every task keeps this array, and a push would reserve room for many tags.
    if (tags) tags.push(tag);
    else tags = [tag];
  }
  return tags ?? NO_TAGS;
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
