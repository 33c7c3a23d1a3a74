import type { VaultPicker } from '../../src/services/AppServices';
import { toVaultError, VaultError } from '../../src/vault/VaultError';
import type { Vault, VaultFs } from '../../src/vault/VaultFs';
import {
  VAULT_API_PATH,
  type VaultApi,
  type VaultApiResponse,
} from '../vaultApi';
import { getScenarioValue, setScenarioValue } from './scenario';

const CHOSEN_VAULT_KEY = 'chosenVaultId';

function createMethod<Name extends keyof VaultApi>(name: Name): VaultApi[Name] {
  async function callServer(...parameters: string[]): Promise<unknown> {
    const path = parameters[0] ?? '';
    if (getScenarioValue('vaultAccess') === 'revoked') {
      throw new VaultError('permission_denied', path);
    }
    const body = await fetch(`${VAULT_API_PATH}/${name}`, {
      method: 'POST',
      body: JSON.stringify(parameters),
    })
      .then(response => response.json() as Promise<VaultApiResponse>)
      .catch((error: unknown) => Promise.reject(toVaultError(error, path)));
    if ('code' in body) throw toVaultError(body, path);
    return body.result;
  }
  return callServer as VaultApi[Name];
}

const describeVault = createMethod('describeVault');

const serverVaultFs: VaultFs = {
  listDirectory: createMethod('listDirectory'),
  readFile: createMethod('readFile'),
  replaceFile: createMethod('replaceFile'),
  createFile: createMethod('createFile'),
  createDirectory: createMethod('createDirectory'),
};

async function getServerVault(): Promise<Vault> {
  return { ...(await describeVault()), fs: serverVaultFs };
}

/** Picks the one directory that the preview server was started with. */
export const serverVaultPicker: VaultPicker = {
  async pickVault() {
    if (getScenarioValue('pickerResponse') === 'cancel') return null;
    setScenarioValue('vaultAccess', 'granted');
    const vault = await getServerVault();
    localStorage.setItem(CHOSEN_VAULT_KEY, vault.id);
    return vault;
  },
  async restoreVault() {
    const chosenVaultId = localStorage.getItem(CHOSEN_VAULT_KEY);
    if (chosenVaultId === null) return { status: 'none' };
    try {
      const vault = await getServerVault();
      return vault.id === chosenVaultId
        ? { status: 'ready', vault }
        : { status: 'none' };
    } catch {
      return { status: 'unreachable' };
    }
  },
};
