import type { AppGroupStore } from '../../vault/AppGroupStore';
import { toVaultError } from '../../vault/VaultError';
import type { VaultFs } from '../../vault/VaultFs';
import NativeSystem from '../specs/NativeSystemIOS';

interface HostRequest {
  method: keyof VaultFs | keyof AppGroupStore | 'getVaultAccess';
  /** The first argument is the path or key. */
  arguments: (string | null)[];
  /** A file method fails if another vault has been chosen since. */
  vaultId?: string;
}

export async function callHost<Result>(request: HostRequest): Promise<Result> {
  try {
    const resultJson = await NativeSystem.callHost(JSON.stringify(request));
    return JSON.parse(resultJson) as Result;
  } catch (error) {
    throw toVaultError(error, request.arguments[0] ?? '');
  }
}

/** For the host methods whose result is itself a JSON string. */
export async function callJsonHost<Result>(
  request: HostRequest,
): Promise<Result> {
  return JSON.parse(await callHost<string>(request)) as Result;
}
