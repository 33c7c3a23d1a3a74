import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createView } from '../../../src/core/views/templates';
import { VaultError } from '../../../src/vault/VaultError';
import { DEFAULT_WIDGET_PREFS } from '../../../src/widgets/widgetPrefs';
import { TODAY } from '../../../test/FakeClock';
import type { MemoryVaultFs } from '../../../test/MemoryVaultFs';
import {
  openLink,
  pressButton,
  renderApp,
  renderAppWithVault,
} from '../../../test/renderApp';
import {
  findCheckbox,
  queryCheckbox,
  readSettings,
  SETTINGS_PATH,
} from '../../../test/screenQueries';

jest.useFakeTimers();

const files = { 'Home.md': `- [ ] Pay rent 📅 ${TODAY}\n` };

function renderViews(views: object[]) {
  return renderAppWithVault({
    files: { ...files, [SETTINGS_PATH]: JSON.stringify({ version: 1, views }) },
  });
}

function readViewNames(vaultFs: MemoryVaultFs) {
  return readSettings(vaultFs).views.map(({ name }: { name: string }) => name);
}

function getCardNames() {
  return screen
    .getAllByRole('button', { name: /^Options for / })
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

async function pullToRefresh() {
  const [refreshControl] = screen.container.queryAll(
    ({ type }) => type === 'RCTRefreshControl',
  );
  await fireEvent(refreshControl!, 'refresh');
}

async function deleteView(name: string) {
  await pressButton(`Options for ${name}`);
  await pressButton('Delete view');
  await pressButton('Delete');
}

describe('a card', () => {
  test('shows the count of all matches and only the first three', async () => {
    const lines = ['A', 'B', 'C', 'D'].map(text => `- [ ] ${text} 📅 ${TODAY}`);

    await renderAppWithVault({ files: { 'Home.md': lines.join('\n') } });

    await screen.findByRole('button', { name: /^Today, 4 tasks/ });
    expect(queryCheckbox('C')).toBeOnTheScreen();
    expect(queryCheckbox('D')).toBeNull();
  });

  test('names the error of an invalid query', async () => {
    await renderViews([
      createView({ name: 'Broken', mode: 'query', query: 'nonsense' }),
    ]);

    expect(await screen.findByText(/^Line 1/)).toBeOnTheScreen();
  });

  test('opens the view editor', async () => {
    await renderAppWithVault({ files });

    await pressButton(/^This week, 1 task/);

    expect(await screen.findByDisplayValue('This week')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  test('the screen-reader action moves a view', async () => {
    const { vaultFs } = await renderAppWithVault({ files });

    await fireEvent(
      await screen.findByRole('button', { name: /^Today, 1 task/ }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'moveDown' } },
    );

    await waitFor(() =>
      expect(readViewNames(vaultFs)).toEqual(['This week', 'Today']),
    );
  });

  test('the first view cannot be moved up', async () => {
    await renderAppWithVault({ files });

    await pressButton('Options for Today');

    await screen.findByRole('button', { name: 'Move down' });
    expect(screen.queryByRole('button', { name: 'Move up' })).toBeNull();
  });
});

describe('deleting', () => {
  test('a confirmed deletion removes the view from the settings file', async () => {
    const { vaultFs } = await renderAppWithVault({ files });

    await deleteView('Today');

    await waitFor(() => expect(getCardNames()).toEqual(['This week']));
    expect(readViewNames(vaultFs)).toEqual(['This week']);
  });

  test('a cancelled deletion keeps the view', async () => {
    const { vaultFs } = await renderAppWithVault({ files });

    await pressButton('Options for Today');
    await pressButton('Delete view');
    await pressButton('Cancel');

    expect(readViewNames(vaultFs)).toEqual(['Today', 'This week']);
  });
});

test('the empty state adds a view from a template', async () => {
  const { vaultFs } = await renderViews([]);
  await screen.findByText('No views yet — create one');

  await pressButton('Today, 1 task');

  expect(await findCheckbox('Pay rent')).toBeOnTheScreen();
  expect(readViewNames(vaultFs)).toEqual(['Today']);
});

test('pull to refresh shows a task that another app added', async () => {
  const { vaultFs } = await renderAppWithVault({ files });
  await findCheckbox('Pay rent');
  vaultFs.setContent('Inbox.md', `- [ ] Buy milk 📅 ${TODAY}\n`);

  await pullToRefresh();

  expect(await findCheckbox('Buy milk')).toBeOnTheScreen();
});

test('an unreadable note is reported by name', async () => {
  const { vaultFs } = await renderAppWithVault({ files });
  await findCheckbox('Pay rent');
  const readFile = vaultFs.readFile.bind(vaultFs);
  vaultFs.setContent('Recipes/Old.md', '');
  jest.spyOn(vaultFs, 'readFile').mockImplementation(async path => {
    if (path === 'Recipes/Old.md')
      throw new VaultError('invalid_encoding', path);
    return readFile(path);
  });

  await pullToRefresh();

  expect(await screen.findByText(/“Old.md” can’t be read/)).toBeOnTheScreen();
});

test('acceptance 11: a second device gets the views and keeps its row count', async () => {
  const deviceB = await renderAppWithVault({ files });
  await screen.unmount();
  const deviceA = await renderAppWithVault({ vaultFs: deviceB.vaultFs });
  await deleteView('Today');
  await openLink(deviceA, 'checkline://settings');
  await pressButton(/^Decrease/);
  await screen.findByText(String(DEFAULT_WIDGET_PREFS.rowCount - 1));
  await screen.unmount();

  await renderApp(deviceB);

  await waitFor(() => expect(getCardNames()).toEqual(['This week']));
  await openLink(deviceB, 'checkline://settings');
  expect(
    screen.getByText(String(DEFAULT_WIDGET_PREFS.rowCount)),
  ).toBeOnTheScreen();
});

describe('with a corrupt settings file', () => {
  const CORRUPT_CONTENT = '{"views": [';

  async function relaunchWithCorruptSettings() {
    const services = await renderAppWithVault({ files });
    await findCheckbox('Pay rent');
    await screen.unmount();
    services.vaultFs.setContent(SETTINGS_PATH, CORRUPT_CONTENT);
    await renderApp(services);
    await screen.findByText(/Showing your last good views/);
    return services;
  }

  test('acceptance 12: a banner appears above the last good views', async () => {
    await relaunchWithCorruptSettings();

    expect(getCardNames()).toEqual(['Today', 'This week']);
  });

  test('the file is replaced when the user chooses to restore it', async () => {
    const { vaultFs } = await relaunchWithCorruptSettings();

    await pressButton('Fix');
    await pressButton('Restore settings');

    await waitFor(() =>
      expect(screen.queryByText(/last good views/)).not.toBeOnTheScreen(),
    );
    expect(readViewNames(vaultFs)).toEqual(['Today', 'This week']);
  });

  test('the file is unchanged when the user declines', async () => {
    const { vaultFs } = await relaunchWithCorruptSettings();

    await pressButton('Fix');
    await pressButton('Leave the file as it is');

    expect(vaultFs.getContent(SETTINGS_PATH)).toBe(CORRUPT_CONTENT);
  });
});
