import { selectCaptureError } from '../../src/store/captureSelectors';
import { undoCapture } from '../../src/store/captureThunks';
import { selectNotice } from '../../src/store/feedbackSlice';
import {
  selectSettings,
  selectSettingsProblem,
  selectViews,
} from '../../src/store/settingsSlice';
import { deleteView, restoreSettings } from '../../src/store/settingsThunks';
import { selectAllTasks } from '../../src/store/taskSelectors';
import { undoLastChange } from '../../src/store/taskThunks';
import { SETTINGS_PATH } from '../../src/vault/settings/settingsSchema';
import { VaultError } from '../../src/vault/VaultError';
import {
  createReadyStore,
  flushBackgroundWork,
  captureTask,
  completeTask,
  launchStore,
} from '../../test/createTestStore';

const DAILY_PATH = '2027-01-12.md';
const files = {
  'Home.md': '- [ ] Water plants 🔁 every week 📅 2027-01-12\n',
  [SETTINGS_PATH]: '{"views": [{"id": "a", "name": "A"}]}',
};

const FS_METHODS = [
  'listDirectory',
  'readFile',
  'replaceFile',
  'createFile',
  'createDirectory',
];
const STORE_METHODS = [
  'readEntry',
  'writeEntry',
  'replaceEntry',
  'deleteEntry',
  'listEntries',
];

const WRITES = [
  {
    name: 'a capture',
    path: DAILY_PATH,
    write: store => captureTask(store, 'Buy milk'),
  },
  {
    name: 'the undo of a capture',
    path: DAILY_PATH,
    prepare: ({ store }) => captureTask(store, 'Buy milk'),
    write: store => store.dispatch(undoCapture()),
  },
  {
    name: 'a task action',
    path: 'Home.md',
    write: store => completeTask(store, 'Water plants'),
  },
  {
    name: 'an undo',
    path: 'Home.md',
    prepare: ({ store }) => completeTask(store, 'Water plants'),
    write: store => store.dispatch(undoLastChange()),
  },
  {
    name: 'a settings save',
    path: SETTINGS_PATH,
    write: store => store.dispatch(deleteView('a')),
  },
  {
    name: 'a settings restore',
    path: SETTINGS_PATH,
    prepare: ({ vaultFs }) => vaultFs.setContent(SETTINGS_PATH, '{'),
    write: store => store.dispatch(restoreSettings()),
  },
];

/**
 * Fails the I/O call at `faultIndex`. To the files, a killed process is one in
 * which that call and all later ones fail.
 */
function injectFault(
  { vaultFs, appGroupStore },
  faultIndex: number,
  isKilled: boolean,
) {
  let callCount = 0;
  const spies = [
    ...FS_METHODS.map(method => [vaultFs, method]),
    ...STORE_METHODS.map(method => [appGroupStore, method]),
  ].map(([target, method]) => {
    const original = target[method].bind(target);
    return jest.spyOn(target, method).mockImplementation((...parameters) => {
      const callIndex = callCount++;
      return callIndex === faultIndex || (isKilled && callIndex > faultIndex)
        ? Promise.reject(new VaultError('disk_full', String(parameters[0])))
        : original(...parameters);
    });
  });
  return function removeFault() {
    spies.forEach(spy => spy.mockRestore());
    return callCount;
  };
}

async function runWrite(
  { path, prepare, write },
  faultIndex: number,
  isKilled: boolean,
) {
  const device = await createReadyStore({ files });
  await prepare?.(device);
  await flushBackgroundWork();
  const oldContent = device.vaultFs.getContent(path);
  const removeFault = injectFault(device.services, faultIndex, isKilled);
  await write(device.store);
  await flushBackgroundWork();
  const callCount = removeFault();
  return {
    ...device,
    callCount,
    oldContent,
    content: device.vaultFs.getContent(path),
  };
}

function describeState(store) {
  const state = store.getState();
  return {
    lines: selectAllTasks(state).map(task => task.rawLine),
    settings: selectSettingsProblem(state) ?? selectSettings(state),
    viewCount: selectSettingsProblem(state) ? null : selectViews(state).length,
  };
}

describe.each([
  ['a failure', false],
  ['a killed process', true],
])('%s at any step', (_, isKilled) => {
  test.each(WRITES)(
    'of $name leaves the old or the new file, and a cache that recovers',
    async write => {
      const expected = await runWrite(write, Infinity, false);
      expect(expected.content).not.toBe(expected.oldContent);

      for (let faultIndex = 0; faultIndex < expected.callCount; faultIndex++) {
        const { store, services, vaultFs, content, oldContent } =
          await runWrite(write, faultIndex, isKilled);
        expect([oldContent, expected.content]).toContain(content);
        const state = store.getState();
        const error = selectCaptureError(state) ?? selectNotice(state);
        if (content === oldContent) expect(error?.code).toBe('disk_full');

        const relaunchedStore = await launchStore(services);
        const { store: newInstallStore } = await createReadyStore({ vaultFs });
        expect(describeState(relaunchedStore)).toEqual(
          describeState(newInstallStore),
        );
      }
    },
  );
});
