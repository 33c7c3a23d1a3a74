import type { VaultFs } from '../src/vault/VaultFs';

/** The preview posts a JSON array of arguments to this path plus a method name. */
export const VAULT_API_PATH = '/api/vault';

export interface VaultApi extends VaultFs {
  describeVault(): Promise<{ id: string; name: string }>;
}

export type VaultApiResponse = { result: unknown } | { code: string };
