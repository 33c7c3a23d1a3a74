import fc from 'fast-check';
import { addDays } from '../../../src/core/dates/isoDate';
import { parseNote } from '../../../src/core/tasks/parseNote';
import { evaluateView } from '../../../src/core/views/evaluateView';
import { createView } from '../../../src/core/views/templates';
import { indexNote } from '../../../src/vault/index/indexNote';
import {
  createTaskContext,
  readCachedConfig,
} from '../../../src/vault/settings/vaultConfig';
import { loadViewContent } from '../../../src/widgets/snapshots/loadViewContent';
import { flattenGroups } from '../../../src/widgets/snapshots/ViewContent';
import { MAX_ROW_COUNT } from '../../../src/widgets/widgetPrefs';
import {
  createTaskLines,
  createTestWidgets,
  NOTE_PATH,
  TODAY_VIEW,
  WEEK_VIEW,
} from '../../../test/createTestWidgets';
import { TODAY } from '../../../test/FakeClock';

const PATHS = ['a.md', 'A.md', 'b.md', 'Work/c.md', 'Work/d.md', 'e.md'];
const QUERIES = [
  '',
  'done\nsort by description reverse',
  'not done\ngroup by tags',
  'group by tags reverse\ngroup by priority\nsort by due',
  'not done\nlimit 5',
  'limit 50\nsort by priority',
  'limit 20\ngroup by filename',
  'limit 20\ngroup by tags\nlimit groups 2',
  'limit 101\ngroup by due',
  'group by due\nlimit groups 3',
  'not done\nis not blocked',
  'is blocking\ngroup by folder',
];

const lineArbitrary = fc
  .tuple(
    fc.constantFrom('- [ ]', '- [ ]', '- [ ]', '- [x]', '- [/]'),
    fc.constantFrom('Pay', 'pay', 'Call', 'Water'),
    fc.constantFrom('', '#home', '#work', '#home #work'),
    fc.constantFrom('', '', '⏫', '🔽'),
    fc.constantFrom('', '', '', '', '', '', '🆔 a1', '⛔ a1', '🆔 b2 ⛔ a1'),
    fc.integer({ min: -2, max: 8 }).map(days => `📅 ${addDays(TODAY, days)}`),
  )
  .map(parts => parts.filter(Boolean).join(' '));
const noteArbitrary = fc
  .array(lineArbitrary, { maxLength: 50, size: 'max' })
  .map(lines => lines.join('\n'));

function describeRows(rows) {
  return rows.map(({ groupKey, labels, task }) => [groupKey, labels, task.id]);
}

async function expectEvaluatedContent(widgets, view, today = TODAY) {
  const { appGroupStore: store, vaultFs } = widgets;
  const config = await readCachedConfig(store);
  const tasks = vaultFs
    .getPaths()
    .filter(path => path.endsWith('.md'))
    .flatMap(path =>
      parseNote(
        path,
        vaultFs.getContent(path),
        createTaskContext(config, today),
      ),
    );
  const request = { store, config, today, shouldRefill: false };
  for (const day of (await loadViewContent(request, view)).days) {
    const expected = evaluateView(
      view,
      tasks,
      createTaskContext(config, day.date),
    );
    expect(day.taskCount).toBe(expected.taskCount);
    const rowCount = Math.max(day.rows.length, MAX_ROW_COUNT);
    expect(describeRows(day.rows)).toEqual(
      describeRows(flattenGroups(expected.groups).slice(0, rowCount)),
    );
  }
}

async function writeNote({ appGroupStore, clock, vault }, path, content) {
  vault.fs.setContent(path, content);
  const config = await readCachedConfig(appGroupStore);
  await indexNote({ vault, appGroupStore, clock }, config, path);
}

test.each([
  ['Today', TODAY_VIEW],
  ['This week', WEEK_VIEW],
  ...QUERIES.map(query => [query, createView({ mode: 'query', query })]),
])('snapshots of %j equal evaluateView after any edits', (_, view) =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(...PATHS.map(() => noteArbitrary)),
      fc.array(
        fc.record({
          path: fc.constantFrom(...PATHS),
          content: fc.oneof(noteArbitrary, fc.constant('')),
          dayOffset: fc.constantFrom(0, 0, 0, 1, -1),
        }),
        { minLength: 4, maxLength: 8 },
      ),
      async (contents, edits) => {
        const files = Object.fromEntries(
          PATHS.map((path, index) => [path, contents[index]]),
        );
        const widgets = await createTestWidgets({ files, views: [view] });
        for (const { path, content, dayOffset } of edits) {
          await writeNote(widgets, path, content);
          await expectEvaluatedContent(
            widgets,
            view,
            addDays(TODAY, dayOffset),
          );
        }
      },
    ),
    { numRuns: 8 },
  ),
);

test('a snapshot that runs out of rows is rebuilt from every shard', async () => {
  const widgets = await createTestWidgets({
    files: {
      [NOTE_PATH]: createTaskLines(60, '2027-01-01'),
      'Other.md': createTaskLines(60, TODAY),
    },
  });
  await writeNote(widgets, NOTE_PATH, createTaskLines(2, '2027-01-01'));
  await expectEvaluatedContent(widgets, TODAY_VIEW);
});

test('the size of the snapshots does not grow with the vault', async () => {
  async function getSnapshotSize(taskCount) {
    const note = createTaskLines(taskCount, TODAY);
    const { appGroupStore } = await createTestWidgets({ note });
    return [...appGroupStore.entries]
      .filter(([key]) => key.startsWith('widgets/snapshots/'))
      .reduce((size, [, content]) => size + content.length, 0);
  }
  expect(await getSnapshotSize(2000)).toBeLessThan(
    1.01 * (await getSnapshotSize(100)),
  );
});
