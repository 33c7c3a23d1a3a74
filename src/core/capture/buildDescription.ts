import { findInlineSpans } from '../markdown/inlineSpans';
import { getLiteralWords } from './draft';
import {
  escapeCommentMarkers,
  escapeLinkLabel,
  escapePlainText,
  escapeUrl,
} from './escapeMarkdown';
import { isNumericTag } from './findTokens';
import type {
  CaptureDraft,
  CaptureLink,
  CaptureToken,
  TextRange,
} from './types';
import { toSingleLine, joinWords, maskRanges } from './words';

/** A range of the draft's text that is not plain typed text. */
type SpecialRange = TextRange & { role: 'literal' | 'span' | 'field' };

function formatLink({ title, url }: CaptureLink): string {
  return `[${escapeLinkLabel(title)}](${escapeUrl(url)})`;
}

/**
 * Typed text is Markdown. Only what would be misread is escaped: a comment, an
 * unpaired backtick, and "#123", which the Tasks plugin takes for a tag.
 */
function escapeTypedText(text: string): string {
  return escapeCommentMarkers(text)
    .replace(/\\.|`/g, match => (match === '`' ? '\\`' : match))
    .replace(/\S+/g, word => (isNumericTag(word) ? `\\${word}` : word));
}

function findSpecialRanges(
  draft: CaptureDraft,
  tokens: readonly CaptureToken[],
): SpecialRange[] {
  const literalWords = getLiteralWords(draft);
  const assignRole = (
    ranges: readonly TextRange[],
    role: SpecialRange['role'],
  ) =>
    ranges.map(({ startIndex, endIndex }) => ({ startIndex, endIndex, role }));
  return [
    ...assignRole(
      findInlineSpans(maskRanges(draft.text, literalWords)),
      'span',
    ),
    ...assignRole(literalWords, 'literal'),
    ...assignRole(
      tokens.filter(token => token.kind !== 'tag'),
      'field',
    ),
  ].sort((first, second) => first.startIndex - second.startIndex);
}

/** The draft's link and words as Markdown. Tags stay where they were typed. */
export function buildDescription(
  draft: CaptureDraft,
  tokens: readonly CaptureToken[],
): string {
  const { text, link } = draft;
  /** The Markdown before, between and after the words that became fields. */
  const parts: string[] = [];
  let part = '';
  let textIndex = 0;
  for (const { startIndex, endIndex, role } of findSpecialRanges(
    draft,
    tokens,
  )) {
    // The user has typed a link or inline code around this literal word.
    if (startIndex < textIndex) continue;
    part += escapeTypedText(text.slice(textIndex, startIndex));
    const rangeText = text.slice(startIndex, endIndex);
    if (role === 'field') {
      parts.push(part);
      part = '';
    } else {
      part += role === 'literal' ? escapePlainText(rangeText) : rangeText;
    }
    textIndex = endIndex;
  }
  parts.push(part + escapeTypedText(text.slice(textIndex)));
  const words = parts.reduce(joinWords, '');
  return toSingleLine(link ? `${formatLink(link)} ${words}` : words);
}
