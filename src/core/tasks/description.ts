import { splitTrailingTags } from './tags';
import type { TaskLine } from './taskLine';

const CLOSING_PUNCTUATION_PATTERN = /^[.,;:!?)]/;
const IRREGULAR_TAG_SPACING_PATTERN = /\s #|[^\S ]#/;

function joinText(left: string, right: string): string {
  const text = right.trim();
  if (!left || !text) return left + text;
  return CLOSING_PUNCTUATION_PATTERN.test(right)
    ? left + text
    : `${left} ${text}`;
}

function removeWholeWord(text: string, word: string): string {
  let result = '';
  let keptIndex = 0;
  for (
    let index = text.indexOf(word);
    index !== -1;
    index = text.indexOf(word, index + 1)
  ) {
    const adjacentCharacters =
      text.charAt(index - 1) + text.charAt(index + word.length);
    if (adjacentCharacters.trim() !== '') continue;
    result = joinText(result, text.slice(keptIndex, index));
    keptIndex = index + word.length;
  }
  return joinText(result, text.slice(keptIndex));
}

/** The body without its fields, and without `globalFilter` where it is a whole word. */
export function getDescription(
  { body, fields }: TaskLine,
  globalFilter: string | null,
): string {
  let text = '';
  let bodyIndex = 0;
  for (const { startIndex, endIndex } of fields) {
    text = joinText(text, body.slice(bodyIndex, startIndex));
    bodyIndex = endIndex;
  }
  text = joinText(text, body.slice(bodyIndex));
  if (globalFilter) text = removeWholeWord(text, globalFilter);
  if (!IRREGULAR_TAG_SPACING_PATTERN.test(text)) return text;
  const { leadingText, trailingTags } = splitTrailingTags(text);
  return joinText(leadingText, trailingTags.join(' '));
}
