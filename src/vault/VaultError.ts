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

export type VaultErrorCode = (typeof FILE_ERROR_CODES)[number];

export class VaultError extends Error {
  constructor(
    readonly code: VaultErrorCode,
    readonly path: string,
    options?: { cause: unknown },
  ) {
    super(`${code}: path "${path}"`, options);
    this.name = 'VaultError';
  }
}

/** Converts a thrown value. A `code` property that is a file error code is kept. */
export function toVaultError(error: unknown, path: string): VaultError {
  if (error instanceof VaultError) return error;
  const reportedCode = (error as { code?: unknown } | null)?.code;
  const code = FILE_ERROR_CODES.find(known => known === reportedCode);
  return new VaultError(code ?? 'io_error', path, { cause: error });
}
