import { MAX_LINE_LENGTH, MAX_NOTE_SIZE } from '../../../src/core/limits';
import { parseNote } from '../../../src/core/tasks/parseNote';
import {
  NOTE_CONTEXT,
  parseFirstTask,
  parseTasks,
} from '../../../test/noteFixtures';

describe('fields', () => {
  test.each([
    'Mow 🆔 m1 ⛔ a1, b2 ⏫ 🔁 every week 🏁 keep ➕ 2027-03-01 🛫 2027-03-02 ⏳ 2027-03-03 📅 2027-03-04 ❌ 2027-03-05 ✅ 2027-03-06',
    'Mow [id:: m1] [dependsOn:: a1,b2] [Priority:: HIGH], (repeat:: every week) [onCompletion:: keep] [created::2027-03-01] [ start:: 2027-03-02 ] [scheduled:: 2027-03-03] [due:: [[2027-03-04]]] [cancelled:: 2027-03-05] [completion:: 2027-03-06]',
  ])('reads every field of %j', body => {
    expect(parseFirstTask(`- [ ] ${body} ^block-1`)).toMatchObject({
      text: 'Mow',
      dependencyId: 'm1',
      dependsOn: ['a1', 'b2'],
      priority: 'high',
      recurrence: 'every week',
      created: '2027-03-01',
      start: '2027-03-02',
      scheduled: '2027-03-03',
      due: '2027-03-04',
      cancelled: '2027-03-05',
      done: '2027-03-06',
    });
  });

  test.each([
    ['Mow 🗓\uFE0F\u00A02027-03-31', { text: 'Mow', due: '2027-03-31' }],
    ['Mow 📅 2027-03-04 if dry', { text: 'Mow if dry', due: '2027-03-04' }],
    ['Mow 📅 2027-03-04.', { text: 'Mow.' }],
    ['Mow [due:: 2027-03-04T09:30]', { text: 'Mow', due: '2027-03-04' }],
    [
      'Mow 📅 2027-03-04 📅 2027-02-30',
      { due: '2027-03-04', invalidDateFields: [] },
    ],
    [
      'Mow 📅 2027-02-30',
      { text: 'Mow', due: null, invalidDateFields: ['due'] },
    ],
    ['🔽 2027-03-04 report', { text: '2027-03-04 report', priority: 'low' }],
    [
      'Mow 🔁 every\u00A0week with Ana',
      { text: 'Mow with Ana', recurrence: 'every week' },
    ],
    ['Mow 🔁 weekly', { text: 'Mow', recurrence: null }],
  ])('reads %j', (body, expected) => {
    expect(parseFirstTask(`- [ ] ${body}`)).toMatchObject(expected);
  });

  test.each([
    'Type `📅 2027-03-04`',
    'See [[Plan 📅 2027-03-04]]',
    'See [⏫ plan](plan.md)',
    'See [due:: 2027-03-04](plan.md)',
    'Mow 📅 2027-3-4',
    'Mow [due:: 2027-03-04)',
    'Mow [owner:: Ana]',
    'Mow [constructor:: a]',
    'Paint the ⛔ sign red',
    '🏁 delete old photos',
    '🔁 Sync the photos',
  ])('reads no field in %j', text => {
    expect(parseFirstTask(`- [ ] ${text}`)).toMatchObject({
      text,
      due: null,
      priority: 'none',
    });
  });

  test.each([
    ['⏳ 2027-03-03 [due:: 2027-03-04]', 'dataview'],
    ['[priority:: low] ⏳ 2027-03-03', 'emoji'],
    ['⏫', 'emoji'],
    ['', 'dataview'],
  ])(
    'with the default format dataview, %j has the format %s',
    (fields, format) => {
      expect(
        parseFirstTask(`- [ ] Mow ${fields}`, { defaultFormat: 'dataview' })
          .format,
      ).toBe(format);
    },
  );
});

describe('description', () => {
  test('a tag starts a word and ends at punctuation', () => {
    expect(parseFirstTask('- [ ] #a/b C# (#no) #café, page#2').tags).toEqual([
      '#a/b',
      '#café',
    ]);
  });

  test.each([
    [
      'See [map](https://example.com/a_(b)) or https://example.org',
      'https://example.com/a_(b)',
    ],
    ['See https://example.com/a.', 'https://example.com/a'],
    ['Reply [Re](message:%3C1@example.com%3E)', 'message:%3C1@example.com%3E'],
    ['See [plan](plan.md) and `https://example.com`', null],
  ])('the link of %j is %j', (text, link) => {
    expect(parseFirstTask(`- [ ] ${text}`).link).toBe(link);
  });
});

describe('status', () => {
  test.each([
    [' ', 'todo'],
    ['/', 'in_progress'],
    ['x', 'done'],
    ['X', 'done'],
    ['-', 'cancelled'],
    ['?', 'todo'],
  ])('[%s] is %s', (symbol, status) => {
    expect(parseFirstTask(`- [${symbol}] Mow`).status).toBe(status);
  });

  test.each([
    ['CANCELLED', 'cancelled'],
    ['ON_HOLD', 'todo'],
    ['NON_TASK', 'done'],
  ] as const)('a custom status of type %s is %s', (type, status) => {
    const customStatuses = [{ symbol: 'X', name: 'Custom', type }];
    expect(parseFirstTask('- [X] Mow', { customStatuses })).toMatchObject({
      status,
      statusName: 'Custom',
      statusType: type,
    });
  });
});

describe('global filter', () => {
  test('admits only lines that contain it', () => {
    expect(
      parseTasks('- [ ] Milk\n- [ ] #Task Mow\n- [ ] #task/home Dust', {
        globalFilter: '#task',
      }),
    ).toMatchObject([{ line: 2, text: '#task/home Dust' }]);
  });

  test('leaves the text and the tags as a whole word', () => {
    expect(
      parseFirstTask('- [ ] Mow #task now #home', { globalFilter: '#task' }),
    ).toMatchObject({ text: 'Mow now #home', tags: ['#home'] });
  });

  test('is text, not a pattern', () => {
    expect(
      parseTasks('- [ ] Mow\n- [ ] .* Dust', { globalFilter: '.*' }),
    ).toMatchObject([{ text: 'Dust' }]);
  });

  test('matches an accent in either Unicode form', () => {
    expect(
      parseTasks('- [ ] #tâche Mow'.normalize('NFD'), {
        globalFilter: '#tâche',
      }),
    ).toMatchObject([{ text: 'Mow', tags: [] }]);
  });
});

describe('position', () => {
  test('front matter that ends below a blank line holds no task', () => {
    expect(parseTasks('---\na: |\n  - [ ] Mow\n\n---\nText')).toEqual([]);
  });

  test('the heading is the nearest one above', () => {
    expect(
      parseTasks('- [ ] a\n# One\n### Two\n- [ ] b').map(task => task.heading),
    ).toEqual([null, 'Two']);
  });

  test('indentation makes a sub-item, and a quote does not', () => {
    expect(
      parseTasks('- [ ] a\n\t- [ ] b\n> - [ ] c\n>   - [ ] d\n10. [ ] e').map(
        task => task.isSubItem,
      ),
    ).toEqual([false, true, false, true, false]);
  });

  test.each(['\r\n', '\r'])(
    'a byte order mark and the line ending %j change nothing',
    lineEnding => {
      const content = '---\na: 1\n---\n# Home\n- [ ] Mow 📅 2027-03-04\n';
      expect(
        parseTasks(`\uFEFF${content.replaceAll('\n', lineEnding)}`),
      ).toEqual(parseTasks(content));
    },
  );
});

describe('file name as the scheduled date', () => {
  const filenameDate = { directories: ['Daily'], pattern: 'D MMMM YYYY' };

  test.each([
    ['Daily/2027-03-04.md', '', '2027-03-04'],
    ['Daily/2027/Call 20270304.md', '', '2027-03-04'],
    ['Daily/4 March 2027.md', '', '2027-03-04'],
    ['Daily/2027-02-30.md', '', null],
    ['Daily plans/2027-03-04.md', '', null],
    ['Daily/2027-03-04.md', '🛫 2027-03-01', null],
  ])('in %s with the fields %j is %s', (path, fields, scheduled) => {
    expect(
      parseNote(path, `- [ ] Mow ${fields}`, { ...NOTE_CONTEXT, filenameDate }),
    ).toMatchObject([{ scheduled }]);
  });
});

describe('limits', () => {
  test.each([
    ['note_too_large', 'a'.repeat(MAX_NOTE_SIZE + 1)],
    ['line_too_long', `- [ ] ${'a'.repeat(MAX_LINE_LENGTH)}`],
  ])('%s names the note', (code, content) => {
    expect(() => parseTasks(content)).toThrow(
      expect.objectContaining({ code, path: 'Note.md' }),
    );
  });

  test('a long line that is not a task is allowed', () => {
    expect(
      parseTasks(`${'a'.repeat(MAX_LINE_LENGTH * 2)}\n- [ ] Mow`),
    ).toHaveLength(1);
  });
});
