import { insertTaskLine } from '../../src/core/capture/insertTaskLine';
import { MAX_CAPTURE_LENGTH } from '../../src/core/capture/previewCapture';
import { MAX_LINE_LENGTH } from '../../src/core/limits';
import { MAXIMUM_QUERY_LENGTH } from '../../src/core/query/queryLimits';
import { getDisplayText } from '../../src/core/tasks/displayText';
import { createTypedDraft, previewDraft } from '../../test/captureBuilders';
import {
  applyAction,
  parseFirstTask,
  parseTasks,
} from '../../test/noteFixtures';
import { getErrors } from '../../test/viewResults';

// At these lengths, a parser that backtracks without bound does not finish.
const NOTE_LENGTH = 100_000;
const UNITS = [
  ' ',
  '>',
  '- ',
  '[',
  '[[',
  '[](',
  '[a::',
  '`a',
  '*a',
  '# ',
  '\\',
  '%% ',
  '<!--',
  '<a ',
  '$$a',
  '📅 ',
  'mon, ',
  '(',
  'NOT ',
];

function repeatUnit(unit: string, maxLength: number): string {
  return unit.repeat((maxLength - 50) / unit.length);
}

describe.each(UNITS)('a repetition of %j', unit => {
  test('in one line or in many hides no task above it', () => {
    for (const separator of ['', '\n']) {
      const text = repeatUnit(unit + separator, NOTE_LENGTH);
      const note = insertTaskLine(`- [ ] A\n\n${text}§ %%\n`, '- [ ] B', null);
      expect(parseTasks(note)[0].text).toBe('A');
    }
  });

  test('in a task or its rule can be shown and completed', () => {
    const line = `- [ ] A 🔁 every ${repeatUnit(unit, MAX_LINE_LENGTH)}§`;
    expect(getDisplayText(parseFirstTask(line))).toMatch(/^A/);
    expect(applyAction(line, { kind: 'complete' }).content).toContain('[x] A');
  });

  test('in a query is an error', () => {
    const query = `(due ${repeatUnit(unit, MAXIMUM_QUERY_LENGTH)}§) AND (done)`;
    expect(getErrors(query)).toHaveLength(1);
  });

  test('in a capture can be saved', () => {
    const draft = createTypedDraft(`A ${repeatUnit(unit, MAX_CAPTURE_LENGTH)}`);
    expect(previewDraft(draft).problem).toBeNull();
  });
});
