import { isValidIsoDate } from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import { findInlineSpans } from '../markdown/inlineSpans';
import { parseRecurrence } from '../recurrence/parseRecurrence';
import { findFields, type TaskField } from '../tasks/findFields';
import { findTags } from '../tasks/tags';
import type { Priority } from '../tasks/types';
import { readDatePhrase, WORD_END } from './datePhrases';
import { readRepeatPhrase } from './repeatPhrases';
import type { CaptureToken, TextRange } from './types';
import { toSingleLine, maskRanges, splitWords, type Word } from './words';

const PRIORITY_PATTERN = new RegExp(
  `^!(highest|high|medium|lowest|low)${WORD_END}`,
  'i',
);
/** After one of these, a weekday names something else: "the sun", "last Friday". */
const DETERMINER_PATTERN = /^(?:a|the|my|our|your|last|every|other)$/i;

type Candidate = CaptureToken & { isAmbiguous?: boolean };

/** Obsidian requires a character other than a digit, so "#123" is no tag. */
export function isNumericTag(tag: string): boolean {
  return /^#\d+(?![\p{L}\p{N}_/-])/u.test(tag);
}

/** A field typed in its written form, such as `📅 2027-01-15`. */
function toFieldToken(field: TaskField): CaptureToken | [] {
  const { name, value, startIndex, endIndex } = field;
  const range = { startIndex, endIndex };
  if (name === 'due' && isValidIsoDate(value)) {
    return { ...range, kind: 'date', value };
  }
  if (name === 'priority') {
    return {
      ...range,
      kind: 'priority',
      value: value.toLowerCase() as Priority,
    };
  }
  if (name === 'recurrence' && parseRecurrence(value)) {
    return { ...range, kind: 'repeat', value: toSingleLine(value) };
  }
  return [];
}

function readCandidate(
  text: string,
  word: Word,
  previousWord: Word | undefined,
  today: IsoDate,
): Candidate | null {
  const { startIndex } = word;
  const createRange = (length: number) => ({
    startIndex,
    endIndex: startIndex + length,
  });

  if (word.text.startsWith('#')) {
    const [tag] = findTags(word.text);
    return tag && !isNumericTag(tag)
      ? { ...createRange(tag.length), kind: 'tag', value: tag }
      : null;
  }
  const priority = PRIORITY_PATTERN.exec(word.text)?.[1]?.toLowerCase();
  if (priority) {
    const value = priority as Priority;
    return { ...createRange(value.length + 1), kind: 'priority', value };
  }
  if (word.text.toLowerCase() === 'every') {
    const phrase = readRepeatPhrase(text, startIndex, today);
    return (
      phrase && {
        ...createRange(phrase.length),
        kind: 'repeat',
        value: phrase.rule,
      }
    );
  }
  const phrase = readDatePhrase(text, startIndex, today);
  if (!phrase) return null;
  const isWeekdayAlone =
    phrase.length <= word.text.length && /^(?!to)[a-z]/i.test(word.text);
  if (isWeekdayAlone && DETERMINER_PATTERN.test(previousWord?.text ?? '')) {
    return null;
  }
  const { date: value, length, isAmbiguous } = phrase;
  return { ...createRange(length), kind: 'date', value, isAmbiguous };
}

function findWordTokens(text: string, today: IsoDate): CaptureToken[] {
  const words = splitWords(text);
  const candidates: Candidate[] = [];
  /** The start of the last word that is neither a tag, a priority nor a repeat. */
  let lastTextIndex = 0;
  words.forEach((word, index) => {
    if (word.startIndex < (candidates.at(-1)?.endIndex ?? 0)) return;
    const candidate = readCandidate(text, word, words[index - 1], today);
    if (candidate) candidates.push(candidate);
    if (!candidate || candidate.kind === 'date')
      lastTextIndex = word.startIndex;
  });
  return candidates.flatMap(({ isAmbiguous, ...token }) =>
    isAmbiguous && token.startIndex < lastTextIndex ? [] : token,
  );
}

/**
 * Every tag of `text` and at most one date, priority and repeat, in order.
 * Nothing is recognized in a link, in inline code or in `literalRanges`.
 */
export function findTokens(
  text: string,
  today: IsoDate,
  literalRanges: readonly TextRange[] = [],
): CaptureToken[] {
  const typedText = maskRanges(text, literalRanges);
  const spans = findInlineSpans(typedText);
  const fields = findFields(typedText, spans);
  const plainText = maskRanges(maskRanges(typedText, spans), fields);

  // The last phrase of a kind counts. A written field outranks it, since it
  // would be read from the line in any case.
  const tokensByKey = new Map<string, CaptureToken>();
  for (const token of [
    ...findWordTokens(plainText, today),
    ...fields.flatMap(toFieldToken),
  ]) {
    tokensByKey.set(
      token.kind === 'tag' ? `${token.startIndex}` : token.kind,
      token,
    );
  }
  return [...tokensByKey.values()].sort(
    (first, second) => first.startIndex - second.startIndex,
  );
}
