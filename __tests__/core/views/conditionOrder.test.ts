import {
  getErrors,
  getGroups,
  getOrderedNames,
} from '../../../test/viewResults';

const NOTES = {
  'Work/Plan.md': [
    '- [ ] older 📅 2027-01-02 #Work',
    '## **Launch**',
    '- [ ] today 🔽 ⏳ 2027-01-12 #work #calls',
  ],
  'Home/Plan.md': ['- [ ] late ⏫ 📅 2027-01-11'],
  'Inbox.md': ['- [ ] undated ⏫'],
};

test.each([
  ['date', 'asc', ['older', 'late', 'today', 'undated']],
  ['date', 'desc', ['today', 'late', 'older', 'undated']],
  ['priority', 'desc', ['today', 'older', 'late', 'undated']],
  ['text', 'asc', ['late', 'older', 'today', 'undated']],
  ['folder', 'asc', ['undated', 'late', 'older', 'today']],
  ['note', 'asc', ['undated', 'late', 'older', 'today']],
  ['heading', 'asc', ['today', 'late', 'older', 'undated']],
  ['tag', 'desc', ['older', 'today', 'late', 'undated']],
])('sorts by %s %s, with absent values last', (key, dir, expectedNames) => {
  expect(getOrderedNames({ sort: [{ key, dir }] }, NOTES)).toEqual(
    expectedNames,
  );
});

test('a later sort rule breaks the ties of an earlier one', () => {
  const sort = [
    { key: 'priority', dir: 'asc' },
    { key: 'text', dir: 'desc' },
  ];
  expect(getOrderedNames({ sort }, NOTES)).toEqual([
    'undated',
    'late',
    'older',
    'today',
  ]);
});

test.each([
  [
    'date',
    [
      ['Overdue', 'late', 'older'],
      ['Today', 'today'],
      ['No date', 'undated'],
    ],
  ],
  [
    'note',
    [
      ['Inbox', 'undated'],
      ['Plan', 'late'],
      ['Plan', 'older', 'today'],
    ],
  ],
  [
    'folder',
    [
      ['Top level', 'undated'],
      ['Home', 'late'],
      ['Work', 'older', 'today'],
    ],
  ],
  [
    'heading',
    [
      ['Launch', 'today'],
      ['No heading', 'late', 'older', 'undated'],
    ],
  ],
  [
    'priority',
    [
      ['High priority', 'late', 'undated'],
      ['Normal priority', 'older'],
      ['Low priority', 'today'],
    ],
  ],
  [
    'tag',
    [
      ['#calls', 'today'],
      ['#work', 'older', 'today'],
      ['No tags', 'late', 'undated'],
    ],
  ],
])('groups by %s', (groupBy, expectedGroups) => {
  expect(getGroups({ groupBy }, NOTES)).toEqual(expectedGroups);
});

test('a finished task with a past date is not overdue', () => {
  const conditions = [{ field: 'status', operator: 'is', value: 'done' }];
  expect(
    getGroups({ conditions, groupBy: 'due' }, ['- [x] paid 📅 2027-01-11']),
  ).toEqual([['Yesterday', 'paid']]);
});

test('unknown sort and group keys fail the view', () => {
  const view = { sort: [{ key: 'colour', dir: 'asc' }], groupBy: 'toString' };
  expect(getErrors(view).map(error => error.code)).toEqual([
    'unknown_sort_key',
    'unknown_group_key',
  ]);
});
