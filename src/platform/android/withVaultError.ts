import { toVaultError } from '../../vault/VaultError';

/** Converts a native rejection to the `VaultError` of `path`. */
export function withVaultError<Result>(
  path: string,
  nativeCall: Promise<Result>,
): Promise<Result> {
  return nativeCall.catch((error: unknown) => {
    throw toVaultError(error, path);
  });
}
