import type { IsoDate } from '../dates/types';
import { normalizeRecurrence } from '../recurrence/normalizeRecurrence';
import {
  findRecurrenceText,
  parseRecurrence,
} from '../recurrence/parseRecurrence';
import { DAY_OF_YEAR, readDatePhrase, WORD_END } from './datePhrases';

export interface RepeatPhrase {
  /** In the Tasks plugin's wording. */
  rule: string;
  length: number;
}

const MAX_PHRASE_LENGTH = 120;
const WORD_END_PATTERN = new RegExp(`^${WORD_END}`);
const YEARLY_PATTERN = new RegExp(String.raw`^every\s+${DAY_OF_YEAR}`, 'i');
const SEPARATOR_PATTERN = /(\s+(?:starting|from))?\s+/gi;

/** Reads the rule that starts at `startIndex` of `text`, if one does. */
export function readRepeatPhrase(
  text: string,
  startIndex: number,
  today: IsoDate,
): RepeatPhrase | null {
  const phrase = text.slice(startIndex, startIndex + MAX_PHRASE_LENGTH);
  // In "every 15 jan", the words after "every" are then read as the date.
  if (YEARLY_PATTERN.test(phrase)) {
    return { rule: 'every year', length: 'every'.length };
  }
  const ruleText = findRecurrenceText(phrase);
  if (ruleText !== null) {
    return WORD_END_PATTERN.test(phrase.slice(ruleText.length))
      ? { rule: normalizeRecurrence(ruleText), length: ruleText.length }
      : null;
  }

  // A note's rule cannot be followed by a date, but here that is the first date.
  for (const match of phrase.matchAll(SEPARATOR_PATTERN)) {
    const { 0: separator, 1: keyword = '', index } = match;
    const leadingText = phrase.slice(0, index);
    if (
      parseRecurrence(leadingText) &&
      readDatePhrase(text, startIndex + index + separator.length, today)
    ) {
      return {
        rule: normalizeRecurrence(leadingText),
        length: index + keyword.length,
      };
    }
  }
  return null;
}
