import getEditDistance from 'leven';

const DATE_WORDS =
  'before after today tomorrow yesterday last this next days weeks week months month quarter year ago ' +
  'monday tuesday wednesday thursday friday saturday sunday';
const INSTRUCTION_WORDS =
  'not done due scheduled starts start created cancelled happens date invalid priority recurring ' +
  'recurrence description heading path root folder filename status.type status.name tags tag includes ' +
  'include does regex matches match blocked blocking depends exclude sub-items sort group groups ' +
  'reverse limit hide show short full mode explain ignore global query has';

/** Phrases that users expect but the language lacks. */
const REPLACEMENTS: readonly [RegExp, string][] = [
  [/^overdue$/i, 'due before today'],
  [/^start (?:on|in|before|after)\b/i, 'starts'],
  [/^\S+ (?:contains|is) /i, 'includes'],
  [/^\S+ (?:excludes|does not contain) /i, 'does not include'],
  [/^(?:order|sorted) by /i, 'sort by'],
];

/** Returns the candidate that differs least from `text`, if it is a likely misspelling. */
export function suggestCandidate(
  text: string,
  candidates: readonly string[],
): string | null {
  let suggestion: string | null = null;
  let maximumDistance = text.length <= 3 ? 1 : 2;
  for (const candidate of candidates) {
    if (Math.abs(candidate.length - text.length) > maximumDistance) continue;
    const distance = getEditDistance(
      text.toLowerCase(),
      candidate.toLowerCase(),
    );
    if (distance <= maximumDistance) {
      suggestion = candidate;
      maximumDistance = distance - 1;
    }
  }
  return suggestion;
}

/** Corrects the first misspelled word among the first words of `text`. */
function suggestWord(text: string, vocabulary: string): string | null {
  const knownWords = vocabulary.split(' ');
  const suggestions = text
    .toLowerCase()
    .split(/\s+/, 4)
    .filter(word => word.length > 2 && !knownWords.includes(word))
    .map(word => suggestCandidate(word, knownWords));
  return suggestions.find(suggestion => suggestion !== null) ?? null;
}

export function suggestDateWord(text: string): string | null {
  return suggestWord(text, DATE_WORDS);
}

export function suggestInstruction(text: string): string | null {
  return (
    REPLACEMENTS.find(([pattern]) => pattern.test(text))?.[1] ??
    suggestWord(text, INSTRUCTION_WORDS)
  );
}
