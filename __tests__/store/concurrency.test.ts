import fc from 'fast-check';
import { refreshVault } from '../../src/store/refreshVault';
import { reloadFromCache } from '../../src/store/syncThunks';
import { selectAllTasks } from '../../src/store/taskSelectors';
import { performTaskAction } from '../../src/store/taskThunks';
import {
  createReadyStore,
  flushBackgroundWork,
  getTask,
  launchStore,
} from '../../test/createTestStore';

const TEXTS = ['One', 'Two', 'Three'];
const files = { 'Home.md': TEXTS.map(text => `- [ ] ${text}\n`).join('') };

/** Delays each result by the next number of microtasks in `delays`. */
function delayResults(target, method: string, delays: Iterator<number>) {
  const original = target[method].bind(target);
  target[method] = async (...parameters) => {
    const result = await original(...parameters);
    for (let count = delays.next().value; count > 0; count--) await null;
    return result;
  };
}

test('concurrent actions and scans in two processes lose no edit and leave no stale task', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.infiniteStream(fc.constantFrom(0, 3, 40, 400)),
      async delayStream => {
        const { store, services, vaultFs } = await createReadyStore({ files });
        const otherStore = await launchStore(services);
        const tasks = TEXTS.map(text => getTask(store, text));
        vaultFs.setContent('Home.md', files['Home.md']);
        const delays = delayStream[Symbol.iterator]();
        delayResults(vaultFs, 'readFile', delays);
        delayResults(vaultFs, 'replaceFile', delays);
        delayResults(services.appGroupStore, 'replaceEntry', delays);

        await Promise.all([
          store.dispatch(refreshVault()),
          otherStore.dispatch(refreshVault()),
          ...tasks.map(async (task, index) => {
            for (let count = delays.next().value * 3; count > 0; count--)
              await null;
            const action = performTaskAction({
              task,
              action: { kind: 'complete' },
            });
            await (index === 0 ? otherStore : store).dispatch(action).unwrap();
          }),
        ]);
        await flushBackgroundWork();
        await store.dispatch(reloadFromCache());

        const expectedLines = TEXTS.map(text => `- [x] ${text} ✅ 2027-01-12`);
        expect(vaultFs.getContent('Home.md')).toBe(
          `${expectedLines.join('\n')}\n`,
        );
        expect(
          selectAllTasks(store.getState()).map(task => task.rawLine),
        ).toEqual(expectedLines);
      },
    ),
    { numRuns: 25 },
  );
});
