import fc from 'fast-check';
import { editDraftText } from '../../../src/core/capture/draft';
import { insertTaskLine } from '../../../src/core/capture/insertTaskLine';
import {
  formatMomentPattern,
  parseMomentPattern,
} from '../../../src/core/capture/momentPattern';
import { parseCapture } from '../../../src/core/capture/parseCapture';
import { createSharedDraft } from '../../../src/core/capture/sharedItem';
import { splitLines } from '../../../src/core/markdown/lines';
import { parseNote } from '../../../src/core/tasks/parseNote';
import { createTypedDraft, previewDraft } from '../../../test/captureBuilders';
import { TASK_CONTEXT } from '../../../test/taskContext';
import { TODAY } from '../../../test/FakeClock';

const RUN_OPTIONS = { numRuns: 500 };
const WORDS =
  'Pay,fri,tomorrow,on,15 jan,in 3 days,2027-02-30,every,every week,#a,#12,!high,.,;'.split(
    ',',
  );
const SYNTAX =
  '%%,%,<!--,-->,<%,`,```,[,],(,),[[,]],\\,^id,📅,⏫,🔁,✅,2027-03-01,[due::,https://a.b/,\n,\r\n,- [ ] '.split(
    ',',
  );
const NOTE_LINES = [
  ...['', '', '## Tasks', '# Log', 'Tasks', 'Text', '---', '===', '> Quote'],
  ...['- [ ] a', '- [x] b #task', '  - [ ] c', '  text', '1. d', '> - [ ] e'],
  ...['```', '~~~', '  ```', '> ```', '%%', '<!--', '-->', 'Text %% open'],
];

/** What a capture may add besides its task: spacing, the heading, a closing delimiter. */
const STRUCTURE_LINES = ['', '## Tasks', '```', '~~~', '%%', '-->'];

const anyText = fc
  .array(
    fc.tuple(
      fc.oneof(
        fc.constantFrom(...WORDS),
        fc.constantFrom(...SYNTAX),
        fc.string({ unit: 'binary', maxLength: 3 }),
      ),
      fc.constantFrom(' ', ' ', ''),
    ),
    { maxLength: 12 },
  )
  .map(pairs => pairs.flat().join(''));

const sharedDraft = fc
  .oneof(
    fc.record({ kind: fc.constant('text'), text: anyText }),
    fc.record({
      kind: fc.constant('page'),
      url: anyText.map(path => `https://example.com/${path}`),
      title: anyText,
    }),
    fc.record({
      kind: fc.constant('mail'),
      messageId: anyText,
      subject: anyText,
    }),
  )
  .map(createSharedDraft);

const anyDraft = fc.oneof(
  anyText.map(createTypedDraft),
  fc
    .tuple(sharedDraft, anyText, anyText)
    .map(([draft, before, after]) =>
      editDraftText(draft, `${before} ${draft.text}${after}`),
    ),
);

const anyNote = fc
  .tuple(
    fc.constantFrom('', '\uFEFF'),
    fc.array(fc.constantFrom(...NOTE_LINES), { maxLength: 10 }),
    fc.constantFrom('\n', '\r\n'),
  )
  .map(
    ([byteOrderMark, lines, lineEnding]) =>
      byteOrderMark + lines.join(lineEnding),
  );

const anyContext = fc.record({
  globalFilter: fc.constantFrom(null, '#task'),
  defaultFormat: fc.constantFrom('emoji', 'dataview'),
  today: fc.constant(TODAY),
});

/** Asserts `check` for any savable draft, inserted into any note. */
function assertForAnyCapture(check) {
  const anyHeading = fc.constantFrom('Tasks', null);
  fc.assert(
    fc.property(
      anyDraft,
      anyNote,
      anyHeading,
      anyContext,
      (draft, before, heading, context) => {
        const preview = previewDraft(draft, context);
        fc.pre(preview.problem === null);
        const after = insertTaskLine(before, preview.line, heading);
        const readTasks = content => parseNote('Note.md', content, context);
        check({ preview, before, after, readTasks });
      },
    ),
    RUN_OPTIONS,
  );
}

function getFields({ text, due, priority, tags, recurrence, status, link }) {
  return { text, due, priority, tags, recurrence, status, link };
}

test('a capture adds exactly one task', () => {
  assertForAnyCapture(({ preview, before, after, readTasks }) => {
    const readLines = content => readTasks(content).map(task => task.rawLine);
    expect(readLines(after).sort()).toEqual(
      [...readLines(before), preview.line].sort(),
    );
  });
});

test('a capture changes no existing line', () => {
  assertForAnyCapture(({ preview, before, after }) => {
    const missingLines = splitLines(before);
    const addedLines = [];
    for (const line of splitLines(after)) {
      if (line === missingLines[0]) missingLines.shift();
      else if (!STRUCTURE_LINES.includes(line)) addedLines.push(line);
    }
    expect({ missingLines, addedLines }).toEqual({
      missingLines: [],
      addedLines: [preview.line],
    });
  });
});

test('a capture parses back to the previewed fields', () => {
  assertForAnyCapture(({ preview, after, readTasks }) => {
    expect(readTasks(after).map(getFields)).toContainEqual(
      getFields(preview.task),
    );
  });
});

test('the previewed fields are those of the highlighted words', () => {
  const anyWords = fc
    .array(fc.constantFrom(...WORDS))
    .map(words => `Do ${words.join(' ')}`);
  fc.assert(
    fc.property(anyWords, anyContext, (text, context) => {
      const { due, priority, recurrence, tags } = parseCapture(text, TODAY);
      const { task } = previewDraft(createTypedDraft(text), context);
      expect({ ...task, tags: [...new Set(task.tags)] }).toMatchObject({
        due: due ?? (recurrence && expect.any(String)),
        priority,
        recurrence,
        tags,
      });
    }),
    RUN_OPTIONS,
  );
});

test('a shared item sets no field and opens no comment, script or HTML tag', () => {
  fc.assert(
    fc.property(sharedDraft, draft => {
      const { line, task } = previewDraft(draft);
      const [plainTask] = parseNote('', '- [ ] a', TASK_CONTEXT);
      const { text, link } = task;
      expect(getFields(task)).toEqual({ ...getFields(plainTask), text, link });
      expect(`- [ ] ${text}`.trimEnd()).toBe(line);
      expect(line).not.toMatch(/%%|<%|<!--|[^\\]</);
    }),
    RUN_OPTIONS,
  );
});

test('a shared page is one link, whatever its title and address', () => {
  fc.assert(
    fc.property(anyText, anyText, (path, title) => {
      const url = `https://example.com/${path}`;
      const { line, task } = previewDraft(
        createSharedDraft({ kind: 'page', url, title }),
      );
      expect(line.endsWith(`](${task.link})`)).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

test('no text makes the parsers throw', () => {
  const anyCodeUnits = fc
    .array(fc.integer({ min: 0, max: 0xffff }))
    .map(units => String.fromCharCode(...units));
  fc.assert(
    fc.property(fc.oneof(anyText, anyCodeUnits, fc.string()), text => {
      expect(() => {
        previewDraft(createTypedDraft(text));
        previewDraft(createSharedDraft({ kind: 'text', text }));
        previewDraft(
          createSharedDraft({ kind: 'page', url: `a:${text}`, title: text }),
        );
        previewDraft(
          createSharedDraft({ kind: 'mail', messageId: text, subject: text }),
        );
        insertTaskLine(text, '- [ ] a', text);
        parseMomentPattern(text, formatMomentPattern(text, new Date(0)));
      }).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});
