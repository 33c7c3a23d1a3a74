export const LIMITS = {
  /** Bytes in a note. */
  note_size: 5_000_000,
  /** UTF-16 code units in a task line. Other lines have no limit. */
  line_length: 10_000,
  /** Directory levels below the vault's root. */
  directory_depth: 64,
} as const;

export type LimitName = keyof typeof LIMITS;

export class LimitError extends Error {
  readonly maximum: number;

  constructor(
    readonly limitName: LimitName,
    readonly path: string,
    actual: number,
  ) {
    super(
      `${limitName} of path "${path}" is ${actual}; the maximum is ${LIMITS[limitName]}`,
    );
    this.name = 'LimitError';
    this.maximum = LIMITS[limitName];
  }
}

export function assertWithinLimit(
  limitName: LimitName,
  path: string,
  actual: number,
): void {
  if (actual > LIMITS[limitName]) throw new LimitError(limitName, path, actual);
}
