import { NO_ENTITLEMENT } from '../../../src/billing/entitlement';
import { createView } from '../../../src/core/views/templates';
import { VaultError } from '../../../src/vault/VaultError';
import {
  createTestWidgets,
  getRowTexts,
  MEDIUM,
} from '../../../test/createTestWidgets';
import { TODAY } from '../../../test/FakeClock';

const note = `- [ ] Pay rent 📅 ${TODAY}\n`;

function deleteEntries({ appGroupStore: { entries } }, keyPattern) {
  for (const key of entries.keys())
    if (keyPattern.test(key)) entries.delete(key);
}

test('without an entitlement the message leads to the paywall', async () => {
  const widgets = await createTestWidgets({
    note,
    entitlement: NO_ENTITLEMENT,
  });
  expect(await widgets.getPane()).toMatchObject({
    kind: 'message',
    title: 'Subscribe to use widgets',
    tap: { kind: 'link', url: 'checkline://paywall' },
  });
});

test('without a vault the widget asks for one', async () => {
  const widgets = await createTestWidgets({ note });
  widgets.setAccess({ status: 'none' });
  expect(await widgets.getPane()).toMatchObject({ title: 'Choose your vault' });
});

test('an unreachable vault keeps the cached rows under a notice', async () => {
  const widgets = await createTestWidgets({ note });
  widgets.setAccess({ status: 'unreachable' });
  const pane = await widgets.getPane();
  expect(getRowTexts(pane)).toEqual(['Pay rent']);
  expect(pane.header.button.label).toBe('Vault unavailable');
});

test('a vault that cannot be listed is unreachable, not empty', async () => {
  const widgets = await createTestWidgets({ note });
  jest
    .spyOn(widgets.vaultFs, 'listDirectory')
    .mockRejectedValue(new VaultError('permission_denied', ''));
  widgets.clock.advanceTime(60_000);
  const pane = await widgets.getPane();
  expect(getRowTexts(pane)).toEqual(['Pay rent']);
  expect(pane.header.button.label).toBe('Vault unavailable');
});

test('an unreachable vault without a cache is a message', async () => {
  const widgets = await createTestWidgets({ note });
  deleteEntries(widgets, /^index|snapshots/);
  widgets.setAccess({ status: 'unreachable' });
  expect(await widgets.getPane()).toMatchObject({
    kind: 'message',
    title: 'Vault unavailable',
  });
});

test('before the index is built the widget is loading', async () => {
  const widgets = await createTestWidgets({ note });
  deleteEntries(widgets, /^index|snapshots/);
  widgets.setAccess({ status: 'delegated' });
  expect(await widgets.getPane()).toMatchObject({
    title: 'Reading your notes',
  });
});

test('without views the widget says so', async () => {
  const widgets = await createTestWidgets({ note, views: [] });
  expect(await widgets.getPane()).toMatchObject({ title: 'No views yet' });
});

test('a tap on a deleted view shows the first view', async () => {
  const widgets = await createTestWidgets({ note });
  const request = { ...MEDIUM, viewIds: ['deleted'] };
  const pane = await widgets.getPane(request);
  expect(pane.title).toBe('View deleted');
  await widgets.sendTap(pane.tap);
  expect((await widgets.getPane(request)).header.title).toBe('Today');
});

test('an invalid query names its cause and links to the view', async () => {
  const view = createView({ id: 'bad', mode: 'query', query: 'frobnicate' });
  const widgets = await createTestWidgets({ note, views: [view] });
  expect(await widgets.getPane()).toMatchObject({
    title: 'View has an error',
    detail: expect.stringContaining('frobnicate'),
    tap: { url: 'checkline://views/bad' },
  });
});

test.each([
  ['2027-01-13', 'Next: tomorrow'],
  ['2027-01-14', 'Next: Thursday'],
  ['2027-06-01', null],
])('an empty view with a task due %s is all done', async (due, detail) => {
  const widgets = await createTestWidgets({ note: `- [ ] Later 📅 ${due}` });
  expect(await widgets.getPane()).toMatchObject({
    title: 'All done',
    detail,
    header: { countLabel: '0' },
  });
});

test('a closed task in a view has no taps', async () => {
  const views = [createView({ mode: 'query', query: 'done' })];
  const widgets = await createTestWidgets({ note: '- [x] Paid', views });
  expect((await widgets.getPane()).items).toMatchObject([
    { status: 'done', circleTap: null, rowTap: null },
  ]);
});
