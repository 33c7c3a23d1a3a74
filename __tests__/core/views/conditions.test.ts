import { getErrors, getMatchingNames } from '../../../test/viewResults';

function createConditions(...rows) {
  return rows.map(([field, operator, value = '']) => ({
    field,
    operator,
    value,
  }));
}

function matchCondition(row, notes) {
  return getMatchingNames({ conditions: createConditions(row) }, notes);
}

describe('date conditions', () => {
  const lines = [
    '- [ ] late 📅 2027-01-11',
    '- [ ] now 📅 2027-01-12',
    '- [ ] planned ⏳ 2027-01-12',
    '- [ ] week 📅 2027-01-19 🛫 2027-01-15',
    '- [ ] undated',
  ];

  test.each([
    [['due', 'is', 'today'], ['now']],
    [
      ['due', 'is', ' This Week '],
      ['late', 'now'],
    ],
    [['due', 'before', 'today'], ['late']],
    [['due', 'after', 'today'], ['week']],
    [
      ['due', 'between', ['today', 'in a week']],
      ['now', 'week'],
    ],
    [
      ['due', 'between', ['in 1 week', 'today']],
      ['now', 'week'],
    ],
    [
      ['due', 'has'],
      ['late', 'now', 'week'],
    ],
    [
      ['due', 'lacks'],
      ['planned', 'undated'],
    ],
    [['scheduled', 'is', '2027-01-12'], ['planned']],
    [['start', 'after', 'today'], ['week']],
    [
      ['date', 'is', 'today'],
      ['now', 'planned'],
    ],
    [['date', 'lacks'], ['undated']],
  ])('%j matches %j', (row, expectedNames) => {
    expect(matchCondition(row, lines)).toEqual(expectedNames);
  });
});

describe('tag conditions', () => {
  const lines = [
    '- [ ] exact #Home',
    '- [ ] nested #home/garden',
    '- [ ] prefixed #homework',
    '- [ ] untagged',
  ];

  test.each([
    [
      ['tag', 'includes', '#home'],
      ['exact', 'nested'],
    ],
    [
      ['tag', 'includes', 'HOME'],
      ['exact', 'nested'],
    ],
    [
      ['tag', 'excludes', 'home'],
      ['prefixed', 'untagged'],
    ],
    [['tag', 'is', 'home'], ['exact']],
    [
      ['tag', 'has'],
      ['exact', 'nested', 'prefixed'],
    ],
    [['tag', 'lacks'], ['untagged']],
    [
      ['tag', 'lacks', '#home'],
      ['prefixed', 'untagged'],
    ],
  ])('%j matches %j', (row, expectedNames) => {
    expect(matchCondition(row, lines)).toEqual(expectedNames);
  });
});

describe('priority, path, heading and text conditions', () => {
  const notes = {
    'Work/Plan.md': ['## Next steps', '- [ ] draft the (v2) plan ⏫'],
    'Homework/Café.md': ['- [ ] essay 🔽'],
    'Inbox.md': ['# Next', '- [ ] call'],
  };

  test.each([
    [['priority', 'is', 'high'], ['draft']],
    [
      ['priority', 'excludes', 'high'],
      ['call', 'essay'],
    ],
    [['priority', 'before', 'none'], ['draft']],
    [['priority', 'after', 'none'], ['essay']],
    [['priority', 'lacks'], ['call']],
    [
      ['path', 'includes', 'work'],
      ['draft', 'essay'],
    ],
    [['path', 'includes', 'Work/'], ['draft']],
    [
      ['path', 'excludes', 'Work/'],
      ['call', 'essay'],
    ],
    [['path', 'includes', 'Cafe\u0301'], ['essay']],
    [['path', 'is', 'inbox'], ['call']],
    [
      ['heading', 'includes', 'next'],
      ['call', 'draft'],
    ],
    [['heading', 'is', 'next'], ['call']],
    [['heading', 'lacks'], ['essay']],
    [['text', 'includes', '(V2)'], ['draft']],
    [
      ['text', 'excludes', 'plan'],
      ['call', 'essay'],
    ],
  ])('%j matches %j', (row, expectedNames) => {
    expect(matchCondition(row, notes)).toEqual(expectedNames);
  });
});

describe('combinators and finished tasks', () => {
  const lines = [
    '- [ ] both #a #b',
    '- [/] started #a',
    '- [ ] neither',
    '- [x] recent #b ✅ 2027-01-12',
    '- [x] old #a ✅ 2026-01-12',
    '- [-] cancelled',
  ];
  const tagA = ['tag', 'includes', '#a'];
  const tagB = ['tag', 'includes', '#b'];

  test.each([
    ['all', [tagA, tagB], ['both']],
    ['any', [tagA, tagB], ['both', 'started']],
    ['none', [tagA, tagB], ['neither']],
    ['any', [], ['both', 'neither', 'started']],
    ['all', [['status', 'is', 'open']], ['both', 'neither', 'started']],
    ['all', [['status', 'is', 'in_progress']], ['started']],
    ['all', [['status', 'is', 'done'], tagA], ['old']],
    ['all', [['status', 'excludes', 'done']], ['both', 'neither', 'started']],
    ['all', [['status', 'excludes', 'open']], ['cancelled', 'old', 'recent']],
    ['all', [['done', 'after', '1 week ago']], ['recent']],
    ['all', [['done', 'lacks']], ['both', 'neither', 'started']],
    ['any', [['done', 'is', 'today'], tagA], ['both', 'recent', 'started']],
    ['none', [['status', 'is', 'done']], ['both', 'neither', 'started']],
    ['none', [['status', 'is', 'open'], tagA], ['cancelled', 'recent']],
  ])('%s of %j matches %j', (combinator, rows, expectedNames) => {
    const view = { combinator, conditions: createConditions(...rows) };
    expect(getMatchingNames(view, lines)).toEqual(expectedNames);
  });
});

test.each([
  [['due', 'before', 'whenever'], 'invalid_date'],
  [['due', 'between', ['today', '']], 'missing_value'],
  [['text', 'includes', '  '], 'missing_value'],
  [['status', 'is', 'asleep'], 'invalid_status'],
  [['priority', 'is', 'urgent'], 'invalid_priority'],
  [['text', 'before', 'today'], 'unsupported_condition'],
  [['constructor', 'is', 'x'], 'unsupported_condition'],
])('%j fails with %s and the number of the condition', (row, code) => {
  expect(
    getErrors({ conditions: createConditions(['tag', 'has'], row) }),
  ).toMatchObject([{ code, source: 'condition', lineNumber: 2 }]);
});

test('the global query does not apply to conditions', () => {
  expect(getMatchingNames({}, ['- [ ] kept'], { globalQuery: 'done' })).toEqual(
    ['kept'],
  );
});
