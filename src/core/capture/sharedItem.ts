import { EMPTY_DRAFT } from './draft';
import type { CaptureDraft, CaptureLink, SharedItem } from './types';
import { toSingleLine, splitWords } from './words';

const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;
/** Any scheme except those that run code when the link is opened. */
const LINKABLE_URL_PATTERN =
  /^(?!javascript:|vbscript:|data:)[a-z][a-z\d+.-]*:/i;

/** A draft whose words are all literal. */
export function createTextDraft(sharedText: string): CaptureDraft {
  const text = toSingleLine(sharedText);
  if (text === '') return EMPTY_DRAFT;
  return {
    text: `${text} `,
    link: null,
    literalWordIndexes: splitWords(text).map((_, index) => index),
  };
}

function createLinkDraft(link: CaptureLink): CaptureDraft {
  return { ...EMPTY_DRAFT, link };
}

/** For display: without the web scheme, `www.` and a final slash. */
export function shortenUrl(url: string): string {
  return toSingleLine(url).replace(/^https?:\/\/(www\.)?|\/$/gi, '');
}

function createPageDraft(url: string, title: string): CaptureDraft {
  if (!LINKABLE_URL_PATTERN.test(url))
    return createTextDraft(`${title} ${url}`);
  return createLinkDraft({
    kind: 'page',
    url,
    title: title || shortenUrl(url),
  });
}

function createMailDraft(messageId: string, subject: string): CaptureDraft {
  const bareId = messageId.replace(/^<|>$/g, '');
  if (bareId === '') return createTextDraft(subject);
  // Mail requires the angle brackets. The other characters would end the ID.
  const encodedId = bareId.replace(/[%/?#]/g, encodeURIComponent);
  return createLinkDraft({
    kind: 'mail',
    url: `message://%3C${encodedId}%3E`,
    title: subject || toSingleLine(bareId),
  });
}

export function createSharedDraft(item: SharedItem): CaptureDraft {
  switch (item.kind) {
    case 'page':
      return createPageDraft(item.url.trim(), toSingleLine(item.title ?? ''));
    case 'mail':
      return createMailDraft(item.messageId.trim(), toSingleLine(item.subject));
    case 'text':
      // Some browsers share a page as its address alone.
      return WEB_URL_PATTERN.test(item.text.trim())
        ? createPageDraft(item.text.trim(), '')
        : createTextDraft(item.text);
  }
}
