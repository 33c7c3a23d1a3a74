import { InstructionError } from '../views/InstructionError';
import { MAXIMUM_REGEX_LENGTH } from './queryLimits';
import { estimateRegexCost } from './regexCost';

const REGEX_LITERAL_PATTERN = /^\/(.+)\/([a-z]*)$/;
/** Admits two wildcards with text after each, as in `/.*plan.*draft/`, but not three. */
const MAXIMUM_COST = 400;

/** Parses `/pattern/flags`, and refuses a pattern that can backtrack excessively. */
export function parseRegex(literal: string): RegExp {
  const [, pattern, flags = ''] = REGEX_LITERAL_PATTERN.exec(literal) ?? [];
  if (!pattern) throw new InstructionError('invalid_regex', literal);
  if (pattern.length > MAXIMUM_REGEX_LENGTH) {
    throw new InstructionError('unsafe_regex', literal);
  }
  let regex: RegExp;
  let cost: number;
  try {
    regex = new RegExp(pattern, flags);
    cost = estimateRegexCost(pattern, flags);
  } catch {
    throw new InstructionError('invalid_regex', literal);
  }
  if (cost > MAXIMUM_COST) throw new InstructionError('unsafe_regex', literal);
  // A leading `.*` cannot change whether a text matches, but makes the search quadratic.
  return regex.sticky
    ? regex
    : new RegExp(pattern.replace(/^\.\*\??/, ''), flags);
}
