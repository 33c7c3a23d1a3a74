import {
  selectCaptureError,
  selectOutOfScopeDirectory,
} from '../../src/store/captureSelectors';
import { undoCapture } from '../../src/store/captureThunks';
import { selectNotice } from '../../src/store/feedbackSlice';
import { refreshVault } from '../../src/store/refreshVault';
import { deleteView } from '../../src/store/settingsThunks';
import { selectNoteProblems } from '../../src/store/taskSelectors';
import { undoLastChange } from '../../src/store/taskThunks';
import { SETTINGS_PATH } from '../../src/vault/settings/settingsSchema';
import {
  completeSetup,
  createReadyStore,
  captureTask,
  completeTask,
  getTaskTexts,
  getViewNames,
} from '../../test/createTestStore';
import { failPath, interruptRead } from '../../test/createTestVault';

const NOTE_PATH = 'Home/Chores.md';
const DAILY_PATH = '2027-01-12.md';
const files = { [NOTE_PATH]: '- [ ] Mow\n' };

function renameNote(vaultFs, newPath: string) {
  vaultFs.setContent(newPath, vaultFs.getContent(NOTE_PATH));
  vaultFs.removeFile(NOTE_PATH);
}

describe('a renamed note', () => {
  test('refuses an action during its write, and takes it after a refresh', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    interruptRead(vaultFs, NOTE_PATH, () => renameNote(vaultFs, 'New.md'));
    await completeTask(store, 'Mow');
    expect(selectNotice(store.getState()).code).toBe('task_changed');

    await store.dispatch(refreshVault());
    await completeTask(store, 'Mow');
    expect(vaultFs.getContent('New.md')).toBe('- [x] Mow ✅ 2027-01-12\n');
    expect(vaultFs.getContent(NOTE_PATH)).toBeUndefined();
  });

  test('is named as the cause of a refused undo', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    await completeTask(store, 'Mow');
    renameNote(vaultFs, 'New.md');
    await store.dispatch(undoLastChange());
    expect(selectNotice(store.getState()).message).toMatch(/moved or renamed/);
  });
});

describe('a vault without any entry', () => {
  async function createEmptiedVault() {
    const device = await createReadyStore({ files });
    device.vaultFs.removeAllEntries();
    return device;
  }

  test('refuses an action as unreachable, and keeps the task', async () => {
    const { store } = await createEmptiedVault();
    await completeTask(store, 'Mow');
    expect(selectNotice(store.getState()).code).toBe('vault_unreachable');
    expect(getTaskTexts(store)).toEqual(['Mow']);
  });

  test('receives no capture and no settings file', async () => {
    const { store, vaultFs } = await createEmptiedVault();
    await captureTask(store, 'Buy milk');
    expect(selectCaptureError(store.getState()).code).toBe('vault_unreachable');
    await store.dispatch(deleteView('any'));
    expect(await vaultFs.listDirectory('')).toEqual([]);
  });

  test('is empty, with its views, once it is chosen again', async () => {
    const { store } = await createEmptiedVault();
    await completeSetup(store);
    expect(getTaskTexts(store)).toEqual([]);
    expect(getViewNames(store)).toEqual(['Today', 'This week']);
  });
});

test('a vault whose last note is deleted has no tasks', async () => {
  const { store, vaultFs } = await createReadyStore({ files });
  vaultFs.removeFile(NOTE_PATH);
  await store.dispatch(refreshVault()).unwrap();
  expect(getTaskTexts(store)).toEqual([]);
});

test('the undo of a capture stays available after a failed write', async () => {
  const { store, vaultFs } = await createReadyStore({
    files: { [DAILY_PATH]: '## Tasks\n' },
  });
  await captureTask(store, 'Buy milk');
  const failure = failPath(vaultFs, 'replaceFile', DAILY_PATH, 'disk_full');
  await store.dispatch(undoCapture());
  failure.mockRestore();
  await store.dispatch(undoCapture());
  expect(vaultFs.getContent(DAILY_PATH)).toBe('## Tasks\n');
});

describe('directory names', () => {
  test.each(['__proto__', 'C# 100%', 'Café'.normalize('NFD'), '仕事', 'a.md'])(
    '%s can be the scope and hold an edited note',
    async directory => {
      const path = `${directory}/${directory}.md`;
      const { store, vaultFs } = await createReadyStore(
        { files: { ...files, [path]: '- [ ] Read' } },
        { includeFolders: [directory] },
      );
      expect(getTaskTexts(store)).toEqual(['Read']);
      await completeTask(store, 'Read');
      expect(vaultFs.getContent(path)).toBe('- [x] Read ✅ 2027-01-12');
    },
  );

  test('in the settings match in any letter case', async () => {
    const settings = {
      includeFolders: ['HOME'],
      excludeDirectories: ['home/old'],
      capture: { dailyFolder: 'home' },
    };
    const { store } = await createReadyStore({
      files: {
        ...files,
        'Home/Old/Done.md': '- [ ] Old\n',
        [SETTINGS_PATH]: JSON.stringify(settings),
      },
    });
    expect(getTaskTexts(store)).toEqual(['Mow']);
    expect(selectNoteProblems(store.getState())).toEqual([]);
    expect(selectOutOfScopeDirectory(store.getState())).toBeNull();
  });
});

test.each([
  'null',
  '[]',
  '"text"',
  '{"folder": 1, "format": {}, "statusSettings": 2}',
])('Obsidian files with the content %s give the defaults', async content => {
  const { store, vaultFs } = await createReadyStore({
    files: {
      '.obsidian/daily-notes.json': content,
      '.obsidian/templates.json': content,
      '.obsidian/plugins/obsidian-tasks-plugin/data.json': content,
    },
  });
  await captureTask(store, 'Buy milk');
  expect(vaultFs.getContent(DAILY_PATH)).toBe('## Tasks\n- [ ] Buy milk\n');
});
