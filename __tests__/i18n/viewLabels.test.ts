import { TEMPLATE_IDS } from '../../src/core/views/templates';
import {
  createTemplateView,
  formatGroupLabel,
  summarizeView,
} from '../../src/i18n/viewLabels';
import { TODAY } from '../../test/FakeClock';
import { createTestView, getMatchingNames } from '../../test/viewResults';

test('each template has a name and a summary', () => {
  const views = TEMPLATE_IDS.map(createTemplateView);
  expect(views.map(view => [view.name, summarizeView(view)])).toEqual([
    ['Today', 'Due today or earlier'],
    ['This week', 'Due within a week'],
    ['High priority', 'Priority above medium'],
    ['No date', 'No date'],
  ]);
});

test('Today lists overdue tasks, and uses the scheduled date of a task without a due date', () => {
  const lines = [
    '- [ ] late 📅 2027-01-01',
    '- [ ] planned ⏳ 2027-01-12',
    '- [ ] later ⏳ 2027-01-12 📅 2027-01-13',
  ];
  expect(getMatchingNames(createTemplateView('today'), lines)).toEqual([
    'late',
    'planned',
  ]);
});

const conditions = [
  { field: 'due', operator: 'between', value: ['today', 'in 1 week'] },
  { field: 'tag', operator: 'excludes', value: 'someday' },
];

test.each([
  [{}, 'All open tasks'],
  [{ conditions }, 'Due between today and in 1 week, not #someday'],
  [
    { conditions, combinator: 'any' },
    'Due between today and in 1 week or not #someday',
  ],
  [
    {
      conditions: [{ field: 'status', operator: 'is', value: 'in_progress' }],
      combinator: 'none',
    },
    'None of: in progress',
  ],
  ['done\n# comment\n\nlimit 3', 'Tasks query · 2 lines'],
  ['done', 'Tasks query · 1 line'],
])('summarizes %j', (definition, expectedSummary) => {
  expect(summarizeView(createTestView(definition))).toBe(expectedSummary);
});

test('a date heading reports the date that badges would repeat', () => {
  const labels = [{ kind: 'date', property: 'due', date: TODAY }];
  expect(formatGroupLabel({ labels }, TODAY)).toEqual({
    text: 'Today',
    tone: 'neutral',
    date: TODAY,
  });
});

test('the overdue heading has the error tone and keeps the badges', () => {
  expect(formatGroupLabel({ labels: [{ kind: 'overdue' }] }, TODAY)).toEqual({
    text: 'Overdue',
    tone: 'error',
    date: null,
  });
});
