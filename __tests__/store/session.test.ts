import { createAppStore } from '../../src/store/createStore';
import { selectLastChange, selectNotice } from '../../src/store/feedbackSlice';
import { refreshVault } from '../../src/store/refreshVault';
import {
  selectPhase,
  selectToday,
  selectVaultName,
  selectWelcomeNotice,
} from '../../src/store/sessionSlice';
import {
  cancelSetup,
  checkDate,
  chooseVault,
  enterForeground,
  startApp,
} from '../../src/store/sessionThunks';
import { reloadFromCache } from '../../src/store/syncThunks';
import {
  selectAllTasks,
  selectNoteProblems,
  selectRefreshErrorMessage,
  selectScanProgress,
} from '../../src/store/taskSelectors';
import { performTaskAction } from '../../src/store/taskThunks';
import { getShardIndex, getShardKey } from '../../src/vault/index/shard';
import { createTestServices } from '../../test/createTestServices';
import {
  completeSetup,
  createReadyStore,
  getTask,
  getTaskTexts,
  getViewNames,
  launchStore,
} from '../../test/createTestStore';
import {
  failPath,
  interruptRead,
  trackNoteReads,
} from '../../test/createTestVault';
import { MemoryVaultFs } from '../../test/MemoryVaultFs';

const files = {
  'Home.md': '- [ ] Pay rent',
  'Work/Plan.md': '- [ ] Send invoice',
};
const ALL_TEXTS = ['Pay rent', 'Send invoice'];

describe('choosing a vault', () => {
  test('a new install starts at Welcome', async () => {
    const store = await launchStore(createTestServices());
    expect(store.getState().session).toMatchObject({
      phase: 'welcome',
      welcomeNotice: null,
    });
  });

  test('a cancelled picker stays at Welcome with a notice', async () => {
    const services = createTestServices();
    services.vaultPicker.pickVault.mockResolvedValue(null);
    const store = await launchStore(services);
    await store.dispatch(chooseVault());
    expect(selectWelcomeNotice(store.getState())).toBe('no_directory_chosen');
  });

  test('a cancelled picker keeps an open vault', async () => {
    const { store, services } = await createReadyStore({ files });
    services.vaultPicker.pickVault.mockResolvedValue(null);
    await store.dispatch(chooseVault());
    expect(getTaskTexts(store)).toEqual(ALL_TEXTS);
  });

  test('returning from the picker does not skip the setup', async () => {
    const store = await launchStore(
      createTestServices({ files: { '.taskwidgets/settings.json': '{}' } }),
    );
    await Promise.all([
      store.dispatch(chooseVault()),
      store.dispatch(enterForeground()),
    ]);
    expect(selectPhase(store.getState())).toBe('setup');
  });

  test('leaving the setup returns to Welcome', async () => {
    const store = await launchStore(createTestServices());
    await store.dispatch(chooseVault());
    await store.dispatch(cancelSetup());
    expect(selectPhase(store.getState())).toBe('welcome');
  });

  test('a relaunch resumes an unfinished setup', async () => {
    const services = createTestServices({ files });
    await (await launchStore(services)).dispatch(chooseVault());
    expect(selectPhase((await launchStore(services)).getState())).toBe('setup');
  });
});

describe('switching vaults', () => {
  function offerSecondVault(services) {
    const vault = {
      id: 'vault-2',
      name: 'Second',
      fs: new MemoryVaultFs({ 'Home.md': '- [ ] Second task' }),
    };
    services.vaultPicker.pickVault.mockResolvedValue(vault);
    services.vaultPicker.restoreVault.mockResolvedValue({
      status: 'ready',
      vault,
    });
  }

  test('nothing of the first vault remains', async () => {
    const { store, services } = await createReadyStore({ files });
    await store.dispatch(
      performTaskAction({
        task: getTask(store, 'Pay rent'),
        action: { kind: 'complete' },
      }),
    );
    offerSecondVault(services);
    await completeSetup(store);
    expect(selectVaultName(store.getState())).toBe('Second');
    expect(getTaskTexts(store)).toEqual(['Second task']);
    expect(selectLastChange(store.getState())).toBeNull();
  });

  test('a scan of the first vault that is still running adds no task', async () => {
    const { store, services, vaultFs } = await createReadyStore({ files });
    vaultFs.setContent('Home.md', '- [ ] Late task');
    interruptRead(vaultFs, 'Home.md', async () => {
      offerSecondVault(services);
      await store.dispatch(chooseVault());
    });
    await store.dispatch(refreshVault());
    expect(selectPhase(store.getState())).toBe('setup');
    expect(getTaskTexts(store)).toEqual([]);
  });
});

describe('a relaunch', () => {
  test('shows views and tasks before any note is read', async () => {
    const { services, vaultFs } = await createReadyStore({ files });
    vaultFs.setContent('Home.md', '- [ ] Edited');
    const getReadNotes = trackNoteReads(vaultFs);
    const store = createAppStore(services);
    let firstReadyState;
    store.subscribe(() => {
      if (selectPhase(store.getState()) !== 'ready') return;
      firstReadyState ??= [
        getViewNames(store),
        getTaskTexts(store),
        getReadNotes(),
      ];
    });
    await store.dispatch(startApp());
    expect(firstReadyState).toEqual([['Today', 'This week'], ALL_TEXTS, []]);
    expect(getTaskTexts(store)).toEqual(['Edited', 'Send invoice']);
  });

  test.each([
    getShardKey(getShardIndex('Home.md')),
    'index/manifest.json',
    'vault-config.json',
  ])('rebuilds a truncated %s', async key => {
    const { services } = await createReadyStore({ files });
    const { entries } = services.appGroupStore;
    entries.set(key, entries.get(key)!.slice(0, -5));
    expect(getTaskTexts(await launchStore(services))).toEqual(ALL_TEXTS);
  });
});

describe('losing the vault', () => {
  test('a stale bookmark leads to Welcome with the message', async () => {
    const { services } = await createReadyStore({ files });
    services.vaultPicker.restoreVault.mockResolvedValue({
      status: 'unreachable',
    });
    const store = await launchStore(services);
    expect(store.getState().session).toMatchObject({
      phase: 'welcome',
      welcomeNotice: 'access_lost',
    });
  });

  test('a bookmark that resolves again reopens the vault', async () => {
    const { store, services } = await createReadyStore({ files });
    services.vaultPicker.restoreVault.mockResolvedValueOnce({
      status: 'unreachable',
    });
    await store.dispatch(enterForeground());
    await store.dispatch(enterForeground());
    expect(selectPhase(store.getState())).toBe('ready');
    expect(getTaskTexts(store)).toEqual(ALL_TEXTS);
  });

  test('a revoked permission leads to Welcome with the message', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    failPath(vaultFs, 'listDirectory', '', 'permission_denied');
    await store.dispatch(refreshVault());
    expect(selectWelcomeNotice(store.getState())).toBe('access_lost');
  });

  test('an unmounted volume does not empty the vault or its plugin settings', async () => {
    const { store, vaultFs } = await createReadyStore({
      files: {
        ...files,
        '.obsidian/plugins/obsidian-tasks-plugin/data.json':
          '{"useFilenameAsScheduledDate": true}',
      },
    });
    vaultFs.removeAllEntries();
    await store.dispatch(refreshVault());
    expect(getTaskTexts(store)).toEqual(ALL_TEXTS);
    expect(selectNotice(store.getState())?.code).toBe('vault_unreachable');
  });

  test('a temporary failure keeps the tasks and says so', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    failPath(vaultFs, 'listDirectory', '', 'io_error');
    await store.dispatch(refreshVault());
    expect(getTaskTexts(store)).toEqual(ALL_TEXTS);
    expect(selectNotice(store.getState())?.code).toBe('vault_unreachable');
    expect(selectRefreshErrorMessage(store.getState())).toMatch(
      /can’t be reached/,
    );
  });
});

describe('a refresh', () => {
  test('of an unchanged vault keeps the task list', async () => {
    const { store } = await createReadyStore({ files });
    const tasks = selectAllTasks(store.getState());
    await store.dispatch(refreshVault());
    expect(selectAllTasks(store.getState())).toBe(tasks);
  });

  test('reloads the widgets', async () => {
    const { store, services } = await createReadyStore({ files });
    services.widgetReloader.reloadWidgets.mockClear();
    await store.dispatch(enterForeground());
    expect(services.widgetReloader.reloadWidgets).toHaveBeenCalled();
  });

  test('names an unreadable note', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    vaultFs.setContent('Latin.md', '');
    failPath(vaultFs, 'readFile', 'Latin.md', 'invalid_encoding');
    await store.dispatch(refreshVault());
    expect(selectNoteProblems(store.getState())).toEqual([
      { code: 'invalid_encoding', path: 'Latin.md' },
    ]);
  });

  test('shows progress only while a slow scan runs', async () => {
    const { store, services, vaultFs } = await createReadyStore({ files });
    vaultFs.setContent('Home.md', '- [ ] Edited');
    interruptRead(vaultFs, 'Home.md', () => services.clock.advanceTime(500));
    const totalCounts = new Set();
    store.subscribe(() =>
      totalCounts.add(selectScanProgress(store.getState())?.totalCount),
    );
    await store.dispatch(refreshVault());
    expect(totalCounts).toContain(2);
    expect(selectScanProgress(store.getState())).toBeNull();
  });
});

describe('the date', () => {
  test('midnight changes today and refreshes', async () => {
    const { store, services, vaultFs } = await createReadyStore({ files });
    vaultFs.setContent('Home.md', '- [ ] Edited');
    services.clock.advanceTime(15 * 60 * 60 * 1000);
    await store.dispatch(checkDate());
    expect(selectToday(store.getState())).toBe('2027-01-13');
    expect(getTaskTexts(store)).toContain('Edited');
  });

  test('only a new time zone reloads the widgets within one day', async () => {
    const { store, services } = await createReadyStore({ files });
    const reloadWidgets = services.widgetReloader.reloadWidgets.mockClear();
    await store.dispatch(checkDate());
    expect(reloadWidgets).not.toHaveBeenCalled();

    const getTimezoneOffset = jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValue(360);
    await store.dispatch(checkDate());
    getTimezoneOffset.mockRestore();
    expect(reloadWidgets).toHaveBeenCalled();
  });
});

test('a change by another process shows without reading a note', async () => {
  const { store, services, vaultFs } = await createReadyStore({ files });
  vaultFs.setContent('Home.md', '- [ ] Edited');
  await launchStore(services);
  const getReadNotes = trackNoteReads(vaultFs);
  await store.dispatch(reloadFromCache());
  expect(getTaskTexts(store)).toEqual(['Edited', 'Send invoice']);
  expect(getReadNotes()).toEqual([]);
});
