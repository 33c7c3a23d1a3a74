import { FIELD_EMOJI } from '../tasks/fieldSyntax';

const EMOJI_SOURCE = `(?:${FIELD_EMOJI.join('|')})\uFE0F?`;
const FIELD_EMOJI_PATTERN = new RegExp(`(?:${EMOJI_SOURCE})+`, 'g');
const BACKTICK_BEFORE_EMOJI_PATTERN = new RegExp(`\`(?=${EMOJI_SOURCE})`, 'g');
const URL_PATTERN = /(https?:\/\/(?:[^\s<>()[\]`"]|\([^\s<>()[\]`"]*\))+)/;

function percentEncode(character: string): string {
  return `%${character.charCodeAt(0).toString(16).toUpperCase()}`;
}

/** Percent-encodes what would end a Markdown link or start other syntax. */
export function escapeUrl(url: string): string {
  return url
    .replace(/%(?![\da-f]{2})|[()[\]<>`\\"]/gi, percentEncode)
    .replace(/[\s\p{Cc}]/gu, encodeURIComponent)
    .replace(FIELD_EMOJI_PATTERN, encodeURIComponent);
}

/**
 * Breaks up `%%`, `<!--` and Templater's `<%`. An unclosed comment would hide
 * the task's fields and the rest of the note.
 */
export function escapeCommentMarkers(text: string): string {
  return text.replace(/%(?=%)|<(?=%|!--)/g, '$&\\');
}

function escapeInlineSyntax(text: string): string {
  return escapeCommentMarkers(
    text
      .replace(/[\\`*_[\]#<$^~]|&(?=\w+;)/g, '\\$&')
      // `::` forms an inline field and `==` a highlight.
      .replace(/([:=])(?=\1)/g, '$1\\'),
  );
}

/** Markdown that displays as `text` between a link's brackets. */
export function escapeLinkLabel(text: string): string {
  return escapeInlineSyntax(text).replace(/[()]/g, '\\$&');
}

/** Markdown that displays as `text`, with no tag, field, comment or HTML. */
export function escapePlainText(text: string): string {
  return text
    .split(URL_PATTERN)
    .map((part, index) =>
      index % 2 === 1
        ? escapeUrl(part)
        : // A backslash cannot escape an emoji, but no field is read in inline code.
          escapeInlineSyntax(part)
            .replace(BACKTICK_BEFORE_EMOJI_PATTERN, '` ')
            .replace(FIELD_EMOJI_PATTERN, '`$&`'),
    )
    .join('');
}
