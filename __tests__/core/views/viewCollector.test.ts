import fc from 'fast-check';
import { compileView } from '../../../src/core/views/compileView';
import {
  addDependencies,
  createDependencyIndex,
} from '../../../src/core/views/dependencies';
import { evaluateView } from '../../../src/core/views/evaluateView';
import { createViewCollector } from '../../../src/core/views/viewCollector';
import { createTestView, parseNotes } from '../../../test/viewResults';
import { TASK_CONTEXT } from '../../../test/taskContext';

const ROW_COUNT = 7;
const taskLine = fc
  .tuple(
    fc.constantFrom('- [ ] a', '- [ ] b', '- [/] c', '- [x] d'),
    fc.subarray(['#x', '#y', '⏫', '📅 2027-01-13', '🆔 k', '⛔ k']),
  )
  .map(([start, fields]) => [start, ...fields].join(' '));
const [noteLines] = fc.sample(
  fc.array(fc.array(taskLine, { minLength: 20, maxLength: 20 }), {
    minLength: 40,
    maxLength: 40,
  }),
  1,
);
const batches = noteLines.map((lines, index) =>
  parseNotes({ [`Note ${index}.md`]: lines }),
);

function listRows(groups) {
  return groups.flatMap(group => group.tasks.map(task => [group.key, task.id]));
}

test.each([
  'not done',
  'group by tags reverse\nsort by description',
  'is not blocked\ngroup by filename',
  'limit 30\ngroup by status',
  'group by tags\ngroup by due\nlimit groups 2',
  'limit 300\ngroup by path\nlimit groups 3',
])(
  'batches in reverse order give the count and first rows of evaluateView: %j',
  query => {
    const view = createTestView(query);
    const dependencies = createDependencyIndex();
    batches.forEach(tasks => addDependencies(dependencies, tasks));
    const { compiledView } = compileView(view, TASK_CONTEXT);
    const collector = createViewCollector(
      compiledView,
      ROW_COUNT,
      dependencies,
    );

    [...batches].reverse().forEach(collector.addTasks);

    const actual = collector.getMatches();
    const expected = evaluateView(view, batches.flat(), TASK_CONTEXT);
    expect(actual.taskCount).toBe(expected.taskCount);
    expect(listRows(actual.groups)).toEqual(
      listRows(expected.groups).slice(0, ROW_COUNT),
    );
  },
);
