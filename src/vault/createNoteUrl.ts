import { removeNoteExtension } from '../core/paths';

/** An `obsidian://` URL that opens the note, at `heading` if given. */
export function createNoteUrl(
  vaultName: string,
  path: string,
  heading: string | null,
): string {
  // Obsidian links cannot contain these characters; it matches them as spaces.
  const anchor = heading?.replace(/[\s#|^:\\[\]]+|%%/g, ' ').trim();
  const file = removeNoteExtension(path) + (anchor ? `#${anchor}` : '');
  return `obsidian://open?vault=${encodeURIComponent(vaultName)}&file=${encodeURIComponent(file)}`;
}
