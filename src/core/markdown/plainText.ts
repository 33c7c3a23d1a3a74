import { findInlineSpans, type InlineSpan } from './inlineSpans';

export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** Stands for a span while the text around it is rewritten. */
const SPAN_PLACEHOLDER = '\uFFFC';
const PLACEHOLDER_PATTERN = /\uFFFC(\d+)\uFFFC/;
const COMMENT_PATTERN = /\\.|%%(?:(?!%%).)*%%|<!--(?:(?!<!--|-->).)*-->/g;
const HTML_TAG_PATTERN =
  /\\.|<\/?(a|b|br|code|del|em|font|i|kbd|mark|s|small|span|strong|sub|sup|u)(?:\s[^<>]*|\/)?>/gi;
const INLINE_FIELD_PATTERN =
  /\\.|\[([^[\]():]+)::([^[\]]*)\]|\([^[\]():]+::([^()]*)\)/g;
const ESCAPE_OR_DELIMITER_PATTERN = /(\\[!-/:-@[-`{-~]|\*+|_+|~{2,}|={2,})/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** Removes backslash escapes and the emphasis delimiters that form a pair. */
function removeEmphasis(text: string): string {
  // Text has the even indexes; escapes and delimiter runs have the odd ones.
  const tokens = text.split(ESCAPE_OR_DELIMITER_PATTERN);
  const output = [...tokens];
  const openerIndexes: Record<string, number[]> = {};
  for (let index = 1; index < tokens.length; index += 2) {
    const token = tokens[index] ?? '';
    const symbol = token.charAt(0);
    if (symbol === '\\') {
      output[index] = token.slice(1);
      continue;
    }
    const before = (tokens[index - 1] || tokens[index - 2] || ' ').slice(-1);
    const after = (tokens[index + 1] || tokens[index + 2] || ' ').charAt(0);
    const canOpen =
      /\S/.test(after) &&
      !(symbol === '_' && WORD_CHARACTER_PATTERN.test(before));
    const canClose =
      /\S/.test(before) &&
      !(symbol === '_' && WORD_CHARACTER_PATTERN.test(after));
    const openers = (openerIndexes[symbol] ??= []);
    let remainder = token;
    while (canClose && remainder && openers.length > 0) {
      const openerIndex = openers.pop() ?? 0;
      const opener = output[openerIndex] ?? '';
      output[openerIndex] = opener.slice(remainder.length);
      if (opener.length > remainder.length) openers.push(openerIndex);
      remainder = remainder.slice(opener.length);
    }
    output[index] = remainder;
    if (canOpen && remainder) openers.push(index);
  }
  return output.join('');
}

/** Like `text.replace`, except that no match starts at an escaped character. */
function replaceUnescaped(
  text: string,
  pattern: RegExp,
  getReplacement: (...groups: (string | undefined)[]) => string,
): string {
  return text.replace(pattern, (match, ...groups: (string | undefined)[]) =>
    match.startsWith('\\') ? match : getReplacement(...groups),
  );
}

function removeInlineSyntax(markdown: string): string {
  let text = replaceUnescaped(markdown, COMMENT_PATTERN, () => '');
  text = replaceUnescaped(text, HTML_TAG_PATTERN, name =>
    name?.toLowerCase() === 'br' ? ' ' : '',
  );
  // As in Dataview, round brackets hide the key.
  text = replaceUnescaped(
    text,
    INLINE_FIELD_PATTERN,
    (key, value, keylessValue) =>
      keylessValue?.trim() ?? `${key?.trim()}: ${value?.trim()}`,
  );
  return removeEmphasis(text);
}

function getWikiLinkLabel(linkText: string): string {
  const [target = '', ...aliasParts] = linkText.split('|');
  return (
    aliasParts.join('|').trim() ||
    target
      .split('#')
      .map(part => part.trim())
      .filter(Boolean)
      .join(' > ')
  );
}

function getSpanLabel(span: InlineSpan): string {
  switch (span.kind) {
    case 'wiki_link':
      return getWikiLinkLabel(span.text);
    case 'markdown_link':
      return stripMarkdown(span.text) || (span.url ?? '');
    case 'code':
    case 'url':
      return span.text;
  }
}

function replaceSpans(markdown: string, spans: readonly InlineSpan[]): string {
  let text = '';
  let textIndex = 0;
  spans.forEach(({ startIndex, endIndex }, spanIndex) => {
    text +=
      markdown.slice(textIndex, startIndex) +
      SPAN_PLACEHOLDER +
      spanIndex +
      SPAN_PLACEHOLDER;
    textIndex = endIndex;
  });
  return text + markdown.slice(textIndex);
}

/** One line of Markdown as a reader sees it, split where a link starts or ends. */
export function getTextSegments(markdown: string): TextSegment[] {
  const source = markdown.replaceAll(SPAN_PLACEHOLDER, '');
  const spans = findInlineSpans(source);
  const parts = removeInlineSyntax(replaceSpans(source, spans))
    .replace(/[ \t\u00A0]+/g, ' ')
    .trim()
    .split(PLACEHOLDER_PATTERN);

  const segments: TextSegment[] = [];
  parts.forEach((part, index) => {
    const span = index % 2 === 1 ? spans[Number(part)] : undefined;
    const text = span ? getSpanLabel(span) : part;
    const isLink = span !== undefined && span.kind !== 'code';
    const previous = segments.at(-1);
    if (previous && !previous.isLink && !isLink) previous.text += text;
    else if (text) segments.push({ text, isLink });
  });
  return segments;
}

export function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map(segment => segment.text).join('');
}

/** One line of Markdown, such as a heading, as plain text. */
export function stripMarkdown(markdown: string): string {
  return joinSegments(getTextSegments(markdown));
}
