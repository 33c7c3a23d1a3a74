import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { readWidgetPrefs } from '../../src/widgets/widgetPrefs';
import {
  openLink,
  pressButton,
  renderAppWithVault,
} from '../../test/renderApp';
import { SETTINGS_PATH } from '../../test/screenQueries';

jest.useFakeTimers();

async function openSettings() {
  const services = await renderAppWithVault({ files: { 'Home.md': '' } });
  await openLink(services, 'checkline://settings');
  return services;
}

test('shows the days left in the free trial', async () => {
  await openSettings();

  expect(await screen.findByText('5 days left')).toBeOnTheScreen();
});

test('opens the subscription management of the store', async () => {
  const { billing } = await openSettings();

  await pressButton('Manage subscription');

  expect(billing.openSubscriptionManagement).toHaveBeenCalledTimes(1);
});

test('passes the text size to the widgets and not to the vault', async () => {
  const { appGroupStore, vaultFs, widgetReloader } = await openSettings();
  const settingsContent = vaultFs.getContent(SETTINGS_PATH);
  widgetReloader.reloadWidgets.mockClear();

  await userEvent.press(await screen.findByRole('radio', { name: 'Large' }));

  await waitFor(() => expect(widgetReloader.reloadWidgets).toHaveBeenCalled());
  expect((await readWidgetPrefs(appGroupStore)).textSize).toBe('L');
  expect(vaultFs.getContent(SETTINGS_PATH)).toBe(settingsContent);
});

test('copies the settings to the clipboard', async () => {
  const { clipboard, vaultFs } = await openSettings();

  await pressButton(/^Copy to another device/);
  await pressButton('Copy views and settings');

  await screen.findByText(/^Copied/);
  expect(await clipboard.readText()).toBe(vaultFs.getContent(SETTINGS_PATH));
});

test('pastes the settings of another device', async () => {
  const { clipboard, vaultFs } = await openSettings();
  const settings = JSON.parse(vaultFs.getContent(SETTINGS_PATH));
  await clipboard.writeText(
    JSON.stringify({ ...settings, globalFilter: '#task' }),
  );

  await pressButton(/^Copy to another device/);
  await pressButton(/^Paste views and settings/);

  await screen.findByText('Pasted 2 views and the settings.');
  expect(JSON.parse(vaultFs.getContent(SETTINGS_PATH)).globalFilter).toBe(
    '#task',
  );
});
