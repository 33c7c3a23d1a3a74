import fc from 'fast-check';
import { MAXIMUM_QUERY_LENGTH } from '../../../src/core/query/queryLimits';
import { formatQueryError } from '../../../src/i18n/viewLabels';
import { evaluateNotes, getErrors } from '../../../test/viewResults';

test.each([
  ['due befor next week', 'invalid_date', 'before'],
  ['due tomorow', 'invalid_date', 'tomorrow'],
  ['due before', 'missing_value', null],
  ['path includes', 'missing_value', null],
  ['not dne', 'unknown_instruction', 'done'],
  ['path incldes Work', 'unknown_instruction', 'includes'],
  ['heading contains Work', 'unknown_instruction', 'includes'],
  ['overdue', 'unknown_instruction', 'due before today'],
  ['start before today', 'unknown_instruction', 'starts'],
  ['hide toolbr', 'unknown_instruction', 'toolbar'],
  ['priority is hihg', 'invalid_priority', 'high'],
  ['status.type is canceled', 'invalid_status', 'CANCELLED'],
  ['sort by priorty', 'unknown_sort_key', 'priority'],
  ['sort by constructor', 'unknown_sort_key', null],
  ['group by tag', 'unknown_group_key', 'tags'],
  ['limit many', 'invalid_limit', null],
  ['(done) or (no tags)', 'invalid_boolean', 'OR'],
  ['(done) AND [no tags]', 'invalid_boolean', null],
  ['((done) AND (no tags)', 'invalid_boolean', null],
  ['(done) AND', 'invalid_boolean', null],
  ['path regex matches Work', 'invalid_regex', null],
  ['path regex matches /[/', 'invalid_regex', null],
  ['filter by function task.isDone', 'unsupported_function', null],
  ['group by function reverse task.id', 'unsupported_function', null],
  ['(done) OR (filter by function true)', 'unsupported_function', null],
  ['path includes {{query.file.path}}', 'unsupported_placeholder', null],
  ['due on {{date:YYYY-MM-DD}}', 'unsupported_placeholder', null],
  ['heading includes {{title}}', 'unsupported_placeholder', null],
  ['due <% tp.date.now() %>', 'unsupported_placeholder', null],
  ['preset this_file', 'unsupported_preset', null],
])('%j fails with %s and suggests %j', (query, code, suggestion) => {
  expect(getErrors(query)).toMatchObject([{ code, suggestion }]);
});

test('line numbers count fences, comments and continued lines', () => {
  const query = '```tasks\n# note\ndue \\\n today\n\nbad \\\n line\nworse\n```';
  expect(getErrors(query).map(error => error.lineNumber)).toEqual([6, 8]);
});

test('the message names the line, the cause and the correction', () => {
  expect(
    getErrors('not done\n\ndue befor next week').map(formatQueryError),
  ).toEqual(['Line 3: “befor next week” isn’t a date. Did you mean “before”?']);
});

test('an error in the global query is attributed to it', () => {
  expect(
    getErrors('done', { globalQuery: 'done\npreset x' }).map(formatQueryError),
  ).toEqual([
    expect.stringMatching(/^Line 2 of the vault’s global query: Presets/),
  ]);
});

test.each([
  ['query_too_long', '#'.repeat(MAXIMUM_QUERY_LENGTH + 1)],
  ['nesting_too_deep', `${'('.repeat(4000)}done${')'.repeat(4000)}`],
  ['nesting_too_deep', `${'NOT '.repeat(2000)}(done)`],
  ['too_many_group_levels', 'group by path\n'.repeat(9)],
  ['too_many_group_levels', 'group by tags\n'.repeat(3)],
])('refuses input past a limit with %s', (code, query) => {
  expect(getErrors(query)).toMatchObject([{ code }]);
});

test('a query of the maximum length evaluates', () => {
  const query = 'done\n'.repeat(MAXIMUM_QUERY_LENGTH / 5);
  expect(evaluateNotes(query, ['- [x] a']).taskCount).toBe(1);
});

test('any text gives a result, or errors on its own lines', () => {
  const token = fc.oneof(
    fc.constantFrom(
      ...'due|starts|before|in|next week|2027-W01|0000|9999-12|not done|path|tags|includes|regex matches /|/|sort by|group by|tag|reverse|limit|7|(|)|[|]|"|AND|OR|NOT|\\|\n|__proto__'.split(
        '|',
      ),
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 10 }), tokens => {
      const query = tokens.join(' ');
      const result = evaluateNotes(query, ['- [ ] a #x 📅 2027-01-12']);
      const lineCount = query.split(/[\r\n]/).length;
      return (
        result.ok || result.errors.every(error => error.lineNumber <= lineCount)
      );
    }),
    { numRuns: 1000 },
  );
});
