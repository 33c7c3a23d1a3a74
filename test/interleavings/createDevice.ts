import { createView } from '../../src/core/views/templates';
import type { AppServices } from '../../src/services/AppServices';
import { createAppStore } from '../../src/store/createStore';
import { refreshVault } from '../../src/store/refreshVault';
import { CLAIM_TIMEOUT_MS } from '../../src/widgets/queue/drainQueue';
import { VaultError } from '../../src/vault/VaultError';
import type { WidgetEnvironment } from '../../src/widgets/WidgetEnvironment';
import { createProcess, createTestWidgets } from '../createTestWidgets';
import { EditLog, type Edit } from './EditLog';
import { getName, INBOX_PATH, INITIAL_FILES, readLines } from './noteModel';
import type { Scheduler } from './Scheduler';

const LONG_DELAY = 600;

export const OPEN_TASKS_VIEW = createView({ name: 'Open' });

/** One vault and app group, shared by the app and by short-lived processes. */
export async function createDevice(scheduler: Scheduler) {
  const widgets = await createTestWidgets({
    files: INITIAL_FILES,
    views: [OPEN_TASKS_VIEW],
    settings: { capture: { mode: 'inbox', inboxPath: INBOX_PATH } },
  });
  const state = {
    /** While it is `false`, calls are neither delayed nor failed. */
    isInterleaving: false,
    hasKills: scheduler.chooseBoolean(0.3),
    hasWriteFailures: scheduler.chooseBoolean(0.2),
    suspensionCount: scheduler.chooseItem([0, 0, 1, 3]),
    hasInterruptedWrite: false,
    nameCount: 0,
  };

  async function interleaveCall(methodName: string, path: string) {
    if (!state.isInterleaving) return;
    if (!path.includes('shard')) {
      if (scheduler.chooseBoolean(0.5)) await scheduler.delayStep();
    } else if (
      scheduler.chooseBoolean(methodName === 'readEntry' ? 0.01 : 0.5)
    ) {
      // Most calls read empty shards. A late write of a shard is the one that matters.
      await scheduler.delayStep(LONG_DELAY);
    }
    const canFail = state.hasWriteFailures && methodName === 'replaceFile';
    if (canFail && scheduler.chooseBoolean(0.3)) {
      throw new VaultError('disk_full', path);
    }
  }

  /** Outlasts the process's claim, so that another one takes over its action. */
  async function suspendProcess() {
    state.suspensionCount--;
    widgets.clock.advanceTime(CLAIM_TIMEOUT_MS);
    await scheduler.delayStep(LONG_DELAY);
  }

  /** Resolves to `null` if the process is killed before `operation` ends. */
  function runProcess<Result>(
    operation: (environment: WidgetEnvironment) => Promise<Result>,
  ): Promise<Result | null> {
    return new Promise((resolve, reject) => {
      let isKilled = false;
      let previousMethodName = '';
      const environment = createProcess(widgets, async (methodName, path) => {
        await interleaveCall(methodName, path);
        const isAtWrite = [methodName, previousMethodName].includes(
          'replaceFile',
        );
        previousMethodName = methodName;
        isKilled ||=
          state.hasKills && scheduler.chooseBoolean(isAtWrite ? 0.2 : 0.003);
        state.hasInterruptedWrite ||=
          isAtWrite && (isKilled || state.suspensionCount > 0);
        if (isKilled) await new Promise(() => resolve(null));
        if (isAtWrite && state.suspensionCount > 0) await suspendProcess();
      });
      operation(environment).then(resolve, reject);
    });
  }

  const appProcess = createProcess(widgets, interleaveCall);
  const store = createAppStore({
    appGroupStore: appProcess.appGroupStore,
    clock: widgets.clock,
    deviceStorage: { setItem: async () => {} },
    vaultPicker: { restoreVault: appProcess.getVaultAccess },
    widgetReloader: { reloadWidgets: async () => {} },
  } as AppServices);
  await store.dispatch(refreshVault()).unwrap();

  const editLog = new EditLog();
  for (const name of new Set(readLines(widgets.vaultFs).map(getName))) {
    if (name) editLog.addOutcome({ name, kind: 'add' });
  }
  return {
    ...widgets,
    scheduler,
    state,
    store,
    editLog,
    runProcess,
    /** Every edit that an actor asked for; a double tap counts once. */
    requests: [] as Edit[],
    /** The requests whose process ran to its end, and so stored an action. */
    storedRequests: [] as Edit[],
    /** The Undo taps that ran to their end. */
    undoTaps: [] as { actionId: string; time: number }[],
    createName: (prefix: string) => `${prefix}${++state.nameCount}`,
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
