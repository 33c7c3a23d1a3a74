import { screen, userEvent } from '@testing-library/react-native';
import { SETTINGS_PATH } from '../src/vault/settings/settingsSchema';
import type { MemoryVaultFs } from './MemoryVaultFs';

export { SETTINGS_PATH };

/** Returns the first match, since a task can appear in several views. */
export async function findCheckbox(name: string) {
  return (await screen.findAllByRole('checkbox', { name }))[0]!;
}

export function queryCheckbox(name: string) {
  return screen.queryAllByRole('checkbox', { name })[0] ?? null;
}

export async function pressCheckbox(name: string) {
  await userEvent.press(await findCheckbox(name));
}

export function readSettings(vaultFs: MemoryVaultFs) {
  return JSON.parse(vaultFs.getContent(SETTINGS_PATH)!);
}
