let cachedForms: readonly string[] = [];

/**
 * `globalFilter` with its accents composed and decomposed, since notes hold
 * both. It is cached: normalizing crosses into native code on Hermes.
 */
export function getUnicodeForms(globalFilter: string): readonly string[] {
  if (cachedForms[0] !== globalFilter) {
    cachedForms = [
      ...new Set([
        globalFilter,
        globalFilter.normalize('NFC'),
        globalFilter.normalize('NFD'),
      ]),
    ];
  }
  return cachedForms;
}

/** A case-sensitive substring test: `#task` also admits `#task/home`. */
export function containsGlobalFilter(
  text: string,
  globalFilter: string,
): boolean {
  return getUnicodeForms(globalFilter).some(form => text.includes(form));
}

export function excludeGlobalFilter(
  tags: readonly string[],
  globalFilter: string,
): string[] {
  return tags.filter(tag => !getUnicodeForms(globalFilter).includes(tag));
}
