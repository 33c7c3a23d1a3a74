import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';
import { readSettings } from './screenQueries';

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function readStoredViews(services: TestServices) {
  return readSettings(services.vaultFs).views;
}
