import { parseCapture } from '../../../src/core/capture/parseCapture';
import { TODAY } from '../../../test/FakeClock';

describe('dates, on Tuesday 12 January 2027', () => {
  test.each([
    ['today', '2027-01-12'],
    ['ToMoRRow', '2027-01-13'],
    ['friday', '2027-01-15'],
    ['Tuesday', '2027-01-19'],
    ['thurs', '2027-01-14'],
    ['on Friday', '2027-01-15'],
    ['by fri', '2027-01-15'],
    ['this tuesday', '2027-01-12'],
    ['next friday', '2027-01-22'],
    ['next week', '2027-01-18'],
    ['next month', '2027-02-01'],
    ['in 3 days', '2027-01-15'],
    ['in a week', '2027-01-19'],
    ['in two months', '2027-03-12'],
    ['in 1 year', '2028-01-12'],
    ['15 jan', '2027-01-15'],
    ['12 jan', '2027-01-12'],
    ['11 jan', '2028-01-11'],
    ['3rd of March', '2027-03-03'],
    ['Sept 2nd', '2027-09-02'],
    ['Jan 5, 2029', '2029-01-05'],
    ['Fri 22 Jan', '2027-01-22'],
    ['29 feb', '2028-02-29'],
    ['4 may', '2027-05-04'],
    ['2026-12-31', '2026-12-31'],
    ['in\u00A03\u00A0days', '2027-01-15'],
    ['📅 2027-02-03', '2027-02-03'],
    ['[due:: 2027-02-03]', '2027-02-03'],
  ])('"%s" is %s', (phrase, due) => {
    expect(parseCapture(`Pay rent ${phrase}`, TODAY)).toMatchObject({
      text: 'Pay rent',
      due,
    });
  });

  test('the last date counts and an earlier one stays text', () => {
    expect(parseCapture('Move Monday lunch friday', TODAY)).toMatchObject({
      text: 'Move Monday lunch',
      due: '2027-01-15',
    });
  });

  test('punctuation after a date joins the word before it', () => {
    expect(parseCapture('Ring Ada tomorrow, then Bo', TODAY).text).toBe(
      'Ring Ada, then Bo',
    );
  });

  test('"on" before "tomorrow" stays text', () => {
    expect(parseCapture('Turn the heating on tomorrow', TODAY).text).toBe(
      'Turn the heating on',
    );
  });

  test('an abbreviation is a date before tags, a priority and a repeat', () => {
    const { due } = parseCapture('Mow sat #garden !low every week', TODAY);
    expect(due).toBe('2027-01-16');
  });
});

test.each([
  'Pack sun hats',
  'Sit in the sun',
  'Book SAT prep now',
  'Read Monday’s minutes',
  'File notes from last Friday',
  'Ask if 2 may be enough',
  'Clear 31 feb',
  'Rename 2027-13-01',
  'Open plan-2027-01-20.md',
  'Learn F# and close #4521',
  'Say wow!high five',
  'Remove !higher',
  'Check every page',
  'Swim every other friday',
  'Run `make today #all`',
  'Open [[Friday plan #draft]]',
  'Read [due tomorrow !high](https://example.com/today)',
  'Start ⏳ 2027-01-20',
])('"%s" stays text', input => {
  expect(parseCapture(input, TODAY)).toEqual({
    text: input,
    due: null,
    priority: 'none',
    tags: [],
    recurrence: null,
    tokens: [],
  });
});

test.each(['highest', 'high', 'medium', 'low', 'lowest'])(
  '"!%s" is a priority in any letter case',
  priority => {
    const input = `Pay !${priority.toUpperCase()} rent`;
    expect(parseCapture(input, TODAY)).toMatchObject({
      text: 'Pay rent',
      priority,
    });
  },
);

test('tags keep their spelling and are listed once', () => {
  const { tags } = parseCapture('Plan #Été #a/b, #2027-goals #Été', TODAY);
  expect(tags).toEqual(['#Été', '#a/b', '#2027-goals']);
});

describe('repeats', () => {
  test.each([
    ['every month', 'every month'],
    ['EVERY 2 WEEKS', 'every 2 weeks'],
    ['every monday', 'every week on Monday'],
    ['every month on the 1st', 'every month on the 1st'],
    ['every 3 days when done', 'every 3 days when done'],
  ])('"%s" is the rule "%s", and no date', (phrase, recurrence) => {
    expect(parseCapture(`Water ${phrase} #home`, TODAY)).toMatchObject({
      text: 'Water',
      due: null,
      recurrence,
    });
  });

  test('"every 15 jan" repeats yearly from that date', () => {
    expect(parseCapture('Renew every 15 jan', TODAY)).toMatchObject({
      text: 'Renew',
      due: '2027-01-15',
      recurrence: 'every year',
    });
  });

  test.each(['15 jan', '2027-01-15', 'friday', 'starting friday', 'on 15 jan'])(
    'a rule can be followed by the date "%s"',
    phrase => {
      expect(parseCapture(`Water every month ${phrase}`, TODAY)).toMatchObject({
        text: 'Water',
        due: '2027-01-15',
        recurrence: 'every month',
      });
    },
  );
});

test('each token has the range of its words', () => {
  const input = ' Pay  next week, #bills !low';
  const words = parseCapture(input, TODAY).tokens.map(token =>
    input.slice(token.startIndex, token.endIndex),
  );
  expect(words).toEqual(['next week', '#bills', '!low']);
});
