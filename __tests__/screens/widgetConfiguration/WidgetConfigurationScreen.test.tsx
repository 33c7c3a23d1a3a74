import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NO_ENTITLEMENT } from '../../../src/billing/entitlement';
import { createWidgetConfigurator } from '../../../src/platform/android/createWidgetConfigurator';
import { getViewIdsKey } from '../../../src/platform/android/widgetRequest';
import { WidgetConfigurationScreen } from '../../../src/screens/widgetConfiguration/WidgetConfigurationScreen';
import { VaultError } from '../../../src/vault/VaultError';
import {
  createAndroidLauncher,
  MEDIUM_WIDGET,
} from '../../../test/createAndroidLauncher';

jest.useFakeTimers();

const FILES = { 'Home.md': '- [ ] Pay rent 📅 2027-01-12\n' };

async function renderScreen(launcher, widget = MEDIUM_WIDGET) {
  const setResult = jest.fn();
  const { environment, controller } = launcher;
  const configurator = createWidgetConfigurator({
    environment,
    widget,
    reloadWidgets: controller.reloadWidgets,
    setResult,
  });
  await render(<WidgetConfigurationScreen configurator={configurator} />);
  return setResult;
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

test('Save draws the chosen view and adds the widget', async () => {
  const launcher = await createAndroidLauncher(FILES);
  const setResult = await renderScreen(launcher);

  await pressControl('radio', /^This week/);
  await pressControl('button', 'Save');

  await waitFor(() => expect(setResult).toHaveBeenCalledWith('ok'));
  expect(launcher.getTexts()[0]).toBe('This week');
});

test('the saved view is selected when the widget is reconfigured', async () => {
  const launcher = await createAndroidLauncher(FILES);
  await launcher.appGroupStore.writeEntry(getViewIdsKey(1), '["week"]');

  await renderScreen(launcher);

  expect(
    await screen.findByRole('radio', { name: /^This week/ }),
  ).toBeChecked();
});

test('Save replaces a view that the user stepped to', async () => {
  const launcher = await createAndroidLauncher(FILES);
  await launcher.appGroupStore.writeEntry(getViewIdsKey(1), '["today"]');
  await launcher.updateWidgets();
  await launcher.tapArea('Today. Show the next view');
  const setResult = await renderScreen(launcher);

  await pressControl('button', 'Save');

  await waitFor(() => expect(setResult).toHaveBeenCalledWith('ok'));
  expect(launcher.getTexts()[0]).toBe('Today');
});

test('a widget with two panes offers a view for each', async () => {
  await renderScreen(await createAndroidLauncher(FILES), {
    widgetId: 1,
    width: 700,
    height: 382,
  });

  expect(
    await screen.findByRole('heading', { name: 'Second view' }),
  ).toBeOnTheScreen();
});

test('Close cancels the configuration', async () => {
  const setResult = await renderScreen(await createAndroidLauncher(FILES));

  await pressControl('button', 'Close');

  expect(setResult).toHaveBeenCalledWith('cancel');
});

test('without a subscription, Subscribe keeps the widget and opens the paywall', async () => {
  const setResult = await renderScreen(
    await createAndroidLauncher(FILES, { entitlement: NO_ENTITLEMENT }),
  );

  await pressControl('button', 'Subscribe');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith('checkline://paywall'),
  );
  expect(setResult).toHaveBeenCalledWith('ok');
});

test('before setup, the screen offers to open the app', async () => {
  const launcher = await createAndroidLauncher(FILES);
  launcher.appGroupStore.entries.clear();

  await renderScreen(launcher);

  expect(
    await screen.findByRole('button', { name: 'Open Checkline' }),
  ).toBeOnTheScreen();
});

test('a failed save is shown and keeps the screen open', async () => {
  const launcher = await createAndroidLauncher(FILES);
  const setResult = await renderScreen(launcher);
  jest
    .spyOn(launcher.appGroupStore, 'writeEntry')
    .mockRejectedValue(new VaultError('disk_full', 'widgets'));

  await pressControl('button', 'Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(setResult).not.toHaveBeenCalled();
});
