import { createInstance, type TFunction } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are drawn as text, never as HTML.
  interpolation: { escapeValue: false },
});

const MAX_CACHE_SIZE = 1000;
const translationCache = new Map<string, unknown>();
i18n.on('languageChanged', () => translationCache.clear());

/** Rows repeat the same few labels, and without a JIT a lookup takes 0.1 ms. */
function translateWithCache(...parameters: Parameters<TFunction>): unknown {
  const cacheKey = JSON.stringify(parameters);
  if (!translationCache.has(cacheKey)) {
    if (translationCache.size === MAX_CACHE_SIZE) translationCache.clear();
    translationCache.set(cacheKey, i18n.t(...parameters));
  }
  return translationCache.get(cacheKey);
}

/** For code outside React. Components use `useTranslation`. */
export const t = translateWithCache as TFunction;
