import { MAX_LINE_LENGTH } from '../../../src/core/limits';
import { applyTaskAction } from '../../../src/core/tasks/applyTaskAction';
import {
  applyAction,
  NOTE_CONTEXT,
  parseFirstTask,
  parseTasks,
} from '../../../test/noteFixtures';

const COMPLETE = { kind: 'complete' } as const;
const CANCEL = { kind: 'cancel' } as const;
const REOPEN = { kind: 'reopen' } as const;
const TOMORROW = { kind: 'reschedule', target: 'tomorrow' } as const;

describe('one line', () => {
  test.each([
    [COMPLETE, '- [/] Mow  now', '- [x] Mow  now ✅ 2027-03-10'],
    [COMPLETE, '- [ ] Mow ^lawn  ', '- [x] Mow ✅ 2027-03-10 ^lawn  '],
    [
      COMPLETE,
      '- [ ] Mow (due:: 2027-03-04)',
      '- [x] Mow (due:: 2027-03-04) [completion:: 2027-03-10]',
    ],
    [
      COMPLETE,
      '- [-] Mow ❌ 2027-03-01 #home',
      '- [x] Mow #home ✅ 2027-03-10',
    ],
    [COMPLETE, '- [ ] Mow ✅ 2027-03-01 ⏫', '- [x] Mow ✅ 2027-03-10 ⏫'],
    [COMPLETE, '- [🔥]', '- [x] ✅ 2027-03-10'],
    [CANCEL, '- [x] Mow ✅ 2027-03-01', '- [-] Mow ❌ 2027-03-10'],
    [
      CANCEL,
      '- [ ] Mow 🔁 every day 🏁 delete',
      '- [-] Mow 🔁 every day 🏁 delete ❌ 2027-03-10',
    ],
    [REOPEN, '- [x] Mow  [completion:: 2027-03-01] ^lawn', '- [ ] Mow ^lawn'],
    [REOPEN, '- [-] ❌ 2027-03-01 Mow', '- [ ] Mow'],
    [
      TOMORROW,
      '- [ ] Mow 📆[[2027-02-30]] early',
      '- [ ] Mow 📆[[2027-03-11]] early',
    ],
    [
      TOMORROW,
      '- [ ] Mow ⏳ 2027-03-01',
      '- [ ] Mow ⏳ 2027-03-01 📅 2027-03-11',
    ],
    [
      { kind: 'reschedule', target: 'date', date: '2027-12-24' },
      '- [ ] Mow',
      '- [ ] Mow 📅 2027-12-24',
    ],
  ] as const)('%j turns %j into %j', (action, line, expected) => {
    expect(applyAction(line, action).content).toBe(expected);
  });

  test.each([
    [COMPLETE, '- [X] Mow 🔁 every day'],
    [CANCEL, '- [-] Mow'],
    [REOPEN, '- [/] Mow'],
    [TOMORROW, '- [ ] Mow 📅 2027-03-11'],
  ])('%j has nothing to change in %j', (action, content) => {
    expect(applyAction(content, action)).toMatchObject({ content, edit: null });
  });

  test('a line without fields takes the default format', () => {
    expect(
      applyAction('- [ ] Mow', TOMORROW, { defaultFormat: 'dataview' }).content,
    ).toBe('- [ ] Mow [due:: 2027-03-11]');
  });

  test('an impossible picked date is refused', () => {
    const action = {
      kind: 'reschedule',
      target: 'date',
      date: '2027-02-30',
    } as const;
    expect(
      applyTaskAction(
        '- [ ] Mow',
        parseFirstTask('- [ ] Mow'),
        action,
        NOTE_CONTEXT,
      ),
    ).toEqual({ ok: false, errorCode: 'invalid_date' });
  });

  test('an edit cannot take a line past the limit', () => {
    expect(() =>
      applyAction('- [ ] '.padEnd(MAX_LINE_LENGTH, 'a'), COMPLETE),
    ).toThrow(expect.objectContaining({ code: 'line_too_long' }));
  });
});

describe('recurrence', () => {
  function getNextLine(line, overrides = {}) {
    return applyAction(line, COMPLETE, overrides).content.split('\n')[0];
  }

  test('the next occurrence goes above, with the same prefix and line ending', () => {
    expect(
      applyAction(
        '\uFEFF> 3. [/] Mow 🔁 every week 📅 2027-03-04\r\n',
        COMPLETE,
      ),
    ).toMatchObject({
      content:
        '\uFEFF> 3. [ ] Mow 🔁 every week 📅 2027-03-11\r\n> 3. [x] Mow 🔁 every week 📅 2027-03-04 ✅ 2027-03-10\r\n',
      nextOccurrenceDate: '2027-03-11',
    });
  });

  test.each([
    [
      'keeps the offsets of other dates',
      '🔁 every month 🛫 2027-03-29 📅 2027-03-31',
      '🔁 every month 🛫 2027-04-28 📅 2027-04-30',
    ],
    [
      'counts from today when done',
      '🔁 every 2 days when done ⏳ 2027-01-01',
      '🔁 every 2 days when done ⏳ 2027-03-12',
    ],
    [
      'loses ids and the created date',
      '🆔 m1 ⛔ a1 🔁 every day ➕ 2027-03-01 ^lawn',
      '🔁 every day',
    ],
    [
      'keeps a mix of formats',
      '[due:: 2027-03-04] 🔁 every week',
      '[due:: 2027-03-11] 🔁 every week',
    ],
  ])('the next occurrence %s', (_, fields, expectedFields) => {
    expect(getNextLine(`- [ ] Mow ${fields}`)).toBe(
      `- [ ] Mow ${expectedFields}`,
    );
  });

  test.each([
    '🔁 weekly',
    '🔁 every day 📅 2027-02-30',
    '🔁 every April on the 31st 📅 2027-03-04',
    '🔁 every fortnight 🏁 delete',
  ])('%j stays on the completed line, with a warning', fields => {
    expect(applyAction(`- [ ] Mow ${fields}`, COMPLETE)).toMatchObject({
      content: `- [x] Mow ${fields} ✅ 2027-03-10`,
      warning: 'unreadable_recurrence',
    });
  });

  test('"delete" leaves only the next occurrence', () => {
    expect(
      applyAction('- [ ] Mow 🔁 every day 🏁 delete 📅 2027-03-04', COMPLETE)
        .content,
    ).toBe('- [ ] Mow 🔁 every day 🏁 delete 📅 2027-03-05');
  });

  test('"delete" without a rule removes the line', () => {
    expect(
      applyAction('# Home\n- [ ] Mow 🏁 Delete\nEnd', COMPLETE).content,
    ).toBe('# Home\nEnd');
  });

  test('recurrenceOnNextLine puts the next occurrence below', () => {
    expect(
      applyAction('- [ ] Mow 🔁 every day', COMPLETE, {
        recurrenceOnNextLine: true,
      }).content,
    ).toBe('- [x] Mow 🔁 every day ✅ 2027-03-10\n- [ ] Mow 🔁 every day');
  });

  test('setCreatedDate dates the next occurrence', () => {
    expect(
      getNextLine('- [ ] Mow ➕ 2027-01-01 🔁 every day', {
        setCreatedDate: true,
      }),
    ).toBe('- [ ] Mow ➕ 2027-03-10 🔁 every day');
  });

  test.each([
    ['🛫 2027-01-31 ⏳ 2027-02-02', '🛫 2027-02-28'],
    ['⏳ 2027-02-02', '⏳ 2027-03-02'],
  ])(
    'removeScheduledDateOnRecurrence turns %j into %j',
    (dates, expectedDates) => {
      expect(
        getNextLine(`- [ ] Mow 🔁 every month ${dates}`, {
          removeScheduledDateOnRecurrence: true,
        }),
      ).toBe(`- [ ] Mow 🔁 every month ${expectedDates}`);
    },
  );
});

describe('plugin options', () => {
  test('setDoneDate: false writes no done date', () => {
    expect(
      applyAction('- [ ] Mow', COMPLETE, { setDoneDate: false }).content,
    ).toBe('- [x] Mow');
  });

  test('setCancelledDate: false writes no cancelled date', () => {
    expect(
      applyAction('- [ ] Mow', CANCEL, { setCancelledDate: false }).content,
    ).toBe('- [-] Mow');
  });

  test('cancel avoids a symbol that the vault has redefined', () => {
    const customStatuses = [
      { symbol: '-', name: 'Started', type: 'IN_PROGRESS' },
      { symbol: '~', name: 'Dropped', type: 'CANCELLED' },
    ] as const;
    expect(applyAction('- [ ] Mow', CANCEL, { customStatuses }).content).toBe(
      '- [~] Mow ❌ 2027-03-10',
    );
  });
});

describe('conflicts', () => {
  const task = parseFirstTask('- [ ] Mow');

  test('a task that moved is found by its text', () => {
    expect(applyAction('# Home\n- [ ] Mow', CANCEL, {}, task).content).toBe(
      '# Home\n- [-] Mow ❌ 2027-03-10',
    );
  });

  test('of identical lines, the one at the index changes', () => {
    const content = '- [ ] Mow\n- [ ] Mow';
    expect(
      applyAction(content, CANCEL, {}, parseTasks(content)[1]).content,
    ).toBe('- [ ] Mow\n- [-] Mow ❌ 2027-03-10');
  });

  test.each([
    ['was edited', '- [ ] Mow twice'],
    ['was deleted', ''],
    ['moved and has a duplicate', '# Home\n- [ ] Mow\n- [ ] Mow'],
    ['is now in code', '```\n- [ ] Mow\n```'],
  ])('a task that %s is refused', (_, content) => {
    expect(applyTaskAction(content, task, COMPLETE, NOTE_CONTEXT)).toEqual({
      ok: false,
      errorCode: 'task_changed',
    });
  });
});
