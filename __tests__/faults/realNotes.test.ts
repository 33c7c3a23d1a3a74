import { insertTaskLine } from '../../src/core/capture/insertTaskLine';
import { MAX_HEADING_LENGTH } from '../../src/core/limits';
import {
  applyAction,
  parseFirstTask,
  parseTasks,
} from '../../test/noteFixtures';

const COMPLETE = { kind: 'complete' } as const;
const NEW_LINE = '- [ ] New';

describe('display math', () => {
  test.each([
    ['a lone equals sign', '$$\na\n=\nb\n$$'],
    ['a term like a task', '$$\na\n- [x] y\n$$'],
    ['a LaTeX comment', '$$\n%% note\na\n$$'],
    ['a quote around it', '> $$\\begin{align}\n> + [x] y\n> \\end{align}$$'],
  ])('with %s changes no task or heading', (_, math) => {
    expect(parseTasks(`# Physics\n${math}\n- [ ] Revise`)).toMatchObject([
      { text: 'Revise', heading: 'Physics' },
    ]);
  });

  test.each(['$$ to collect', '$$a$$'])('is not opened by %j', line => {
    expect(parseTasks(`${line}\n- [ ] Ask\n\n$$\na\n$$`)).toHaveLength(1);
  });

  test('receives no captured task', () => {
    const note = '## Tasks\n$$\na\n- b\n$$\n';
    expect(insertTaskLine(note, NEW_LINE, 'Tasks')).toBe(
      `${note}\n${NEW_LINE}\n`,
    );
  });
});

test('a rule below a table makes no heading of its last row', () => {
  const note = '# Trip\n| a |\n| - |\n| 1 |\n---\n- [ ] Pack';
  expect(parseFirstTask(note).heading).toBe('Trip');
});

test('a very long heading is truncated', () => {
  const { heading } = parseFirstTask(`# ${'a'.repeat(5000)}\n- [ ] Pack`);
  expect(heading).toBe(`${'a'.repeat(MAX_HEADING_LENGTH)}…`);
});

describe('a task that is deleted on completion', () => {
  test.each([
    ['- ', '\n\t- [ ] Passport'],
    ['- ', '\n\n  A paragraph'],
    ['> - ', '\n>     - Passport'],
  ])('stays above its children: %j %j', (prefix, children) => {
    const note = `${prefix}[ ] Pack 🏁 delete${children}`;
    expect(applyAction(note, COMPLETE).content).toBe(
      `${prefix}[x] Pack 🏁 delete ✅ 2027-03-10${children}`,
    );
  });

  test('goes if only a sibling follows', () => {
    const note = '\t- [ ] Pack 🏁 delete\n\t- [ ] Leave';
    expect(applyAction(note, COMPLETE).content).toBe('\t- [ ] Leave');
  });

  test('passes its children to its next occurrence', () => {
    const note = '- [ ] Pack 🔁 every day 🏁 delete 📅 2027-03-10\n\t- Keys';
    expect(applyAction(note, COMPLETE).content).toBe(
      note.replace('03-10', '03-11'),
    );
  });
});

test('a move fills the empty field of a template', () => {
  const action = { kind: 'reschedule', target: 'today' } as const;
  expect(applyAction('- [ ] Pack [due:: ] #trip', action).content).toBe(
    '- [ ] Pack [due:: 2027-03-10] #trip',
  );
});

test('a date is read after a direction mark', () => {
  expect(parseFirstTask('- [ ] שלום 📅\u200F 2027-03-11').due).toBe(
    '2027-03-11',
  );
});

describe('a capture into a Kanban board', () => {
  const lanes = '## To do\n\n- [ ] Card\n\n## Done\n\n- [x] Old\n';
  const footer =
    '\n%% kanban:settings\n```\n{"kanban-plugin":"board"}\n```\n%%';

  test('goes to the first lane', () => {
    expect(insertTaskLine(lanes + footer, NEW_LINE, null)).toBe(
      lanes.replace('Card', `Card\n${NEW_LINE}`) + footer,
    );
  });

  test('adds a missing lane above the settings', () => {
    expect(insertTaskLine(lanes + footer, NEW_LINE, 'Later')).toBe(
      `${lanes}\n## Later\n${NEW_LINE}\n${footer}`,
    );
  });
});

describe('a note gives the same tasks', () => {
  const note = [
    '---',
    'tags: [café]',
    '---',
    '# Café',
    '- [ ] #tâche Crème 🔁 every week ⏫ 📅 2027-03-11 ^id',
    '\t- [/] #tâche 買う #家 [due:: 2027-03-12]',
    '```',
    '- [ ] #tâche Code',
    '```',
    '',
    'Later',
    '---',
    '> - [x] #tâche Done ✅ 2027-03-01',
    '',
  ].join('\n');

  function describeTasks(content: string) {
    const tasks = parseTasks(content, { globalFilter: '#tâche' }).map(task => ({
      ...task,
      id: null,
      lineHash: null,
      rawLine: null,
    }));
    return JSON.parse(JSON.stringify(tasks).normalize('NFC'));
  }

  test.each([
    ['CRLF', note.replaceAll('\n', '\r\n')],
    ['CR', note.replaceAll('\n', '\r')],
    ['a byte order mark', `\uFEFF${note}`],
    ['decomposed accents', note.normalize('NFD')],
    ['trailing spaces', note.replaceAll('\n', ' \t\n')],
    ['no-break spaces', note.replace(/ (?=2027|📅)/gu, '\u00A0')],
    ['variation selectors', note.replace(/[🔁⏫📅✅]/gu, '$&\uFE0F')],
  ])('with %s', (_, variant) => {
    expect(describeTasks(note)).toHaveLength(3);
    expect(describeTasks(variant)).toEqual(describeTasks(note));
  });
});
