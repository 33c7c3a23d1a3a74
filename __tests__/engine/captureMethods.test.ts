import {
  getCapturePreviewModel,
  saveCapture,
} from '../../src/engine/captureMethods';
import { getPriorityTone } from '../../src/i18n/taskLabels';
import { SETTINGS_PATH } from '../../src/vault/settings/settingsSchema';
import { drainQueue } from '../../src/widgets/queue/drainQueue';
import { refreshChangedPaths } from '../../src/widgets/refreshChangedPaths';
import { createTestWidgets, getRowTexts } from '../../test/createTestWidgets';
import { TODAY } from '../../test/FakeClock';

const DAILY_PATH = `${TODAY}.md`;
const page = { kind: 'page', url: 'https://example.com/a', title: 'Recipe' };
const input = { sharedItem: null, text: 'Buy milk today' };
const missingDirectory = { capture: { dailyFolder: 'Missing' } };

test('the preview of a shared page has the line, chips and destination', async () => {
  const { environment } = await createTestWidgets();
  const text = 'fri #food !high';
  expect(
    await getCapturePreviewModel(environment, { sharedItem: page, text }),
  ).toMatchObject({
    linkTitle: 'Recipe',
    line: '- [ ] [Recipe](https://example.com/a) #food ⏫ 📅 2027-01-15',
    chips: [
      { kind: 'date' },
      { kind: 'tag' },
      { kind: 'priority', tone: getPriorityTone('high') },
    ],
    destinationPath: DAILY_PATH,
    canSave: true,
  });
});

test('before setup nothing can be saved', async () => {
  const { environment, appGroupStore } = await createTestWidgets();
  appGroupStore.entries.clear();
  expect(await getCapturePreviewModel(environment, input)).toMatchObject({
    canSave: false,
    errorMessage: expect.stringContaining('choose your vault'),
  });
  expect((await saveCapture(environment, input)).status).toBe('failed');
});

test('a saved task is in its note and in the widgets', async () => {
  const widgets = await createTestWidgets();
  expect(await saveCapture(widgets.environment, input)).toEqual({
    status: 'saved',
    message: `Added to ${TODAY}`,
  });
  expect(widgets.vaultFs.getContent(DAILY_PATH)).toContain('- [ ] Buy milk');
  expect(getRowTexts(await widgets.getPane())).toEqual(['Buy milk']);
});

test('empty text is not saved', async () => {
  const { environment } = await createTestWidgets();
  const result = await saveCapture(environment, {
    sharedItem: null,
    text: ' ',
  });
  expect(result.status).toBe('failed');
});

test('a missing directory fails the save and leaves nothing queued', async () => {
  const { environment } = await createTestWidgets({
    settings: missingDirectory,
  });
  expect(await saveCapture(environment, input)).toEqual({
    status: 'failed',
    message: expect.stringContaining('Missing'),
  });
  expect((await drainQueue(environment)).queuedCount).toBe(0);
});

async function queueCapture(settings = {}) {
  const widgets = await createTestWidgets({ settings });
  widgets.setAccess({ status: 'delegated' });
  expect((await saveCapture(widgets.environment, input)).status).toBe('queued');
  widgets.setAccess({ status: 'ready', vault: widgets.vault });
  return widgets;
}

test('a queued capture goes to the daily note of the day it was shared', async () => {
  const widgets = await queueCapture();
  widgets.clock.advanceTime(3 * 24 * 60 * 60_000);
  await drainQueue(widgets.environment);
  expect(widgets.vaultFs.getContent(DAILY_PATH)).toContain('Buy milk');
});

test('a queued capture waits until its destination is corrected', async () => {
  const { environment, vaultFs } = await queueCapture(missingDirectory);
  expect((await drainQueue(environment)).errorMessage).toContain('Missing');
  vaultFs.setContent(SETTINGS_PATH, '{"version":1}');
  await refreshChangedPaths(environment, [SETTINGS_PATH]);
  await drainQueue(environment);
  expect(vaultFs.getContent(DAILY_PATH)).toContain('Buy milk');
});
