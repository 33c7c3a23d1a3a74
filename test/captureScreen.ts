import { screen, userEvent } from '@testing-library/react-native';
import { renderAppWithVault } from './renderApp';
import { SETTINGS_PATH } from './screenQueries';

export const DAILY_PATH = '2027-01-12.md';

export async function openCaptureTab() {
  await userEvent.press(await screen.findByRole('button', { name: 'Capture' }));
}

/** Launches the app with `settings` in the vault and opens the Capture tab. */
export async function renderCapture({ files = {}, settings = {} } = {}) {
  const services = await renderAppWithVault({
    files: {
      ...files,
      [SETTINGS_PATH]: JSON.stringify({ version: 1, ...settings }),
    },
  });
  await openCaptureTab();
  return services;
}

export function getCaptureField() {
  return screen.getByLabelText('New task');
}

export async function enterTask(text: string) {
  await userEvent.paste(getCaptureField(), text);
}
