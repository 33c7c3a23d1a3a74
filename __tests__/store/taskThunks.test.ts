import { selectLastChange, selectNotice } from '../../src/store/feedbackSlice';
import { refreshVault } from '../../src/store/refreshVault';
import { selectAllTasks } from '../../src/store/taskSelectors';
import { performTaskAction, undoLastChange } from '../../src/store/taskThunks';
import {
  createReadyStore,
  getTask,
  getTaskTexts,
} from '../../test/createTestStore';
import {
  failPath,
  interruptRead,
  trackNoteReads,
} from '../../test/createTestVault';

const HOME = '\uFEFF- [ ] Pay rent 📅 2026-05-01\r\n- [ ] Call Sam';
const COMPLETED_HOME =
  '\uFEFF- [x] Pay rent 📅 2026-05-01 ✅ 2027-01-12\r\n- [ ] Call Sam';
const files = { 'Home.md': HOME, 'Work.md': '- [ ] Send invoice' };

function completeTask(task) {
  return performTaskAction({ task, action: { kind: 'complete' } });
}

async function createStoreAfterCompletion() {
  const device = await createReadyStore({ files });
  await device.store
    .dispatch(completeTask(getTask(device.store, 'Pay rent')))
    .unwrap();
  return device;
}

describe('completing a task', () => {
  test('edits the note and the store', async () => {
    const { store, vaultFs } = await createStoreAfterCompletion();
    expect(vaultFs.getContent('Home.md')).toBe(COMPLETED_HOME);
    expect(getTask(store, 'Pay rent').status).toBe('done');
  });

  test('reads no other note', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    const getReadNotes = trackNoteReads(vaultFs);
    await store.dispatch(completeTask(getTask(store, 'Pay rent')));
    expect(new Set(getReadNotes())).toEqual(new Set(['Home.md']));
  });

  test('keeps the identity of the other tasks and freezes none', async () => {
    const { store } = await createReadyStore({ files });
    const previousTasks = selectAllTasks(store.getState());
    await store.dispatch(completeTask(getTask(store, 'Pay rent')));
    const tasks = selectAllTasks(store.getState());
    expect(tasks.filter(task => !previousTasks.includes(task))).toMatchObject([
      { text: 'Pay rent' },
    ]);
    expect(tasks.filter(Object.isFrozen)).toEqual([]);
  });

  test('uses the date of the tap after midnight', async () => {
    const { store, services } = await createReadyStore({ files });
    services.clock.advanceTime(15 * 60 * 60 * 1000);
    await store.dispatch(completeTask(getTask(store, 'Pay rent')));
    expect(getTask(store, 'Pay rent').done).toBe('2027-01-13');
  });

  test('during a scan is not reverted by the scan', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    vaultFs.setContent('Home.md', HOME);
    interruptRead(vaultFs, 'Home.md', () =>
      store.dispatch(completeTask(getTask(store, 'Pay rent'))),
    );
    await store.dispatch(refreshVault());
    expect(getTask(store, 'Pay rent').status).toBe('done');
  });
});

describe('a task that changed since it was read', () => {
  test('is refused, and the list shows the note as it is', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    vaultFs.setContent('Home.md', '- [ ] Pay the rent');
    await store.dispatch(completeTask(getTask(store, 'Pay rent')));
    expect(vaultFs.getContent('Home.md')).toBe('- [ ] Pay the rent');
    expect(selectNotice(store.getState())?.message).toBe(
      'Task changed — refresh',
    );
    expect(getTaskTexts(store)).toEqual(['Pay the rent', 'Send invoice']);
  });

  test('is refused if its note is gone, which is not recreated', async () => {
    const { store, vaultFs } = await createReadyStore({ files });
    vaultFs.removeFile('Home.md');
    await store.dispatch(completeTask(getTask(store, 'Pay rent')));
    expect(selectNotice(store.getState())?.code).toBe('task_changed');
    expect(vaultFs.getContent('Home.md')).toBeUndefined();
  });
});

describe('a double tap on a task whose next occurrence has the same line', () => {
  const recurringFiles = { 'Home.md': '- [ ] Stretch 🔁 every day' };

  test('applies once while the first write is pending', async () => {
    const { store } = await createReadyStore({ files: recurringFiles });
    const task = getTask(store, 'Stretch');
    await Promise.all([
      store.dispatch(completeTask(task)),
      store.dispatch(completeTask(task)),
    ]);
    expect(getTaskTexts(store)).toHaveLength(2);
  });

  test.each([
    [300, 2],
    [5000, 3],
  ])('%d ms apart leaves %d tasks', async (intervalMs, expectedCount) => {
    const { store, services } = await createReadyStore({
      files: recurringFiles,
    });
    const task = getTask(store, 'Stretch');
    await store.dispatch(completeTask(task));
    services.clock.advanceTime(intervalMs);
    await store.dispatch(completeTask(task));
    expect(getTaskTexts(store)).toHaveLength(expectedCount);
  });
});

describe('undo', () => {
  test('restores the exact content and the task', async () => {
    const { store, services, vaultFs } = await createStoreAfterCompletion();
    services.clock.advanceTime(59_000);
    await store.dispatch(undoLastChange());
    expect(vaultFs.getContent('Home.md')).toBe(HOME);
    expect(getTask(store, 'Pay rent').status).toBe('todo');
  });

  test('is refused after 60 seconds', async () => {
    const { store, services, vaultFs } = await createStoreAfterCompletion();
    services.clock.advanceTime(61_000);
    await store.dispatch(undoLastChange());
    expect(vaultFs.getContent('Home.md')).toBe(COMPLETED_HOME);
    expect(selectNotice(store.getState())?.code).toBe('undo_expired');
  });

  test('is refused if the line was edited', async () => {
    const { store, vaultFs } = await createStoreAfterCompletion();
    vaultFs.setContent('Home.md', COMPLETED_HOME.replace('rent', 'bills'));
    await store.dispatch(undoLastChange());
    expect(store.getState().feedback).toMatchObject({
      lastChange: null,
      notice: { code: 'undo_conflict' },
    });
  });

  test('stays available after a failed write', async () => {
    const { store, vaultFs } = await createStoreAfterCompletion();
    failPath(vaultFs, 'replaceFile', 'Home.md', 'disk_full');
    await store.dispatch(undoLastChange());
    expect(selectLastChange(store.getState())).not.toBeNull();
    expect(selectNotice(store.getState())?.code).toBe('disk_full');
  });

  test('applies once on a double tap', async () => {
    const { store } = await createStoreAfterCompletion();
    await Promise.all([
      store.dispatch(undoLastChange()),
      store.dispatch(undoLastChange()),
    ]);
    expect(selectNotice(store.getState())).toBeNull();
  });
});
