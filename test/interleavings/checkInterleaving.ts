import { deepStrictEqual, strictEqual } from 'node:assert';
import { refreshVault } from '../../src/store/refreshVault';
import { reloadFromCache } from '../../src/store/syncThunks';
import { selectAllTasks } from '../../src/store/taskSelectors';
import { loadIndex } from '../../src/vault/index/loadIndex';
import { readCachedConfig } from '../../src/vault/settings/vaultConfig';
import { readActions } from '../../src/widgets/queue/ActionRecord';
import {
  CLAIM_TIMEOUT_MS,
  drainQueue,
} from '../../src/widgets/queue/drainQueue';
import { loadViewContent } from '../../src/widgets/snapshots/loadViewContent';
import { MEDIUM } from '../createTestWidgets';
import { TODAY } from '../FakeClock';
import {
  captureInApp,
  changeTaskInApp,
  changeTaskInWidget,
  drainInMenuBar,
  editOutside,
  refreshApp,
  shareItem,
} from './actors';
import { checkQueue, logQueueOutcomes } from './checkQueue';
import { createDevice, OPEN_TASKS_VIEW, type Device } from './createDevice';
import { findMalformedLines, readLines } from './noteModel';
import type { Scheduler } from './Scheduler';

const OPERATION_COUNTS = [1, 1, 2];

/** The operations of which an actor runs a random sequence. */
type Actor = ((device: Device) => Promise<void>)[];

function createWidgetActor(widgetKey: string): Actor {
  return [device => changeTaskInWidget(device, { ...MEDIUM, widgetKey })];
}

async function runActors(device: Device, actors: Actor[]) {
  const { scheduler, state } = device;
  state.isInterleaving = true;
  await Promise.all([
    ...actors.map(async operations => {
      const operationCount = scheduler.chooseItem(OPERATION_COUNTS);
      for (let index = 0; index < operationCount; index++) {
        await scheduler.delayStep();
        await scheduler.chooseItem(operations)(device);
      }
    }),
    scheduler.runSteps(),
  ]);
  state.isInterleaving = false;
}

async function checkCaches({ store, appGroupStore, vaultFs }: Device) {
  const taskLines = readLines(vaultFs)
    .filter(line => line.startsWith('- ['))
    .sort();
  const tasks = selectAllTasks(store.getState());
  deepStrictEqual(tasks.map(task => task.rawLine).sort(), taskLines);

  const config = await readCachedConfig(appGroupStore);
  const { shards } = await loadIndex(appGroupStore, config, null);
  const indexedTasks = shards.flatMap(shard => shard.tasks);
  deepStrictEqual(indexedTasks.map(task => task.rawLine).sort(), taskLines);

  const { days } = await loadViewContent(
    { store: appGroupStore, config, today: TODAY, shouldRefill: false },
    OPEN_TASKS_VIEW,
  );
  deepStrictEqual(
    days[0].rows.map(row => row.task.rawLine).sort(),
    taskLines.filter(line => line.startsWith('- [ ]')),
  );
}

/** Rejects if an edit is lost or applied twice, or if a cache stays stale. */
export async function checkInterleaving(scheduler: Scheduler) {
  const device = await createDevice(scheduler);
  const hasEditor = scheduler.chooseBoolean(0.6);
  await runActors(device, [
    [changeTaskInApp, changeTaskInApp, captureInApp, refreshApp],
    createWidgetActor('first'),
    createWidgetActor('second'),
    [shareItem, drainInMenuBar],
    ...(hasEditor ? [[editOutside]] : []),
  ]);

  const { store, clock, environment, appGroupStore, vault, vaultFs } = device;
  clock.advanceTime(CLAIM_TIMEOUT_MS);
  strictEqual((await drainQueue(environment)).queuedCount, 0);
  const actions = await readActions(appGroupStore, vault.id);
  checkQueue(device, actions);
  logQueueOutcomes(device, actions);
  deepStrictEqual(findMalformedLines(readLines(vaultFs)), []);
  deepStrictEqual(device.editLog.findMismatches(readLines(vaultFs)), []);

  // A scan would hide a stale index, so it runs only where one is needed.
  const needsScan = hasEditor || device.state.hasKills;
  await store.dispatch(needsScan ? refreshVault() : reloadFromCache()).unwrap();
  await checkCaches(device);
}
