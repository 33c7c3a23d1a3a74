import { NO_ENTITLEMENT } from '../../../src/billing/entitlement';
import { getTimeline } from '../../../src/widgets/getTimeline';
import {
  createTaskLines,
  createTestWidgets,
  NOTE_PATH,
} from '../../../test/createTestWidgets';
import { TODAY } from '../../../test/FakeClock';

const DAY_MS = 24 * 60 * 60_000;
const note = `${createTaskLines(3, TODAY)}- [ ] Later 📅 2027-01-13\n`;

async function getModels({ environment }, family = 'rectangular') {
  const request = { widgetKey: family, family, viewIds: [], height: 72 };
  const { entries } = await getTimeline(environment, request);
  return entries.map(entry => entry.model);
}

test.each(['inline', 'circular', 'rectangular'])(
  '%s has the count and the first due tasks',
  async family => {
    const [model] = await getModels(await createTestWidgets({ note }), family);
    expect(model).toMatchObject({
      family,
      countLabel: '3',
      title: '3 due today',
      inlineText: '3 due · Task 1',
      taskTexts: ['Task 1', 'Task 2'],
    });
  },
);

test('it shows what is due in a vault without views', async () => {
  const [model] = await getModels(await createTestWidgets({ note, views: [] }));
  expect(model.countLabel).toBe('3');
});

test('it never accesses the vault', async () => {
  const widgets = await createTestWidgets({ note });
  const getVaultAccess = jest.spyOn(widgets.environment, 'getVaultAccess');
  widgets.vaultFs.setContent(NOTE_PATH, '');
  widgets.clock.advanceTime(60_000);
  expect((await getModels(widgets))[0].countLabel).toBe('3');
  expect(getVaultAccess).not.toHaveBeenCalled();
});

test('the count changes at midnight', async () => {
  const models = await getModels(await createTestWidgets({ note }));
  expect(models[1].countLabel).toBe('4');
});

test('a stale cache shows the last count', async () => {
  const widgets = await createTestWidgets({
    note,
    entitlement: { ...NO_ENTITLEMENT, active: true },
  });
  await widgets.appGroupStore.deleteEntry('index/manifest.json');
  widgets.clock.advanceTime(30 * DAY_MS);
  expect((await getModels(widgets))[0].countLabel).toBe('4');
});

test('a completed task leaves the count', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Task 1');
  expect((await getModels(widgets))[0].inlineText).toBe('2 due · Task 2');
});

test('nothing due is said in words', async () => {
  const [model] = await getModels(await createTestWidgets());
  expect(model).toMatchObject({
    countLabel: '0',
    inlineText: 'Nothing due today',
  });
});

test('without an entitlement it shows no task', async () => {
  const widgets = await createTestWidgets({
    note,
    entitlement: NO_ENTITLEMENT,
  });
  expect((await getModels(widgets))[0]).toMatchObject({
    icon: 'lock',
    title: 'Subscribe to use widgets',
    taskTexts: [],
    url: 'checkline://paywall',
  });
});
