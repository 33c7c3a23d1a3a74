import fc from 'fast-check';
import { splitLines } from '../../../src/core/markdown/lines';
import { getDisplayText } from '../../../src/core/tasks/displayText';
import {
  createNoteEdit,
  revertNoteEdit,
} from '../../../src/core/tasks/noteEdit';
import { applyAction, parseTasks } from '../../../test/noteFixtures';

const RUN_OPTIONS = { numRuns: 500 };

const bodyPart = fc.constantFrom(
  'Mow',
  'café',
  '#home',
  '$&',
  '[[Plan]]',
  '`⏫`',
  '^id',
  '⏫',
  '📅 2027-01-31',
  '[due:: 2027-03-11]',
  '⏳ 2027-02-30',
  '✅ 2027-03-01',
  '(cancelled:: 2027-03-01),',
  '🔁 every month',
  '🔁 weekly',
  '🏁 delete',
  '🆔 m1',
);
const syntaxPart = fc.oneof(
  bodyPart,
  fc.constantFrom(
    '[',
    ']',
    '[[',
    ']]',
    '(',
    ')',
    '](',
    '`',
    '\\',
    '*',
    '_',
    '::',
    '📅',
    '🔁',
    '%%',
    '<!--',
    'https://a',
    '\uD83D',
    '\u2028',
    '\uFFFC',
    ' ',
    '\t',
  ),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const checkbox = fc.constantFrom('- [ ] ', '\t* [x] ', '> 1. [-] ', '- [/]  ');
const taskLine = fc
  .tuple(
    checkbox,
    fc.array(bodyPart, { maxLength: 5 }),
    fc.constantFrom('', '  '),
  )
  .map(([start, parts, end]) => start + parts.join(' ') + end);
const malformedTaskLine = fc
  .tuple(checkbox, fc.array(syntaxPart, { maxLength: 12 }))
  .map(([start, parts]) => start + parts.join(''));
const otherLine = fc.constantFrom('', 'Text', '# Home', '---', '```', '%%');

function createNoteArbitrary(line) {
  return fc
    .tuple(
      fc.constantFrom('', '\uFEFF'),
      fc.array(fc.tuple(line, fc.constantFrom('\n', '\r\n')), { maxLength: 6 }),
      line,
    )
    .map(
      ([byteOrderMark, lines, lastLine]) =>
        byteOrderMark + lines.flat().join('') + lastLine,
    );
}

const note = createNoteArbitrary(
  fc.oneof(taskLine, malformedTaskLine, otherLine),
);
const action = fc.constantFrom(
  { kind: 'complete' },
  { kind: 'cancel' },
  { kind: 'reopen' },
  { kind: 'reschedule', target: 'tomorrow' },
);
const options = fc.record({
  recurrenceOnNextLine: fc.boolean(),
  setCreatedDate: fc.boolean(),
  defaultFormat: fc.constantFrom('emoji', 'dataview'),
});

function assertForEachAction(check) {
  fc.assert(
    fc.property(note, action, options, (content, taskAction, overrides) => {
      for (const task of parseTasks(content, overrides)) {
        check({
          content,
          task,
          taskAction,
          result: applyAction(content, taskAction, overrides, task),
        });
      }
    }),
    RUN_OPTIONS,
  );
}

test('an action followed by undo is the identity, also through JSON', () => {
  assertForEachAction(({ content, result }) => {
    const reverted = result.edit
      ? revertNoteEdit(result.content, JSON.parse(JSON.stringify(result.edit)))
      : result;
    expect(reverted).toMatchObject({ ok: true, content });
  });
});

test('an action changes no byte of another line', () => {
  assertForEachAction(({ content, task, result }) => {
    const linesWithEndings = content
      .replace(/^\uFEFF/, '')
      .split(/(?<=\n|\r(?!\n))/);
    const textAbove = linesWithEndings.slice(0, task.line).join('');
    const textBelow = linesWithEndings.slice(task.line + 1).join('');
    const editedText = result.content.replace(/^\uFEFF/, '');
    // Deleting the last line takes the line ending above it.
    expect(
      editedText.startsWith(textAbove) ||
        editedText === textAbove.replace(/\r?\n$|\r$/, ''),
    ).toBe(true);
    expect(editedText.endsWith(textBelow)).toBe(true);
    expect(result.content.startsWith('\uFEFF')).toBe(
      content.startsWith('\uFEFF'),
    );
  });
});

test('a rescheduled task reads back with its new date', () => {
  assertForEachAction(({ task, taskAction, result }) => {
    if (taskAction.kind !== 'reschedule') return;
    expect(parseTasks(splitLines(result.content)[task.line])).toMatchObject([
      { due: '2027-03-11' },
    ]);
  });
});

test('reverting the difference between any two notes gives the first', () => {
  const plainNote = createNoteArbitrary(fc.constantFrom('', 'a', 'b')).map(
    content => content.replace('\uFEFF', ''),
  );
  fc.assert(
    fc.property(plainNote, plainNote, (before, after) => {
      expect(revertNoteEdit(after, createNoteEdit(before, after))).toEqual({
        ok: true,
        content: before,
      });
    }),
    { numRuns: 3000 },
  );
});

test('any description has display text on one line', () => {
  fc.assert(
    fc.property(note, content => {
      for (const task of parseTasks(content))
        expect(getDisplayText(task)).not.toMatch(/[\n\uFFFC]/);
    }),
    RUN_OPTIONS,
  );
});
