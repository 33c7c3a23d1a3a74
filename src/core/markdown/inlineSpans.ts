/** Inline code or a link: text in which no field or emphasis is read. */
export interface InlineSpan {
  kind: 'code' | 'wiki_link' | 'markdown_link' | 'url';
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The code, the text between the brackets, or the URL. */
  text: string;
  /** The destination, if it has a scheme. */
  url: string | null;
}

// A bare URL ends at a symbol or an emoji, which may start a field.
const URL_CHARACTER = String.raw`[^\s<>[\]()"\\\x60\u2300-\u2BFF\u3000-\u303F\uD800-\uDFFF\uFF00-\uFF0F]`;
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`\\.`,
    '`+',
    String.raw`!?\[\[[^[\]]+\]\]`,
    String.raw`!?\[|\]`,
    String.raw`<[a-z]+://[^\s<>]+>`,
    String.raw`https?://(?:${URL_CHARACTER}|\(${URL_CHARACTER}*\))+`,
  ].join('|'),
  'g',
);
const DESTINATION_PATTERN =
  /\((?:<([^<>]*)>|((?:\\.|[^\s()\\]|\([^\s()]*\))*))(?:\s+"[^"]*")?\)/y;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;
const SENTENCE_PUNCTUATION = ".,;:!?'*_~";

/** For each run of backticks, the index of the next run of the same length. */
function pairBacktickRuns(text: string): Map<number, number> {
  const nextRunIndexes = new Map<number, number>();
  const lastIndexByLength = new Map<number, number>();
  for (const { 0: run, index } of text.matchAll(/`+/g)) {
    const previousIndex = lastIndexByLength.get(run.length);
    if (previousIndex !== undefined) nextRunIndexes.set(previousIndex, index);
    lastIndexByLength.set(run.length, index);
  }
  return nextRunIndexes;
}

function readCode(
  text: string,
  startIndex: number,
  runLength: number,
  closingIndex: number | undefined,
): InlineSpan | null {
  if (closingIndex === undefined) return null;
  return {
    kind: 'code',
    startIndex,
    endIndex: closingIndex + runLength,
    text: text.slice(startIndex + runLength, closingIndex),
    url: null,
  };
}

function readMarkdownLink(
  text: string,
  startIndex: number | undefined,
  labelEndIndex: number,
): InlineSpan | null {
  if (startIndex === undefined) return null;
  DESTINATION_PATTERN.lastIndex = labelEndIndex + 1;
  const match = DESTINATION_PATTERN.exec(text);
  if (!match) return null;
  const destination = (match[1] ?? match[2] ?? '').replace(/\\([()])/g, '$1');
  return {
    kind: 'markdown_link',
    startIndex,
    endIndex: DESTINATION_PATTERN.lastIndex,
    text: text.slice(text.indexOf('[', startIndex) + 1, labelEndIndex),
    url: SCHEME_PATTERN.test(destination) ? destination : null,
  };
}

function readWikiLink(token: string, startIndex: number): InlineSpan {
  return {
    kind: 'wiki_link',
    startIndex,
    endIndex: startIndex + token.length,
    text: token.slice(token.indexOf('[[') + 2, -2),
    url: null,
  };
}

function readUrl(token: string, startIndex: number): InlineSpan {
  let length = token.length;
  while (SENTENCE_PUNCTUATION.includes(token.charAt(length - 1))) length--;
  const url = token.startsWith('<')
    ? token.slice(1, -1)
    : token.slice(0, length);
  return {
    kind: 'url',
    startIndex,
    endIndex: startIndex + length,
    text: url,
    url,
  };
}

/** The spans of one line, in order and without overlap. */
export function findInlineSpans(text: string): InlineSpan[] {
  const spans: InlineSpan[] = [];
  const bracketIndexes: number[] = [];
  let nextRunIndexes: Map<number, number> | undefined;

  TOKEN_PATTERN.lastIndex = 0;
  for (let match; (match = TOKEN_PATTERN.exec(text));) {
    const { 0: token, index } = match;
    let span: InlineSpan | null = null;
    if (token.startsWith('\\')) continue;
    if (token === '[' || token === '![') {
      bracketIndexes.push(index);
    } else if (token === ']') {
      span = readMarkdownLink(text, bracketIndexes.pop(), index);
      // A link cannot contain another one.
      if (span) bracketIndexes.length = 0;
    } else if (token.startsWith('`')) {
      nextRunIndexes ??= pairBacktickRuns(text);
      span = readCode(text, index, token.length, nextRunIndexes.get(index));
    } else {
      span = token.endsWith(']]')
        ? readWikiLink(token, index)
        : readUrl(token, index);
    }
    if (!span) continue;
    while ((spans.at(-1)?.startIndex ?? -1) > span.startIndex) spans.pop();
    spans.push(span);
    TOKEN_PATTERN.lastIndex = span.endIndex;
  }
  return spans;
}

/** Overwrites the ordered `spans`, so that a pattern finds no syntax in them. Indexes stay. */
export function maskSpans(
  text: string,
  spans: readonly Pick<InlineSpan, 'startIndex' | 'endIndex'>[],
  maskCharacter = 'x',
): string {
  let maskedText = '';
  for (const { startIndex, endIndex } of spans) {
    maskedText +=
      text.slice(maskedText.length, startIndex) +
      maskCharacter.repeat(endIndex - startIndex);
  }
  return maskedText + text.slice(maskedText.length);
}

export function findFirstUrl(text: string): string | null {
  if (!text.includes(':')) return null;
  return findInlineSpans(text).find(span => span.url !== null)?.url ?? null;
}
