import { screen, userEvent, fireEvent } from '@testing-library/react-native';
import { VaultError } from '../../../src/vault/VaultError';
import { createTestServices } from '../../../test/createTestServices';
import { TODAY } from '../../../test/FakeClock';
import {
  openLink,
  pressButton,
  renderApp,
  renderAppWithVault,
} from '../../../test/renderApp';
import {
  findCheckbox,
  pressCheckbox,
  queryCheckbox,
  readSettings,
  SETTINGS_PATH,
} from '../../../test/screenQueries';

jest.useFakeTimers();

const FILTER_LABEL = 'Only lines that contain';
const files = {
  'Home.md': `- [ ] #task Pay rent 📅 ${TODAY}\n- [ ] Buy milk 📅 ${TODAY}\n`,
  'Projects/Garden/Beds.md': '',
  'Projects/Archive/Old.md': `- [ ] Archived task 📅 ${TODAY}\n`,
};

async function openSetup(services = createTestServices({ files })) {
  await renderApp(services);
  await pressButton('Choose vault folder');
  await screen.findByRole('button', { name: 'Save' });
  return services;
}

describe('during setup', () => {
  test('acceptance 8: a line without the global filter never appears', async () => {
    await openSetup();

    await userEvent.type(screen.getByLabelText(FILTER_LABEL), '#task');
    await pressButton('Save');

    expect(await findCheckbox('Pay rent')).toBeOnTheScreen();
    expect(queryCheckbox('Buy milk')).toBeNull();
  });

  test('unchecking a subdirectory makes its parent partially checked', async () => {
    await openSetup();

    await pressButton('Show folders in Projects');
    await pressCheckbox('Archive');

    expect(await findCheckbox('Projects')).toBePartiallyChecked();
  });

  test('tasks of an unchecked directory are not listed', async () => {
    await openSetup();

    await pressCheckbox('Projects');
    await pressButton('Save');

    expect(await findCheckbox('Buy milk')).toBeOnTheScreen();
    expect(queryCheckbox('Archived task')).toBeNull();
  });

  test('an empty scope is not saved', async () => {
    const { vaultFs } = await openSetup();

    await pressCheckbox('Whole vault');
    await pressButton('Save');

    expect(screen.getByText('Tick at least one folder.')).toBeOnTheScreen();
    expect(vaultFs.getContent(SETTINGS_PATH)).toBeUndefined();
  });

  test('the example line has the selected format', async () => {
    await openSetup();

    await userEvent.press(screen.getByRole('radio', { name: 'Inline field' }));

    expect(
      screen.getByText(`- [ ] Pay rent [due:: ${TODAY}]`),
    ).toBeOnTheScreen();
  });

  test('the settings of the Tasks plugin prefill the form', async () => {
    const pluginPath = '.obsidian/plugins/obsidian-tasks-plugin/data.json';

    await openSetup(
      createTestServices({
        files: { [pluginPath]: '{"globalFilter":"#todo"}' },
      }),
    );

    expect(screen.getByLabelText(FILTER_LABEL)).toHaveDisplayValue('#todo');
  });

  test('a failed save names the cause and keeps the input', async () => {
    const { vaultFs } = await openSetup();
    jest
      .spyOn(vaultFs, 'createFile')
      .mockRejectedValue(new VaultError('disk_full', SETTINGS_PATH));

    await userEvent.type(screen.getByLabelText(FILTER_LABEL), '#task');
    await pressButton('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FILTER_LABEL)).toHaveDisplayValue('#task');
  });

  test('a failed listing can be retried', async () => {
    const services = createTestServices({ files });
    const listDirectory = jest
      .spyOn(services.vaultFs, 'listDirectory')
      .mockRejectedValue(new VaultError('io_error', ''));
    await renderApp(services);
    await pressButton('Choose vault folder');
    await screen.findByText('Your folders can’t be listed');
    listDirectory.mockRestore();

    await pressButton('Try again');

    expect(await findCheckbox('Projects')).toBeChecked();
  });
});

describe('on Mac', () => {
  async function openMacSetup() {
    const loginItem = {
      getStatus: jest.fn().mockResolvedValue('disabled'),
      setEnabled: jest.fn().mockResolvedValue('enabled'),
    };
    await openSetup({ ...createTestServices(), platform: 'mac', loginItem });
    return loginItem;
  }

  test('the setup can enable "Start at login"', async () => {
    const loginItem = await openMacSetup();

    await fireEvent(await screen.findByRole('switch'), 'valueChange', true);

    expect(loginItem.setEnabled).toHaveBeenCalledWith(true);
  });

  test('a second setup does not offer "Start at login"', async () => {
    await openMacSetup();
    await screen.findByRole('switch');

    await pressButton('Back');
    await pressButton('Choose vault folder');
    await screen.findByRole('button', { name: 'Save' });

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('after setup', () => {
  async function editGlobalFilter() {
    const services = await renderAppWithVault({ files });
    await openLink(services, 'checkline://settings/scope');
    await userEvent.type(await screen.findByLabelText(FILTER_LABEL), ' #task ');
    return services;
  }

  test('Save writes the trimmed filter and closes the screen', async () => {
    const { vaultFs } = await editGlobalFilter();

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Views' });
    expect(readSettings(vaultFs).globalFilter).toBe('#task');
  });

  test('unsaved changes are discarded only after confirmation', async () => {
    const { vaultFs } = await editGlobalFilter();

    await pressButton('Back');
    await pressButton('Discard changes');

    await screen.findByRole('heading', { name: 'Views' });
    expect(readSettings(vaultFs).globalFilter).toBeNull();
  });
});
