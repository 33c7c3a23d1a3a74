import { SETTINGS_PATH } from '../../src/vault/settings/settingsSchema';
import { VaultError } from '../../src/vault/VaultError';
import { getTimeline } from '../../src/widgets/getTimeline';
import { SCAN_DELAY_MS } from '../../src/widgets/scanVault';
import { writeWidgetPrefs } from '../../src/widgets/widgetPrefs';
import { TRIAL_ENTITLEMENT } from '../../test/createTestServices';
import {
  createProcess,
  createTaskLines,
  createTestWidgets,
  getFirstPane,
  getRows,
  getRowTexts,
  LARGE,
  MEDIUM,
  NOTE_PATH,
  WEEK_VIEW,
} from '../../test/createTestWidgets';
import { TODAY } from '../../test/FakeClock';

const HOUR_MS = 60 * 60_000;
const note = `- [ ] Pay rent 📅 ${TODAY}\n- [ ] Call bank 📅 2027-01-13\n`;

test("the midnight entry has the next day's tasks and badges", async () => {
  const { environment } = await createTestWidgets({ note });
  const [, midnight] = (await getTimeline(environment, MEDIUM)).entries;
  expect(midnight.time).toBe(new Date('2027-01-13T00:00').getTime());
  expect(getRows(getFirstPane(midnight.model))).toMatchObject([
    { text: 'Pay rent', badge: { label: 'Yesterday' } },
    { text: 'Call bank', badge: { label: 'Today' } },
  ]);
});

test.each([
  ['2027-03-13T09:00', 23],
  ['2027-11-06T09:00', 25],
])('midnights after %s are %i hours apart', async (localDateTime, hours) => {
  const { environment } = await createTestWidgets({ note, localDateTime });
  const [, first, second] = (await getTimeline(environment, MEDIUM)).entries;
  expect(second.time - first.time).toBe(hours * HOUR_MS);
});

test('an entry removes the Undo and the changed row after 60 s', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Pay rent');
  const [, expiry] = (await getTimeline(widgets.environment, MEDIUM)).entries;
  expect(expiry.time).toBe(widgets.clock.getTime() + 60_000);
  expect(getFirstPane(expiry.model)).toMatchObject({
    title: 'All done',
    header: { button: { icon: 'add' } },
  });
});

test('the last entry is the end of the entitlement', async () => {
  const expiresAt = '2027-01-13T17:00:00.000Z';
  const entitlement = { ...TRIAL_ENTITLEMENT, expiresAt, willAutoRenew: false };
  const { environment } = await createTestWidgets({ note, entitlement });
  const { entries } = await getTimeline(environment, MEDIUM);
  expect(entries).toHaveLength(3);
  expect(entries[2].time).toBe(Date.parse(expiresAt));
  expect(getFirstPane(entries[2].model).title).toBe('Subscribe to use widgets');
});

test('the widget is right a month later without the app or the vault', async () => {
  const widgets = await createTestWidgets({ note: '- [ ] Tax 📅 2027-02-11' });
  widgets.setAccess({ status: 'delegated' });
  widgets.clock.advanceTime(30 * 24 * HOUR_MS);
  expect(getRowTexts(await widgets.getPane())).toEqual(['Tax']);
});

test('a request picks up a changed note', async () => {
  const widgets = await createTestWidgets({ note });
  widgets.vaultFs.setContent('New.md', `- [ ] Synced 📅 2027-01-01`);
  widgets.clock.advanceTime(SCAN_DELAY_MS);
  expect(getRowTexts(await widgets.getPane())).toEqual(['Synced', 'Pay rent']);
});

test('a request picks up views from another device', async () => {
  const widgets = await createTestWidgets({ note });
  const settings = { version: 1, views: [WEEK_VIEW] };
  widgets.vaultFs.setContent(SETTINGS_PATH, JSON.stringify(settings));
  widgets.clock.advanceTime(SCAN_DELAY_MS);
  expect((await widgets.getPane()).header.title).toBe('This week');
});

test('a slow scan stops at its timeout and the next ones continue it', async () => {
  const widgets = await createTestWidgets();
  for (let index = 0; index < 30; index++) {
    widgets.vaultFs.setContent(`${index}.md`, createTaskLines(1, TODAY));
  }
  const slowProcess = createProcess(widgets, (name, path) => {
    if (name === 'readFile' && path.endsWith('.md'))
      widgets.clock.advanceTime(500);
  });
  const counts = [];
  for (let request = 0; request < 6; request++) {
    widgets.clock.advanceTime(SCAN_DELAY_MS);
    const { entries } = await getTimeline(slowProcess, MEDIUM);
    counts.push(Number(getFirstPane(entries[0].model).header.countLabel));
  }
  expect(counts[0]).toBeLessThan(10);
  expect(counts.at(-1)).toBe(30);
});

test('a tap and its timeline read one note and one shard', async () => {
  const widgets = await createTestWidgets({
    files: { [NOTE_PATH]: createTaskLines(80, TODAY), 'Other.md': note },
  });
  const { circleTap } = await widgets.getRow('Task 1');
  widgets.clock.advanceTime(HOUR_MS);
  const readFile = jest.spyOn(widgets.vaultFs, 'readFile');
  const readEntry = jest.spyOn(widgets.appGroupStore, 'readEntry');
  await widgets.sendTap(circleTap);
  await widgets.getPane();
  const shardKeys = readEntry.mock.calls
    .flat()
    .filter(key => /shard/.test(key));
  expect(new Set(readFile.mock.calls.flat())).toEqual(new Set([NOTE_PATH]));
  expect(new Set(shardKeys).size).toBe(1);
});

test('the mirrored preferences set the text size and the row count', async () => {
  const widgets = await createTestWidgets({ note: createTaskLines(9, TODAY) });
  await writeWidgetPrefs(widgets.appGroupStore, { textSize: 'L', rowCount: 3 });
  const [{ model }] = (await getTimeline(widgets.environment, LARGE)).entries;
  expect(model.metrics.rowFontSize).toBe(17);
  expect(getFirstPane(model).footer.label).toBe('6 more');
});

test('any corrupt cache entry is rebuilt', async () => {
  const widgets = await createTestWidgets({ note });
  const { entries } = widgets.appGroupStore;
  for (const [key, content] of [...entries]) {
    if (key.includes('entitlement')) continue;
    entries.set(key, content.slice(0, content.length / 2));
    widgets.clock.advanceTime(SCAN_DELAY_MS);
    expect(getRowTexts(await widgets.getPane())).toEqual(['Pay rent']);
  }
});

test('a widget draws when the device is out of storage', async () => {
  const widgets = await createTestWidgets({ note });
  const fullProcess = createProcess(widgets, (name, path) => {
    if (/^(write|replace)/.test(name)) throw new VaultError('disk_full', path);
  });
  widgets.vaultFs.setContent('New.md', note);
  widgets.clock.advanceTime(24 * HOUR_MS);
  const { entries } = await getTimeline(fullProcess, MEDIUM);
  expect(getRowTexts(getFirstPane(entries[0].model))).toEqual([
    'Pay rent',
    'Call bank',
  ]);
});

test('a request leaves a vault above maxNoteCount for the app to scan', async () => {
  const widgets = await createTestWidgets({
    files: { 'First.md': '', 'Second.md': '' },
  });
  widgets.environment.scanLimits = { timeoutMs: 3_000, maxNoteCount: 1 };
  widgets.vaultFs.setContent('First.md', '- [ ] Pay rent 📅 2027-01-12\n');
  widgets.clock.advanceTime(SCAN_DELAY_MS);

  expect((await widgets.getPane()).title).toBe('All done');
});
