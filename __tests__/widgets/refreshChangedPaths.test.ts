import { SETTINGS_PATH } from '../../src/vault/settings/settingsSchema';
import { refreshChangedPaths } from '../../src/widgets/refreshChangedPaths';
import {
  createTestWidgets,
  getRowTexts,
  NOTE_PATH,
  TODAY_VIEW,
} from '../../test/createTestWidgets';
import { TODAY } from '../../test/FakeClock';

const note = `- [ ] Pay rent 📅 ${TODAY}\n`;

async function reportEdit(widgets, path, content) {
  widgets.vaultFs.setContent(path, content);
  const result = await refreshChangedPaths(widgets.environment, [path]);
  return result.hasVisibleChange;
}

test('an edited task is a visible change, found by reading its note', async () => {
  const widgets = await createTestWidgets({
    files: { [NOTE_PATH]: note, 'Other.md': 'Prose' },
  });
  const readFile = jest.spyOn(widgets.vaultFs, 'readFile');
  expect(
    await reportEdit(widgets, NOTE_PATH, note.replace('rent', 'tax')),
  ).toBe(true);
  expect(getRowTexts(await widgets.getPane())).toEqual(['Pay tax']);
  expect(readFile).not.toHaveBeenCalledWith('Other.md');
});

test('an edited note needs only its own shard', async () => {
  const widgets = await createTestWidgets({ note });
  const readEntry = jest.spyOn(widgets.appGroupStore, 'readEntry');
  await reportEdit(widgets, NOTE_PATH, note.replace('rent', 'tax'));
  const keys = readEntry.mock.calls.flat().filter(key => /shard/.test(key));
  expect(new Set(keys).size).toBe(1);
});

test('prose that only moves a task is no visible change', async () => {
  const widgets = await createTestWidgets({ note });
  expect(await reportEdit(widgets, NOTE_PATH, `Prose\n\n${note}`)).toBe(false);
});

test('a change that a timeline saw first is still reported', async () => {
  const widgets = await createTestWidgets({ note });
  widgets.vaultFs.setContent(NOTE_PATH, '');
  widgets.clock.advanceTime(60_000);
  await widgets.getPane();
  expect(await refreshChangedPaths(widgets.environment, [NOTE_PATH])).toEqual({
    hasVisibleChange: true,
  });
});

test('a renamed note keeps one row', async () => {
  const widgets = await createTestWidgets({ note });
  widgets.vaultFs.removeFile(NOTE_PATH);
  widgets.vaultFs.setContent('Home/Bills.md', note);
  await refreshChangedPaths(widgets.environment, [NOTE_PATH, 'Home']);
  expect(getRowTexts(await widgets.getPane())).toEqual(['Pay rent']);
});

test('an event in a hidden directory reads no shard', async () => {
  const widgets = await createTestWidgets({ note });
  const readEntry = jest.spyOn(widgets.appGroupStore, 'readEntry');
  expect(await reportEdit(widgets, '.obsidian/workspace.json', '{}')).toBe(
    false,
  );
  expect(readEntry).not.toHaveBeenCalledWith(expect.stringContaining('shard'));
});

test('a new global filter applies to every note', async () => {
  const widgets = await createTestWidgets({ note });
  const settings = { version: 1, views: [TODAY_VIEW], globalFilter: '#task' };
  expect(
    await reportEdit(widgets, SETTINGS_PATH, JSON.stringify(settings)),
  ).toBe(true);
  expect(await widgets.getPane()).toMatchObject({ title: 'All done' });
});

test('the snapshots of a deleted view are removed', async () => {
  const widgets = await createTestWidgets({ note });
  const listSnapshots = () =>
    widgets.appGroupStore.listEntries('widgets/snapshots');
  const { length: initialCount } = await listSnapshots();
  const settings = { version: 1, views: [TODAY_VIEW] };
  await reportEdit(widgets, SETTINGS_PATH, JSON.stringify(settings));
  expect(await listSnapshots()).toHaveLength(initialCount - 1);
});
