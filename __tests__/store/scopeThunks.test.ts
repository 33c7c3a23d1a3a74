import { refreshVault } from '../../src/store/refreshVault';
import { loadScopeForm, saveScope } from '../../src/store/scopeThunks';
import { selectPhase } from '../../src/store/sessionSlice';
import { chooseVault } from '../../src/store/sessionThunks';
import {
  selectSettingsProblem,
  selectViews,
} from '../../src/store/settingsSlice';
import { includeDirectory } from '../../src/store/settingsThunks';
import { selectViewResult } from '../../src/store/taskSelectors';
import { SETTINGS_PATH } from '../../src/vault/settings/settingsSchema';
import { createTestServices } from '../../test/createTestServices';
import {
  createReadyStore,
  flushBackgroundWork,
  getTaskTexts,
  getViewNames,
  launchStore,
} from '../../test/createTestStore';
import { failPath } from '../../test/createTestVault';

const PLUGIN_PATH = '.obsidian/plugins/obsidian-tasks-plugin/data.json';

async function loadForm(files: Record<string, string>) {
  const store = await launchStore(createTestServices({ files }));
  await store.dispatch(chooseVault());
  return store.dispatch(loadScopeForm()).unwrap();
}

test("the form is prefilled from the vault's Obsidian settings", async () => {
  const form = await loadForm({
    [PLUGIN_PATH]: '{"globalFilter": "#task", "taskFormat": "dataview"}',
    '.obsidian/templates.json': '{"folder": "Templates"}',
  });
  expect(form).toMatchObject({
    prefillSource: 'obsidian',
    values: {
      includeFolders: [],
      excludeDirectories: ['Templates'],
      globalFilter: '#task',
      defaultFormat: 'dataview',
    },
  });
});

test('an existing settings file wins over Obsidian settings', async () => {
  const form = await loadForm({
    [PLUGIN_PATH]: '{"globalFilter": "#task"}',
    [SETTINGS_PATH]: '{"globalFilter": "#todo"}',
  });
  expect(form).toMatchObject({
    prefillSource: 'settings_file',
    values: { globalFilter: '#todo' },
  });
});

test('the first save writes the starter views and the daily-note settings', async () => {
  const { vaultFs } = await createReadyStore({
    files: {
      '.obsidian/daily-notes.json':
        '{"folder": "Journal/", "format": "YYYY/MM-DD"}',
    },
  });
  expect(JSON.parse(vaultFs.getContent(SETTINGS_PATH)!)).toMatchObject({
    version: 1,
    capture: { dailyFolder: 'Journal', dailyPattern: 'YYYY/MM-DD' },
    views: [{ name: 'Today' }, { name: 'This week' }],
  });
});

test('an existing file without views gets no starter views', async () => {
  const { store } = await createReadyStore({
    files: { [SETTINGS_PATH]: '{"views": []}' },
  });
  expect(getViewNames(store)).toEqual([]);
});

test('setup creates nothing over an iCloud placeholder and uses the file when it arrives', async () => {
  const { store, vaultFs } = await createReadyStore({
    files: { '.taskwidgets/.settings.json.icloud': '' },
  });
  expect(vaultFs.getContent(SETTINGS_PATH)).toBeUndefined();
  expect(getViewNames(store)).toEqual([]);

  vaultFs.setContent(SETTINGS_PATH, '{"views": [{"name": "Synced"}]}');
  await store.dispatch(refreshVault());
  expect(getViewNames(store)).toEqual(['Synced']);
});

test('setup leaves an invalid file as it is and reports it', async () => {
  const { store, vaultFs } = await createReadyStore({
    files: { [SETTINGS_PATH]: '{"views": [' },
  });
  expect(vaultFs.getContent(SETTINGS_PATH)).toBe('{"views": [');
  expect(selectSettingsProblem(store.getState())?.code).toBe(
    'settings_invalid',
  );
});

test.each([
  ['createDirectory', '.taskwidgets'],
  ['createFile', SETTINGS_PATH],
] as const)(
  'a failure of %s during the first save stays in the setup',
  async (method, path) => {
    const services = createTestServices();
    const store = await launchStore(services);
    await store.dispatch(chooseVault());
    const { values } = await store.dispatch(loadScopeForm()).unwrap();
    failPath(services.vaultFs, method, path, 'permission_denied');
    await expect(
      store.dispatch(saveScope(values)).unwrap(),
    ).rejects.toMatchObject({ code: 'permission_denied' });
    expect(selectPhase(store.getState())).toBe('setup');
  },
);

test('acceptance check 8: lines without the global filter never appear', async () => {
  const files = { 'Home.md': '- [ ] #task Pay rent\n- [ ] Milk' };
  const { store } = await createReadyStore(
    { files },
    { globalFilter: '#task' },
  );
  expect(getTaskTexts(store)).toEqual(['Pay rent']);
});

test('a later change of the global filter updates the tasks', async () => {
  const { store } = await createReadyStore({
    files: { 'Home.md': '- [ ] #task Pay rent\n- [ ] Milk' },
  });
  const { values } = await store.dispatch(loadScopeForm()).unwrap();
  await store.dispatch(saveScope({ ...values, globalFilter: '#task' }));
  await flushBackgroundWork();
  expect(getTaskTexts(store)).toEqual(['Pay rent']);
});

test('including the root adds its notes and no other directory', async () => {
  const files = {
    'Inbox.md': '- [ ] Inbox',
    'Work/a.md': '- [ ] Work',
    'Diary/a.md': '- [ ] Diary',
  };
  const { store } = await createReadyStore(
    { files },
    { includeFolders: ['Work'] },
  );
  await store.dispatch(includeDirectory(''));
  await flushBackgroundWork();
  expect(getTaskTexts(store)).toEqual(['Inbox', 'Work']);
});

test("a refresh applies the vault's new global query", async () => {
  const { store, vaultFs } = await createReadyStore({
    files: {
      [SETTINGS_PATH]: '{"views": [{"name": "Open", "query": "not done"}]}',
      'Home.md': '- [ ] Current',
      'Archive/Old.md': '- [ ] Archived',
    },
  });
  vaultFs.setContent(
    PLUGIN_PATH,
    '{"globalQuery": "path does not include Archive"}',
  );
  await store.dispatch(refreshVault());
  const [view] = selectViews(store.getState());
  expect(selectViewResult(store.getState(), view!.id)).toMatchObject({
    groups: [{ tasks: [{ text: 'Current' }] }],
  });
});
