const NOTE_EXTENSION = /\.md$/i;

export function joinPath(directory: string, name: string): string {
  return directory === '' ? name : `${directory}/${name}`;
}

/** The root directory is `''`. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Whether `path` is `directory` or one of its descendants. */
export function isWithinDirectory(path: string, directory: string): boolean {
  return (
    directory === '' || path === directory || path.startsWith(`${directory}/`)
  );
}

export function hasNoteExtension(path: string): boolean {
  return NOTE_EXTENSION.test(path);
}

export function removeNoteExtension(path: string): string {
  return path.replace(NOTE_EXTENSION, '');
}

/** Name of the stub that iCloud leaves in place of an evicted file. */
export function getPlaceholderName(fileName: string): string {
  return `.${fileName}.icloud`;
}

/**
 * Converts a typed path to the vault-relative NFC form, without stray spaces or
 * separators. Returns `null` if the path leaves the vault.
 */
export function normalizePath(typedPath: string): string | null {
  const segments = typedPath
    .normalize('NFC')
    .split(/[/\\]/)
    .map(segment => segment.trim())
    .filter(segment => segment !== '' && segment !== '.');
  const isExternal =
    segments.includes('..') || /^\s*(~|[a-z]:)[/\\]/i.test(typedPath);
  return isExternal ? null : segments.join('/');
}
