import {
  selectDevicePrefs,
  setRowCount,
  setTextSize,
} from '../../src/store/devicePrefsSlice';
import {
  DEFAULT_WIDGET_PREFS,
  readWidgetPrefs,
} from '../../src/widgets/widgetPrefs';
import { createTestServices } from '../../test/createTestServices';
import { launchStore } from '../../test/createTestStore';

test('changes are mirrored to the app group and reload the widgets', async () => {
  const services = createTestServices();
  const store = await launchStore(services);
  services.widgetReloader.reloadWidgets.mockClear();
  await Promise.all([
    store.dispatch(setTextSize('L')),
    store.dispatch(setRowCount(5)),
  ]);
  expect(await readWidgetPrefs(services.appGroupStore)).toEqual({
    textSize: 'L',
    rowCount: 5,
  });
  expect(services.widgetReloader.reloadWidgets).toHaveBeenCalled();
});

test.each([
  [2, 3],
  [13, 12],
])('a row count of %d becomes %d', async (rowCount, expectedCount) => {
  const store = await launchStore(createTestServices());
  await store.dispatch(setRowCount(rowCount));
  expect(selectDevicePrefs(store.getState()).rowCount).toBe(expectedCount);
});

test('corrupt stored preferences give the defaults', async () => {
  const services = createTestServices();
  await services.deviceStorage.setItem('devicePrefs', '{"rowCount":');
  expect(selectDevicePrefs((await launchStore(services)).getState())).toEqual(
    DEFAULT_WIDGET_PREFS,
  );
});
