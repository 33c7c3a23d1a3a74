/** In bytes. */
export const MAX_NOTE_SIZE = 5 * 1024 * 1024;
/** In UTF-16 code units. It applies to task lines only, not to embedded data. */
export const MAX_LINE_LENGTH = 10_000;
/** Each task stores its heading, so a longer one is truncated. */
export const MAX_HEADING_LENGTH = 500;
export const MAX_DIRECTORY_DEPTH = 40;

export class LimitError extends Error {
  constructor(
    readonly code: 'note_too_large' | 'line_too_long',
    readonly path: string,
    actualLength: number,
    maxLength: number,
  ) {
    super(
      `${code}: length ${actualLength} exceeds ${maxLength} in path "${path}"`,
    );
    this.name = 'LimitError';
  }
}

/** A note has at least as many bytes as `content` has code units. */
export function assertNoteSize(path: string, content: string): void {
  if (content.length > MAX_NOTE_SIZE) {
    throw new LimitError('note_too_large', path, content.length, MAX_NOTE_SIZE);
  }
}

export function assertLineLength(path: string, line: string): void {
  if (line.length > MAX_LINE_LENGTH) {
    throw new LimitError('line_too_long', path, line.length, MAX_LINE_LENGTH);
  }
}
