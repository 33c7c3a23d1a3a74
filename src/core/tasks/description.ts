import type { TaskField } from './findFields';
import { getUnicodeForms } from './globalFilter';
import { splitTrailingTags } from './tags';

const CLOSING_PUNCTUATION_PATTERN = /^[.,;:!?)]/;

function joinText(left: string, right: string): string {
  const text = right.trim();
  if (left === '') return text;
  if (text === '') return left;
  return CLOSING_PUNCTUATION_PATTERN.test(right)
    ? left + text
    : `${left} ${text}`;
}

function removeFieldText(body: string, fields: readonly TaskField[]): string {
  let text = '';
  let bodyIndex = 0;
  for (let index = 0, field; (field = fields[index]); index++) {
    const isAfterOneSpace =
      field.startIndex === bodyIndex + 1 && body[bodyIndex] === ' ';
    if (!isAfterOneSpace)
      text = joinText(text, body.slice(bodyIndex, field.startIndex));
    bodyIndex = field.endIndex;
  }
  return bodyIndex < body.length ? joinText(text, body.slice(bodyIndex)) : text;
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

function hasIrregularTagSpacing(text: string): boolean {
  for (
    let index = text.indexOf('#', 2);
    index !== -1;
    index = text.indexOf('#', index + 1)
  ) {
    if (text[index - 1] !== ' ' || text[index - 2] === ' ') return true;
  }
  return false;
}

/** Puts one plain space before each trailing tag, as the Tasks plugin does. */
function respaceTrailingTags(text: string): string {
  if (!hasIrregularTagSpacing(text)) return text;
  const { leadingText, trailingTags } = splitTrailingTags(text);
  return joinText(leadingText, trailingTags.join(' '));
}

/** The body without its fields, and without `globalFilter` where it is a whole word. */
export function getDescription(
  body: string,
  fields: readonly TaskField[],
  globalFilter: string | null,
): string {
  const text = removeFieldText(body, fields);
  return respaceTrailingTags(
    globalFilter
      ? getUnicodeForms(globalFilter).reduce(removeWholeWord, text)
      : text,
  );
}
