import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { createAppStore } from '../../src/store/createStore';
import { selectToday } from '../../src/store/sessionSlice';
import { useAppLifecycle } from '../../src/store/useAppLifecycle';
import {
  createReadyStore,
  getTaskTexts,
  launchStore,
} from '../../test/createTestStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTimers(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderLifecycle() {
  const { services, vaultFs } = await createReadyStore({
    files: { 'Home.md': '- [ ] Pay rent' },
  });
  const store = createAppStore(services);
  await renderHook(() => useAppLifecycle(services), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await advanceTimers();
  return { store, services, vaultFs };
}

test('refreshes when the app enters the foreground', async () => {
  const { store, vaultFs } = await renderLifecycle();
  vaultFs.setContent('Home.md', '- [ ] Edited');
  const [, notifyListener] = jest.mocked(AppState.addEventListener).mock
    .lastCall!;
  notifyListener('active');
  await advanceTimers();
  expect(getTaskTexts(store)).toEqual(['Edited']);
});

test('reloads when another process changes the index', async () => {
  const { store, services, vaultFs } = await renderLifecycle();
  vaultFs.setContent('Home.md', '- [ ] Edited');
  await launchStore(services);
  services.externalChanges.emit();
  await advanceTimers();
  expect(getTaskTexts(store)).toEqual(['Edited']);
});

test('notices a new date within a minute', async () => {
  const { store, services } = await renderLifecycle();
  services.clock.advanceTime(24 * 60 * 60 * 1000);
  await advanceTimers(60_000);
  expect(selectToday(store.getState())).toBe('2027-01-13');
});
