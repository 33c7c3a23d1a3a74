import { SETTINGS_PATH } from '../../../src/vault/settings/settingsSchema';
import {
  readCachedConfig,
  refreshConfig,
} from '../../../src/vault/settings/vaultConfig';
import { createTestVault, interruptRead } from '../../../test/createTestVault';
import { MemoryVaultFs } from '../../../test/MemoryVaultFs';

const PLUGIN_PATH = '.obsidian/plugins/obsidian-tasks-plugin/data.json';

test('reads the options of the Tasks plugin', async () => {
  const status = { symbol: '?', name: 'Question', type: 'ON_HOLD' };
  const { getConfig } = createTestVault({
    [PLUGIN_PATH]: JSON.stringify({
      globalQuery: 'path does not include Archive',
      setDoneDate: false,
      useFilenameAsScheduledDate: true,
      filenameAsScheduledDateFormat: '',
      filenameAsDateFolders: ['Daily/'],
      statusSettings: { customStatuses: [status, { symbol: '', name: '' }] },
    }),
  });
  expect((await getConfig()).pluginOptions).toEqual({
    globalQuery: 'path does not include Archive',
    setDoneDate: false,
    filenameDate: { directories: ['Daily'], pattern: null },
    customStatuses: [status],
  });
});

test('one invalid plugin option does not affect the others', async () => {
  const { getConfig } = createTestVault({
    [PLUGIN_PATH]: '{"statusSettings": 3, "setCreatedDate": true}',
  });
  expect((await getConfig()).pluginOptions).toEqual({ setCreatedDate: true });
});

test('a half-synced plugin file keeps the last good options', async () => {
  const { getConfig, vaultFs } = createTestVault({
    [PLUGIN_PATH]: '{"globalQuery": "not done"}',
  });
  await getConfig();
  vaultFs.setContent(PLUGIN_PATH, '{"globalQ');
  expect((await getConfig()).pluginOptions.globalQuery).toBe('not done');
});

test('reads the path of the daily-note template', async () => {
  const { getConfig } = createTestVault({
    '.obsidian/daily-notes.json': '{"template": "/Templates/Day"}',
  });
  expect((await getConfig()).dailyTemplatePath).toBe('Templates/Day');
});

test('the cached config needs no vault', async () => {
  const { getConfig, appGroupStore } = createTestVault(
    {},
    { views: [{ name: 'All' }] },
  );
  const config = await getConfig();
  expect(await readCachedConfig(appGroupStore)).toEqual(config);
});

test('an evicted settings file keeps the last good settings', async () => {
  const { getConfig, vaultFs } = createTestVault({}, { globalFilter: '#task' });
  await getConfig();
  vaultFs.removeFile(SETTINGS_PATH);
  vaultFs.setContent('.taskwidgets/.settings.json.icloud', '');
  expect(await getConfig()).toMatchObject({
    settings: { globalFilter: '#task' },
    settingsProblem: { code: 'not_downloaded' },
  });
});

test('the last good settings of another vault are not used', async () => {
  const { getConfig, environment } = createTestVault({});
  await getConfig();
  const vault = { id: 'vault-2', name: 'Work', fs: new MemoryVaultFs() };
  expect(await refreshConfig({ ...environment, vault })).toBeNull();
});

test('a slow process does not replace newer settings with those it read', async () => {
  const { getConfig, vaultFs, appGroupStore } = createTestVault(
    {},
    { globalFilter: '#old' },
  );
  interruptRead(vaultFs, SETTINGS_PATH, async () => {
    vaultFs.setContent(SETTINGS_PATH, '{"globalFilter": "#new"}');
    await getConfig();
  });
  await getConfig();
  expect((await readCachedConfig(appGroupStore))?.settings.globalFilter).toBe(
    '#new',
  );
});
