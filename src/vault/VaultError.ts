import { LimitError } from '../core/limits';

/** Codes that `VaultFs` adapters, including native ones, reject with. */
export const FILE_ERROR_CODES = [
  'not_found',
  'already_exists',
  'conflict',
  'invalid_encoding',
  'invalid_path',
  'not_downloaded',
  'permission_denied',
  'disk_full',
  'io_error',
] as const;

export type VaultErrorCode =
  | (typeof FILE_ERROR_CODES)[number]
  | 'vault_unreachable'
  | 'no_notes_app'
  | 'pasted_text_invalid'
  | 'task_changed'
  | 'invalid_date'
  | 'undo_conflict'
  | 'undo_expired'
  | 'note_too_large'
  | 'line_too_long'
  | 'directory_too_deep'
  | 'directory_not_found'
  | 'settings_invalid'
  | 'settings_missing'
  | 'settings_too_new'
  | 'settings_path_invalid';

/** After one of these, the same operation can succeed later. */
const TRANSIENT_ERROR_CODES: VaultErrorCode[] = [
  'already_exists',
  'conflict',
  'disk_full',
  'io_error',
  'not_downloaded',
  'permission_denied',
  'vault_unreachable',
];

/** The serializable part of a `VaultError`. */
export interface VaultProblem {
  code: VaultErrorCode;
  path: string;
  /** For an invalid settings file, the key whose value is invalid. */
  key?: string;
}

export class VaultError extends Error implements VaultProblem {
  readonly key?: string;

  constructor(
    readonly code: VaultErrorCode,
    readonly path: string,
    options?: { cause?: unknown; key?: string },
  ) {
    super(`${code}: path "${path}"`, options);
    this.name = 'VaultError';
    this.key = options?.key;
  }
}

/** Converts a thrown value. A `code` property that is a file error code is kept. */
export function toVaultError(error: unknown, path: string): VaultError {
  if (error instanceof VaultError) return error;
  if (error instanceof LimitError) return new VaultError(error.code, path);
  const reportedCode = (error as { code?: unknown } | null)?.code;
  const code = FILE_ERROR_CODES.find(known => known === reportedCode);
  return new VaultError(code ?? 'io_error', path, { cause: error });
}

export function toVaultProblem(error: unknown, path: string): VaultProblem {
  const { code, path: errorPath, key } = toVaultError(error, path);
  return { code, path: errorPath, key };
}

export function hasErrorCode(error: unknown, code: VaultErrorCode): boolean {
  return error instanceof VaultError && error.code === code;
}

export function isTransientProblem({ code }: VaultProblem): boolean {
  return TRANSIENT_ERROR_CODES.includes(code);
}
