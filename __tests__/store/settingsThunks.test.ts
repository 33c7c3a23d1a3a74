import { createTemplateView } from '../../src/i18n/viewLabels';
import {
  selectDevicePrefs,
  setRowCount,
} from '../../src/store/devicePrefsSlice';
import { selectNotice } from '../../src/store/feedbackSlice';
import { refreshVault } from '../../src/store/refreshVault';
import {
  selectCaptureSettings,
  selectSettingsProblem,
  selectViews,
} from '../../src/store/settingsSlice';
import {
  addViews,
  copySettings,
  deleteView,
  moveView,
  pasteSettings,
  restoreSettings,
  saveCaptureSettings,
  saveView,
} from '../../src/store/settingsThunks';
import { selectViewResult } from '../../src/store/taskSelectors';
import { SETTINGS_PATH } from '../../src/vault/settings/settingsSchema';
import {
  createReadyStore,
  getViewNames,
  launchStore,
} from '../../test/createTestStore';
import { failPath } from '../../test/createTestVault';

const STARTER_NAMES = ['Today', 'This week'];
const INVALID_CONTENT = '{"views": [{"name": "Half';

function createView(name: string) {
  return { ...createTemplateView('noDate'), name };
}

function getViewId(store, index: number) {
  return selectViews(store.getState())[index]!.id;
}

describe('views', () => {
  test('saving an existing view keeps its position', async () => {
    const { store } = await createReadyStore();
    await store.dispatch(
      saveView({ ...selectViews(store.getState())[0]!, name: 'Now' }),
    );
    expect(getViewNames(store)).toEqual(['Now', 'This week']);
  });

  test('added and deleted views survive a relaunch', async () => {
    const { store, services } = await createReadyStore();
    await Promise.all([
      store.dispatch(addViews([createView('A'), createView('B')])),
      store.dispatch(deleteView(getViewId(store, 0))),
    ]);
    expect(getViewNames(await launchStore(services))).toEqual([
      'This week',
      'A',
      'B',
    ]);
  });

  test('a moved view shows in its new position throughout the save', async () => {
    const { store } = await createReadyStore();
    const move = store.dispatch(
      moveView({ viewId: getViewId(store, 0), toIndex: 1 }),
    );
    const orders = new Set([getViewNames(store).join()]);
    store.subscribe(() => orders.add(getViewNames(store).join()));
    await move;
    expect([...orders]).toEqual(['This week,Today']);
  });

  test('a move that cannot be saved is reverted and reported', async () => {
    const { store, vaultFs } = await createReadyStore();
    failPath(vaultFs, 'replaceFile', SETTINGS_PATH, 'disk_full');
    await store.dispatch(moveView({ viewId: getViewId(store, 0), toIndex: 1 }));
    expect(getViewNames(store)).toEqual(STARTER_NAMES);
    expect(selectNotice(store.getState())?.code).toBe('disk_full');
  });

  test('saving one view does not evaluate the others again', async () => {
    const { store } = await createReadyStore({
      files: { 'Home.md': '- [ ] Pay rent' },
    });
    const result = selectViewResult(store.getState(), getViewId(store, 0));
    await store.dispatch(saveView(createView('Other')));
    expect(selectViewResult(store.getState(), getViewId(store, 0))).toBe(
      result,
    );
  });
});

describe('a save', () => {
  test('keeps unknown keys at every level, and a newer version', async () => {
    const settings = {
      version: 7,
      future: [1],
      capture: { future: 2 },
      views: [
        {
          id: 'a',
          name: 'A',
          future: 3,
          conditions: [{ field: 'due', operator: 'has', value: '', future: 4 }],
          sort: [{ key: 'due', dir: 'asc', future: 5 }],
        },
        { id: 'b', future: 6, name: 'B' },
      ],
    };
    const { store, vaultFs } = await createReadyStore({
      files: { [SETTINGS_PATH]: JSON.stringify(settings) },
    });
    await store.dispatch(saveView({ ...createView('B'), id: 'b' })).unwrap();
    await store.dispatch(saveCaptureSettings({ mode: 'inbox' })).unwrap();
    expect(JSON.parse(vaultFs.getContent(SETTINGS_PATH)!)).toMatchObject(
      settings,
    );
  });

  test('of a path that leaves the vault is rejected with a message', async () => {
    const { store } = await createReadyStore();
    await expect(
      store
        .dispatch(saveCaptureSettings({ inboxPath: '../Inbox.md' }))
        .unwrap(),
    ).rejects.toMatchObject({
      message: expect.stringContaining('outside your vault'),
    });
    expect(selectCaptureSettings(store.getState()).inboxPath).toBe('Inbox.md');
  });
});

describe('two devices', () => {
  test('acceptance check 11: they share views and not the row count', async () => {
    const deviceA = await createReadyStore();
    const deviceB = await createReadyStore({ vaultFs: deviceA.vaultFs });
    await deviceB.store.dispatch(setRowCount(4));
    await deviceA.store.dispatch(setRowCount(9));
    await deviceA.store.dispatch(saveView(createView('Garden')));

    const { getState } = await launchStore(deviceB.services);
    expect(selectViews(getState())).toEqual(
      selectViews(deviceA.store.getState()),
    );
    expect(selectDevicePrefs(getState()).rowCount).toBe(4);
  });

  test('a save keeps a view that the other device has just added', async () => {
    const deviceA = await createReadyStore();
    const deviceB = await createReadyStore({ vaultFs: deviceA.vaultFs });
    await deviceA.store.dispatch(saveView(createView('From A')));
    await deviceB.store.dispatch(saveView(createView('From B')));
    expect(getViewNames(deviceB.store)).toEqual([
      ...STARTER_NAMES,
      'From A',
      'From B',
    ]);
  });

  test('pasted settings add views without duplicating or removing any', async () => {
    const deviceA = await createReadyStore();
    const deviceB = await createReadyStore();
    await deviceA.store.dispatch(saveView(createView('From A')));
    await deviceA.store.dispatch(saveCaptureSettings({ mode: 'inbox' }));
    await deviceB.store.dispatch(saveView(createView('From B')));
    await deviceA.store.dispatch(copySettings());
    await deviceB.services.clipboard.writeText(
      await deviceA.services.clipboard.readText(),
    );

    await deviceB.store.dispatch(pasteSettings());
    await deviceB.store.dispatch(pasteSettings());
    expect(getViewNames(deviceB.store)).toEqual([
      ...STARTER_NAMES,
      'From A',
      'From B',
    ]);
    expect(selectCaptureSettings(deviceB.store.getState()).mode).toBe('inbox');
  });

  test.each(['', 'not done', '{}', 'null'])(
    'pasting %j is refused',
    async text => {
      const { store, services } = await createReadyStore();
      await services.clipboard.writeText(text);
      await expect(
        store.dispatch(pasteSettings()).unwrap(),
      ).rejects.toMatchObject({ code: 'pasted_text_invalid' });
    },
  );
});

describe('an invalid settings file', () => {
  async function createStoreWithContent(content: string) {
    const device = await createReadyStore();
    device.vaultFs.setContent(SETTINGS_PATH, content);
    return device;
  }

  test('acceptance check 12: the app reports it and shows the last good views', async () => {
    const { services } = await createStoreWithContent(INVALID_CONTENT);
    const store = await launchStore(services);
    expect(selectSettingsProblem(store.getState())?.code).toBe(
      'settings_invalid',
    );
    expect(getViewNames(store)).toEqual(STARTER_NAMES);
  });

  test('is not overwritten by a save, which reports it', async () => {
    const { store, vaultFs } = await createStoreWithContent(INVALID_CONTENT);
    await expect(
      store.dispatch(saveView(createView('A'))).unwrap(),
    ).rejects.toMatchObject({ code: 'settings_invalid' });
    expect(vaultFs.getContent(SETTINGS_PATH)).toBe(INVALID_CONTENT);
    expect(selectSettingsProblem(store.getState())).not.toBeNull();
  });

  test('is restored from the last good copy, and its content is kept beside it', async () => {
    const { store, vaultFs } = await createStoreWithContent(INVALID_CONTENT);
    await store.dispatch(refreshVault());
    await store.dispatch(restoreSettings());
    expect(selectSettingsProblem(store.getState())).toBeNull();
    expect(getViewNames(store)).toEqual(STARTER_NAMES);
    expect(vaultFs.getPaths().map(path => vaultFs.getContent(path))).toContain(
      INVALID_CONTENT,
    );
  });

  test.each([
    ['was repaired meanwhile', '{"views": [{"name": "Repaired"}]}'],
    ['is of a newer version', '{"version": 2, "views": {}}'],
  ])('is not restored if it %s', async (_, content) => {
    const { store, vaultFs } = await createStoreWithContent(content);
    await store.dispatch(restoreSettings());
    expect(vaultFs.getContent(SETTINGS_PATH)).toBe(content);
  });
});

test('a save recreates a deleted settings file with the last good views', async () => {
  const { store, vaultFs } = await createReadyStore();
  vaultFs.removeFile(SETTINGS_PATH);
  await store.dispatch(saveView(createView('A')));
  expect(getViewNames(store)).toEqual([...STARTER_NAMES, 'A']);
  expect(selectSettingsProblem(store.getState())).toBeNull();
});
