import { Linking } from 'react-native';
import type { IncomingLinks } from '../../services/AppServices';
import { CAPTURE_URL } from '../../widgets/links';

const CAPTURE_PREFIX = `${CAPTURE_URL}?`;
const WEB_URL_PATTERN = /^https?:\/\/./i;

function parseQuery(query: string): URLSearchParams | null {
  try {
    return new URLSearchParams(query);
  } catch {
    // React Native's implementation throws on an invalid escape sequence.
    return null;
  }
}

/**
 * Android has no field for a page's address: browsers share the title, and a
 * text that ends with the address.
 */
function extractPageUrl(link: string): string {
  if (!link.startsWith(CAPTURE_PREFIX)) return link;
  const query = parseQuery(link.slice(CAPTURE_PREFIX.length));
  const title = query?.get('title')?.trim();
  const words = query?.get('text')?.trim().split(/\s+/) ?? [];
  const url = words.pop() ?? '';
  if (!title || query?.has('url') || !WEB_URL_PATTERN.test(url)) return link;

  const text = words.join(' ');
  const hasOwnText = text !== '' && text !== title;
  const pageQuery = new URLSearchParams({
    url,
    title,
    ...(hasOwnText && { text }),
  });
  return `${CAPTURE_PREFIX}${pageQuery.toString()}`;
}

export const incomingLinks: IncomingLinks = {
  async getInitialURL() {
    const link = await Linking.getInitialURL();
    return link ? extractPageUrl(link) : null;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(extractPageUrl(url)),
    );
    return () => subscription.remove();
  },
};
