import { getMatchingNames } from '../../../test/viewResults';

function testQueries(notes, rows) {
  test.each(rows)('%j matches %j', (query, expectedNames) => {
    expect(getMatchingNames(query, notes)).toEqual(expectedNames);
  });
}

describe('status and priority', () => {
  testQueries(
    ['- [ ] a ⏫', '- [/] b 🔽', '- [x] c', '- [-] d'],
    [
      ['not done', ['a', 'b']],
      ['DONE', ['c', 'd']],
      ['status.type is in_progress', ['b']],
      ['status.type is not TODO', ['b', 'c', 'd']],
      ['status.name includes cancel', ['d']],
      ['priority high', ['a']],
      ['priority is above low', ['a', 'c', 'd']],
      ['priority is below none', ['b']],
      ['priority is not none', ['a', 'b']],
    ],
  );
});

describe('dates', () => {
  testQueries(
    [
      '- [ ] a 📅 2027-01-11',
      '- [ ] b 🛫 2027-01-14 📅 2027-01-26',
      '- [ ] c 📅 2027-02-30 🛫 2027-02-31',
      '- [ ] d ⏳ 2027-01-18',
    ],
    [
      ['due yesterday', ['a']],
      ['due in two weeks', ['b']],
      ['due  on or before  2027-01-11', ['a']],
      ['due before this week', []],
      ['due in or before this week', ['a']],
      ['due after this week', ['b']],
      ['due in or after this week', ['a', 'b']],
      ['has due date', ['a', 'b', 'c']],
      ['no due date', ['d']],
      ['due date is invalid', ['c']],
      ['starts before today', ['a', 'd']],
      ['happens this week', ['a', 'b']],
      ['happens after this week', ['b', 'd']],
      ['no happens date', []],
    ],
  );
});

describe('text', () => {
  testQueries(
    {
      'Work/Clients/Plan.md': [
        '# Scope',
        '- [ ] a "quoted" #work/hiring',
        '\t- [ ] b 🔁 every monday',
      ],
      'Inbox.md': ['- [ ] c 1+1 🆔 x1'],
    },
    [
      ['description includes "QUOTED"', ['a']],
      ['description includes 1+1', ['c']],
      ['heading does not include scope', ['c']],
      ['path includes plan.md', ['a', 'b']],
      ['root regex matches /^Work/$/', ['a', 'b']],
      ['folder regex matches /^/$/', ['c']],
      ['filename includes work', []],
      ['recurrence includes week on Monday', ['b']],
      ['id includes X1', ['c']],
      ['tags include hir', ['a']],
      ['tags do not include #work', ['b', 'c']],
      ['path regex matches /PLAN/gi', ['a', 'b']],
      ['description regex matches /.*quoted.*/', ['a']],
      ['no tags', ['b', 'c']],
      ['is recurring', ['b']],
      ['exclude sub-items', ['a', 'c']],
    ],
  );
});

describe('dependencies', () => {
  testQueries(
    {
      'One.md': ['- [ ] a 🆔 open', '- [x] b 🆔 closed', '- [ ] c 🆔 unused'],
      'Two.md': [
        '- [ ] d ⛔ open',
        '- [ ] e ⛔ closed,unknown',
        '- [x] f ⛔ unused',
      ],
    },
    [
      ['is blocking', ['a']],
      ['is blocked\npath includes Two', ['d']],
      ['(is not blocked) AND (has depends on)', ['e', 'f']],
    ],
  );
});

describe('Boolean lines', () => {
  testQueries(
    ['- [ ] a #x', '- [ ] b #x #y', '- [x] c #y', '- [ ] d (later) AND more'],
    [
      ['(tags include x) XOR (tags include y)', ['a', 'c']],
      ['(tags include x) OR (tags include y) AND (done)', ['a', 'b', 'c']],
      ['((tags include x) OR (tags include y)) AND (done)', ['c']],
      ['(done) AND (no tags) XOR (not done)', []],
      ['NOT (done) AND (tags include y)', ['b']],
      ['NOT (NOT (done))', ['c']],
      ['(done)OR NOT(has tags)', ['c', 'd']],
      ['[description includes (later)] OR [done]', ['c', 'd']],
      ['(description includes (later) AND more) OR (done)', ['c', 'd']],
      ['{{no tags} OR {done}} AND {not done}', ['d']],
      ['"no tags" OR "done"', ['c', 'd']],
      ['“no tags” OR “done”', ['c', 'd']],
    ],
  );
});

describe('query text', () => {
  testQueries(
    ['- [ ] a #x', '- [x] b #x', '- [ ] c'],
    [
      ['', ['a', 'b', 'c']],
      ['```tasks\nnot done\nhas tags\n```', ['a']],
      ['> ```tasks\n> not done\n> has tags\n> ```', ['a']],
      ['\ufeff  not\u00a0done \r\n\r\nhas tags\r\n', ['a']],
      ['# has tags\nnot done', ['a', 'c']],
      ['(done) \\\n  OR \\\n  (no tags)', ['b', 'c']],
      [
        'done\nshort mode\nexplain\nhide backlinks\nshow tree\nview list',
        ['b'],
      ],
    ],
  );
});

describe('vault settings', () => {
  const notes = { 'Archive/Old.md': ['- [ ] old'], 'New.md': ['- [ ] new'] };
  const globalQuery = 'path does not include Archive';

  test('the global query applies to every query', () => {
    expect(getMatchingNames('not done', notes, { globalQuery })).toEqual([
      'new',
    ]);
  });

  test('"ignore global query" skips it, even if it is invalid', () => {
    const options = { globalQuery: `${globalQuery}\nnonsense` };
    expect(getMatchingNames('ignore global query', notes, options)).toEqual([
      'new',
      'old',
    ]);
  });

  test('the limit of a query replaces that of the global query', () => {
    expect(
      getMatchingNames('limit 2', notes, { globalQuery: 'limit 1' }),
    ).toHaveLength(2);
  });

  test('description filters do not see the global filter', () => {
    const lines = ['- [ ] a #task/home'];
    expect(
      getMatchingNames('description includes #task', lines, {
        globalFilter: '#task',
      }),
    ).toEqual([]);
  });
});

describe('curly and straight quotation marks', () => {
  testQueries(
    ["- [ ] a Friday's", '- [ ] b Friday’s', '- [ ] c Fridays'],
    [
      ["description includes Friday's", ['a', 'b']],
      ['description includes Friday’s', ['a', 'b']],
    ],
  );
});
