import { draftChanged } from '../src/store/captureSlice';
import { saveCapture } from '../src/store/captureThunks';
import { createAppStore, type AppStore } from '../src/store/createStore';
import { refreshVault } from '../src/store/refreshVault';
import {
  loadScopeForm,
  saveScope,
  type ScopeValues,
} from '../src/store/scopeThunks';
import { chooseVault, startApp } from '../src/store/sessionThunks';
import { selectViews } from '../src/store/settingsSlice';
import { selectAllTasks } from '../src/store/taskSelectors';
import { performTaskAction } from '../src/store/taskThunks';
import { createTypedDraft } from './captureBuilders';
import {
  createTestServices,
  type TestDeviceOptions,
  type TestServices,
} from './createTestServices';

/** Lets the scans and widget updates that run in the background finish. */
export function flushBackgroundWork() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export async function launchStore(services: TestServices) {
  const store = createAppStore(services);
  await store.dispatch(startApp()).unwrap();
  return store;
}

/** Chooses the picker's vault and saves the prefilled scope with `scopeChange`. */
export async function completeSetup(
  store: AppStore,
  scopeChange: Partial<ScopeValues> = {},
) {
  await store.dispatch(chooseVault()).unwrap();
  const { values } = await store.dispatch(loadScopeForm()).unwrap();
  await store.dispatch(saveScope({ ...values, ...scopeChange })).unwrap();
  await store.dispatch(refreshVault()).unwrap();
}

/** A new install after its setup and first scan. */
export async function createReadyStore(
  options: TestDeviceOptions = {},
  scopeChange: Partial<ScopeValues> = {},
) {
  const services = createTestServices(options);
  const store = await launchStore(services);
  await completeSetup(store, scopeChange);
  return { store, services, vaultFs: services.vaultFs };
}

export function getTaskTexts(store: AppStore) {
  return selectAllTasks(store.getState())
    .map(({ text }) => text)
    .sort();
}

export function getViewNames(store: AppStore) {
  return selectViews(store.getState()).map(({ name }) => name);
}

export function getTask(store: AppStore, text: string) {
  const task = selectAllTasks(store.getState()).find(
    task => task.text === text,
  );
  if (!task) throw new Error(`No task has the text "${text}"`);
  return task;
}

export function completeTask(store: AppStore, text: string) {
  const task = getTask(store, text);
  return store.dispatch(
    performTaskAction({ task, action: { kind: 'complete' } }),
  );
}

export function captureTask(store: AppStore, text: string) {
  store.dispatch(draftChanged(createTypedDraft(text)));
  return store.dispatch(saveCapture({}));
}
