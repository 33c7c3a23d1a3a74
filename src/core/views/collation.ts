// `Intl.Collator` calls native code for each comparison on Hermes, and its order
// depends on the platform. This module follows the Unicode root collation with
// numeric ordering: spaces, punctuation, symbols, numbers, then letters.

const PUNCTUATION_ORDER = '_-–—,;:!¡?¿.…\'‘’"“”«»()[]{}@*/\\&#%`^+<=>|~';
const CURRENCY_ORDER = '¢$£¥€';
const LETTER_EXPANSIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ς: 'σ',
};

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]|\ufe0f/g;
const EXPANDED_LETTER_PATTERN = /[ßæœøłđðħς]/g;
/** A number, or one punctuation mark or symbol. */
const NON_LETTER_PATTERN =
  /\d+|[!-/:-@[-`{-~¡-¿\u2010-\u2bff\u3001-\u3020\ud83c-\ud83e]/g;

export function isAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/** The iOS keyboard types curly quotation marks, and a desktop editor straight ones. */
export function straightenQuotes(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** Removes the differences of letter case and accents. */
export function foldText(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(
      EXPANDED_LETTER_PATTERN,
      letter => LETTER_EXPANSIONS[letter] ?? letter,
    );
}

/** The prefixes `!`, `"`, `#` and `$` lie between the space and the letters. */
function encodeNonLetter(token: string): string {
  if (token >= '0' && token < ':') {
    let startIndex = 0;
    while (token[startIndex] === '0') startIndex++;
    const digitCount = token.length - startIndex;
    return `$${String.fromCharCode(digitCount)}${token.slice(startIndex)}`;
  }
  const punctuationRank = PUNCTUATION_ORDER.indexOf(token);
  if (punctuationRank >= 0) return `!${String.fromCharCode(punctuationRank)}`;
  const currencyRank = CURRENCY_ORDER.indexOf(token);
  return currencyRank >= 0 ? `#${currencyRank}` : `"${token}`;
}

/** The code-unit order of two keys is the order of their texts, apart from case and accents. */
function createCollationKey(text: string): string {
  return foldText(text).replace(NON_LETTER_PATTERN, encodeNonLetter);
}

function compareCodeUnits(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

/** Orders texts that have one collation key: unaccented first, then lower case first. */
function compareVariants(left: string, right: string): number {
  const leftText = left.normalize('NFD');
  const rightText = right.normalize('NFD');
  return (
    compareCodeUnits(leftText.toLowerCase(), rightText.toLowerCase()) ||
    compareCodeUnits(rightText, leftText) ||
    compareCodeUnits(left, right)
  );
}

/** Collation keys by text, for a caller that sorts overlapping lists. */
export type CollationCache = Map<string, string>;

export function sortTexts(
  texts: readonly string[],
  cache: CollationCache = new Map(),
): string[] {
  return texts
    .map(text => {
      let key = cache.get(text);
      if (key === undefined) {
        key = createCollationKey(text);
        cache.set(text, key);
      }
      return { text, key };
    })
    .sort((left, right) =>
      left.key === right.key
        ? compareVariants(left.text, right.text)
        : left.key < right.key
          ? -1
          : 1,
    )
    .map(entry => entry.text);
}
