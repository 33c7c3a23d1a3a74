import {
  evaluateNotes,
  getGroups,
  getOrderedNames,
} from '../../../test/viewResults';

test('the default order is status type, urgency, path, then line', () => {
  const notes = {
    'Note 10.md': [
      '- [x] done 🔺',
      '- [ ] third',
      '- [ ] fourth',
      '- [/] started ⏬',
    ],
    'note 2.md': [
      '- [ ] second',
      '- [ ] first ⏳ 2027-01-12',
      '- [ ] deferred 🛫 2027-02-01',
    ],
  };
  expect(getOrderedNames('', notes)).toEqual([
    'started',
    'first',
    'second',
    'third',
    'fourth',
    'deferred',
    'done',
  ]);
});

test.each([
  ['📅 2027-01-01', '13.95'],
  ['📅 2027-01-12', '10.75'],
  ['📅 2027-06-01 ⏫', '8.40'],
  ['⏳ 2027-01-12 🛫 2027-01-13 ⏬', '0.20'],
  ['📅 2027-02-30', '1.95'],
])('the urgency of %s is %s', (fields, urgency) => {
  expect(getGroups('group by urgency', [`- [ ] a ${fields}`])).toEqual([
    [`Urgency ${urgency}`, 'a'],
  ]);
});

describe('sort by', () => {
  const lines = [
    '- [ ] none',
    '- [ ] late #b #a 📅 2027-03-01',
    '- [ ] invalid #c 📅 2027-02-30',
    '- [ ] early #a #z 📅 2027-01-01',
  ];

  test.each([
    ['due', ['invalid', 'early', 'late', 'none']],
    ['due reverse', ['none', 'late', 'early', 'invalid']],
    ['tag', ['early', 'late', 'invalid', 'none']],
    ['tag 2', ['late', 'early', 'invalid', 'none']],
    ['tag reverse 2', ['none', 'invalid', 'early', 'late']],
  ])('%s', (key, expectedNames) => {
    expect(getOrderedNames(`sort by ${key}`, lines)).toEqual(expectedNames);
  });

  test('description ignores leading emphasis and link brackets', () => {
    const descriptions = ['- [ ] **c**', '- [ ] [[Z|b]]', '- [ ] d', '- [ ] a'];
    expect(getOrderedNames('sort by description', descriptions)).toEqual([
      'a',
      '[[Z|b]]',
      '**c**',
      'd',
    ]);
  });

  test('random keeps its order within a day', () => {
    expect(getOrderedNames('sort by random', [...lines].reverse())).toEqual(
      getOrderedNames('sort by random', lines),
    );
  });
});

describe('group by', () => {
  const notes = {
    'tax_2026/Forms/Return.md': [
      '## [[HMRC|Tax office]]',
      '- [ ] a #x #y #x 🔁 every monday 📅 2027-01-15',
    ],
    'Inbox.md': ['- [x] b 🆔 k 📅 2027-02-30'],
  };

  test.each([
    [
      'due',
      [
        ['Invalid due date', 'b'],
        ['Friday', 'a'],
      ],
    ],
    ['scheduled', [['No scheduled date', 'a', 'b']]],
    [
      'status',
      [
        ['Done', 'b'],
        ['To do', 'a'],
      ],
    ],
    [
      'status.type reverse',
      [
        ['Done', 'b'],
        ['To do', 'a'],
      ],
    ],
    [
      'tags',
      [
        ['No tags', 'b'],
        ['#x', 'a'],
        ['#y', 'a'],
      ],
    ],
    [
      'root',
      [
        ['Top level', 'b'],
        ['tax_2026', 'a'],
      ],
    ],
    [
      'path',
      [
        ['Inbox', 'b'],
        ['tax_2026/Forms/Return', 'a'],
      ],
    ],
    [
      'backlink',
      [
        ['Inbox', 'b'],
        ['Return › Tax office', 'a'],
      ],
    ],
    [
      'recurrence',
      [
        ['every week on Monday', 'a'],
        ['Not recurring', 'b'],
      ],
    ],
    [
      'id',
      [
        ['No ID', 'a'],
        ['k', 'b'],
      ],
    ],
  ])('%s gives readable headings', (key, expectedGroups) => {
    expect(getGroups(`group by ${key}`, notes)).toEqual(expectedGroups);
  });

  test('columns are the outermost level', () => {
    expect(
      getGroups('group by filename\nview columns by recurring', notes),
    ).toEqual([
      ['Not recurring · Inbox', 'b'],
      ['Recurring · Return', 'a'],
    ]);
  });

  test('a task in two groups counts once', () => {
    expect(evaluateNotes('group by tags', notes).taskCount).toBe(2);
  });
});

describe('limit', () => {
  const lines = ['- [ ] a #y ⏫', '- [ ] b #y 🔼', '- [ ] c #x'];

  test.each([
    [
      'applies after sorting and before grouping',
      'limit 2\ngroup by tags',
      ['a', 'b'],
    ],
    ['uses its last value', 'limit 1\nlimit to 2 tasks', ['a', 'b']],
    ['caps each group', 'group by tags\nlimit groups 1', ['c', 'a']],
    ['of groups needs grouping', 'limit groups 1', ['a', 'b', 'c']],
    ['can be zero', 'limit 0', []],
  ])('%s', (_, query, expectedNames) => {
    expect(getOrderedNames(query, lines)).toEqual(expectedNames);
  });
});
