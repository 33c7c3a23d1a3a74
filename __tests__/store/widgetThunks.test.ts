import { enterForeground } from '../../src/store/sessionThunks';
import { selectViews } from '../../src/store/settingsSlice';
import { saveView } from '../../src/store/settingsThunks';
import { performTaskAction } from '../../src/store/taskThunks';
import { getTimeline } from '../../src/widgets/getTimeline';
import { handleTap } from '../../src/widgets/handleTap';
import {
  createReadyStore,
  flushBackgroundWork,
  getTask,
} from '../../test/createTestStore';

const files = { 'Home.md': '- [ ] Pay rent 📅 2027-01-12' };

/** The widget cannot access the vault, so it shows only what the app stored. */
async function createStoreWithWidget() {
  const { store, services } = await createReadyStore({ files });
  await flushBackgroundWork();
  const environment = {
    appGroupStore: services.appGroupStore,
    clock: services.clock,
    getVaultAccess: async () => ({ status: 'delegated' as const }),
  };
  async function getPane() {
    const { entries } = await getTimeline(environment, {
      widgetKey: 'widget',
      family: 'medium',
      viewIds: [null],
      height: 170,
    });
    return entries[0].model.panes[0];
  }
  const reloadWidgets = services.widgetReloader.reloadWidgets.mockClear();
  return { store, environment, getPane, reloadWidgets };
}

test('entering the foreground applies a queued widget tap', async () => {
  const { store, environment, getPane } = await createStoreWithWidget();
  const row = (await getPane()).items.find(item => item.kind === 'task');
  await handleTap(environment, row.circleTap.payload);
  await store.dispatch(enterForeground());
  expect(getTask(store, 'Pay rent').status).toBe('done');
});

test('a task action reaches the widgets', async () => {
  const { store, getPane, reloadWidgets } = await createStoreWithWidget();
  await store.dispatch(
    performTaskAction({
      task: getTask(store, 'Pay rent'),
      action: { kind: 'complete' },
    }),
  );
  await flushBackgroundWork();
  expect(reloadWidgets).toHaveBeenCalled();
  expect(await getPane()).toMatchObject({ icon: 'allDone' });
});

test('a saved view reaches the widgets', async () => {
  const { store, getPane, reloadWidgets } = await createStoreWithWidget();
  await store.dispatch(
    saveView({ ...selectViews(store.getState())[0], name: 'Now' }),
  );
  await flushBackgroundWork();
  expect(reloadWidgets).toHaveBeenCalled();
  expect((await getPane()).header.title).toBe('Now');
});
