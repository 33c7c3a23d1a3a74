import { saveCapture } from '../../../src/engine/captureMethods';
import { SETTINGS_PATH } from '../../../src/vault/settings/settingsSchema';
import { VaultError } from '../../../src/vault/VaultError';
import { drainQueue } from '../../../src/widgets/queue/drainQueue';
import { refreshChangedPaths } from '../../../src/widgets/refreshChangedPaths';
import {
  createTestWidgets,
  LARGE,
  NOTE_PATH,
} from '../../../test/createTestWidgets';
import { TODAY } from '../../../test/FakeClock';
import { MemoryVaultFs } from '../../../test/MemoryVaultFs';

const HOUR_MS = 60 * 60_000;
const note = `- [ ] Pay rent 📅 ${TODAY}\n`;
const completedNote = `- [x] Pay rent 📅 ${TODAY} ✅ ${TODAY}\n`;

function listActions({ appGroupStore }) {
  return appGroupStore.listEntries('widgets/actions');
}

async function queueCompletion(status = 'delegated') {
  const widgets = await createTestWidgets({ note });
  widgets.setAccess({ status });
  expect(await widgets.completeTask('Pay rent')).toEqual({ queuedCount: 1 });
  return widgets;
}

function drainWithAccess(widgets) {
  widgets.setAccess({ status: 'ready', vault: widgets.vault });
  return drainQueue(widgets.environment);
}

test('on a Mac the widget says that the app must run', async () => {
  const widgets = await queueCompletion();
  expect(await widgets.getPane(LARGE)).toMatchObject({
    header: { button: { label: 'Open Checkline to save' } },
    items: [{ status: 'done', isQueued: true, circleTap: null }],
  });
  expect(widgets.readNote()).toBe(note);
});

test('the tapped Mac widget says so on the row, beside its Undo', async () => {
  const widgets = await queueCompletion();
  expect(await widgets.getPane()).toMatchObject({
    header: { button: { label: 'Undo' } },
    items: [{ badge: { label: 'App not running' } }],
  });
});

test('a queued action is dated by its tap', async () => {
  const widgets = await queueCompletion();
  widgets.clock.advanceTime(48 * HOUR_MS);
  expect(await drainWithAccess(widgets)).toMatchObject({ changedCount: 1 });
  expect(widgets.readNote()).toBe(completedNote);
});

test('a timeline request retries a queued action', async () => {
  const widgets = await queueCompletion('unreachable');
  widgets.setAccess({ status: 'ready', vault: widgets.vault });
  widgets.clock.advanceTime(HOUR_MS);
  expect(await widgets.getPane()).toMatchObject({ title: 'All done' });
});

test('undoing a queued action cancels it', async () => {
  const widgets = await queueCompletion();
  expect(await widgets.tapHeaderButton()).toEqual({ queuedCount: 0 });
  await drainWithAccess(widgets);
  expect(widgets.readNote()).toBe(note);
});

test('repeating a cancelled action is a new action', async () => {
  const widgets = await queueCompletion();
  await widgets.tapHeaderButton();
  await widgets.completeTask('Pay rent');
  await drainWithAccess(widgets);
  expect(widgets.readNote()).toBe(completedNote);
});

test('a queued Undo shows the open row and is applied later', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Pay rent');
  widgets.setAccess({ status: 'delegated' });
  await widgets.tapHeaderButton();
  widgets.clock.advanceTime(2 * HOUR_MS);
  expect((await widgets.getPane()).items).toMatchObject([
    { status: 'todo', isQueued: true },
  ]);
  await drainWithAccess(widgets);
  expect(widgets.readNote()).toBe(note);
});

test('an Undo is applied after the clock was set back', async () => {
  const widgets = await createTestWidgets({ note });
  jest
    .spyOn(widgets.vaultFs, 'replaceFile')
    .mockRejectedValueOnce(new VaultError('io_error', NOTE_PATH));
  await widgets.completeTask('Pay rent');
  widgets.clock.advanceTime(-1000);
  expect(await widgets.tapHeaderButton()).toEqual({ queuedCount: 0 });
  expect(widgets.readNote()).toBe(note);
});

test('a capture that cannot be written blocks no tap on its note', async () => {
  const capture = { mode: 'inbox', inboxPath: NOTE_PATH };
  const widgets = await createTestWidgets({ note, settings: { capture } });
  widgets.setAccess({ status: 'delegated' });
  await saveCapture(widgets.environment, { sharedItem: null, text: 'Milk' });
  widgets.setAccess({ status: 'ready', vault: widgets.vault });
  const settings = JSON.parse(widgets.vaultFs.getContent(SETTINGS_PATH));
  settings.capture.inboxPath = 'Missing/Inbox.md';
  widgets.vaultFs.setContent(SETTINGS_PATH, JSON.stringify(settings));
  await refreshChangedPaths(widgets.environment, null);
  await widgets.completeTask('Pay rent');
  expect(widgets.readNote()).toBe(completedNote);
});

test('a tap waits while the volume of the vault is unmounted', async () => {
  const widgets = await createTestWidgets({ note });
  widgets.vaultFs.removeAllEntries();
  await widgets.completeTask('Pay rent');
  widgets.clock.advanceTime(48 * HOUR_MS);
  await drainQueue(widgets.environment);
  widgets.vaultFs.setContent(NOTE_PATH, note);
  await drainQueue(widgets.environment);
  expect(widgets.readNote()).toBe(completedNote);
});

describe('a failed write', () => {
  async function failCompletion() {
    const widgets = await createTestWidgets({ note });
    const replaceFile = jest
      .spyOn(widgets.vaultFs, 'replaceFile')
      .mockRejectedValue(new VaultError('disk_full', NOTE_PATH));
    await widgets.completeTask('Pay rent');
    return { widgets, replaceFile };
  }

  test('stays queued and reports its cause', async () => {
    const { widgets } = await failCompletion();
    expect(await drainQueue(widgets.environment)).toMatchObject({
      queuedCount: 1,
      errorMessage: expect.stringContaining('out of storage'),
    });
  });

  test('is retried by a tap on the notice, also after other edits', async () => {
    const { widgets, replaceFile } = await failCompletion();
    widgets.clock.advanceTime(60_000);
    const { button } = (await widgets.getPane()).header;
    replaceFile.mockRestore();
    widgets.vaultFs.setContent(NOTE_PATH, `# Bills\n${note}`);
    await widgets.sendTap(button.tap);
    expect(widgets.readNote()).toBe(`# Bills\n${completedNote}`);
  });

  test('is refused after a day', async () => {
    const { widgets } = await failCompletion();
    widgets.clock.advanceTime(24 * HOUR_MS);
    expect(await widgets.getPane()).toMatchObject({
      title: 'Change not saved',
    });
  });
});

describe('after a vault switch', () => {
  async function switchVault(widgets) {
    const settings = widgets.vaultFs.getContent(SETTINGS_PATH);
    const fs = new MemoryVaultFs({
      [NOTE_PATH]: note,
      [SETTINGS_PATH]: settings,
    });
    const vault = { id: 'vault-2', name: 'Other', fs };
    widgets.setAccess({ status: 'ready', vault });
    await refreshChangedPaths(widgets.environment, null);
    return fs;
  }

  test('a queued action waits for its own vault', async () => {
    const widgets = await queueCompletion();
    const otherFs = await switchVault(widgets);
    await drainQueue(widgets.environment);
    expect(otherFs.getContent(NOTE_PATH)).toBe(note);

    widgets.setAccess({ status: 'ready', vault: widgets.vault });
    await refreshChangedPaths(widgets.environment, null);
    await drainQueue(widgets.environment);
    expect(widgets.readNote()).toBe(completedNote);
  });

  test('a tap drawn for the previous vault is ignored', async () => {
    const widgets = await createTestWidgets({ note });
    const { circleTap } = await widgets.getRow('Pay rent');
    const otherFs = await switchVault(widgets);
    await widgets.sendTap(circleTap);
    expect(otherFs.getContent(NOTE_PATH)).toBe(note);
  });
});

test.each(['', '{"id":"bad","sta', 'null', '{"id":"bad","state":"queued"}'])(
  'the corrupt record %j is deleted and blocks nothing',
  async content => {
    const widgets = await queueCompletion();
    await widgets.appGroupStore.writeEntry('widgets/actions/bad.json', content);
    await drainWithAccess(widgets);
    expect(widgets.readNote()).toBe(completedNote);
    expect(await listActions(widgets)).not.toContain('bad.json');
  },
);

test('finished records are deleted after an hour', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Pay rent');
  await widgets.tapHeaderButton();
  expect(await listActions(widgets)).toHaveLength(2);
  widgets.clock.advanceTime(HOUR_MS + 1);
  await drainQueue(widgets.environment);
  expect(await listActions(widgets)).toEqual([]);
});
