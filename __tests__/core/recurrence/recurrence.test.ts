import fc from 'fast-check';
import { getFirstDate } from '../../../src/core/recurrence/getFirstDate';
import { getNextDate } from '../../../src/core/recurrence/getNextDate';
import { normalizeRecurrence } from '../../../src/core/recurrence/normalizeRecurrence';
import {
  findRecurrenceText,
  parseRecurrence,
} from '../../../src/core/recurrence/parseRecurrence';

test.each([
  ['every 4 days', '2027-02-26', '2027-03-02'],
  ['every 3 weeks', '2027-03-10', '2027-03-31'],
  ['every weekday', '2027-03-12', '2027-03-15'],
  ['Every Tue and Sat', '2027-03-10', '2027-03-13'],
  ['every 2 weeks on Friday', '2027-03-10', '2027-03-12'],
  ['every 2 weeks on Tuesday', '2027-03-10', '2027-03-23'],
  ['every month', '2027-05-31', '2027-06-30'],
  ['every year', '2032-02-29', '2033-02-28'],
  ['every month on the 31st', '2027-08-31', '2027-10-31'],
  ['every month on the 5th and 20th', '2027-03-10', '2027-03-20'],
  ['every 2 months on the first', '2027-03-10', '2027-05-01'],
  ['every month on the last day', '2028-02-01', '2028-02-29'],
  ['every month on the 2nd last', '2027-03-10', '2027-03-30'],
  ['every month on the third Thursday', '2027-03-18', '2027-04-15'],
  ['every month on the 2nd last Monday', '2027-03-10', '2027-03-22'],
  ['every month on the 5th Friday', '2027-03-10', '2027-04-30'],
  ['every June', '2027-03-10', '2027-06-10'],
  ['every February and August on the 2nd', '2027-08-02', '2028-02-02'],
  ['every February on the 29th', '2028-02-29', '2032-02-29'],
  ['every February on the 30th', '2027-03-10', null],
  ['every 9999 years', '2027-03-10', null],
])('"%s" after %s is %s', (text, referenceDate, expected) => {
  expect(getNextDate(parseRecurrence(text), referenceDate)).toBe(expected);
});

test.each([
  ['every month', '2027-03-10'],
  ['every Wednesday', '2027-03-10'],
  ['every 2 weeks on Monday', '2027-03-15'],
  ['every June', '2027-06-10'],
])('"%s" from Wednesday 10 March starts on %s', (text, expected) => {
  expect(getFirstDate(parseRecurrence(text), '2027-03-10')).toBe(expected);
});

test.each([
  'weekly',
  'every',
  'every 0 weeks',
  'every two days',
  'every other month',
  'every weekend',
  'every year on March 3rd',
  'every month on the 32nd',
  'every day until 2027-05-01',
  'every week for 3 times',
  'every Monday to Friday',
  'every day except Sunday',
  'every week with Ana when done',
  'every March 3rd',
  'every 15 January',
])('"%s" is not read as a rule with another meaning', text => {
  expect(findRecurrenceText(text)).toBeNull();
});

test.each(['with Ana', 'at 9', 'for the team', 'before lunch'])(
  '"%s" after a rule is text',
  suffix => {
    expect(findRecurrenceText(`every week ${suffix}`)).toBe('every week');
  },
);

test.each([
  ['Every 1 Day', 'every day'],
  ['every fri and mon', 'every week on Monday, Friday'],
  ['every 2 week When Done', 'every 2 weeks when done'],
  ['every month on the last day, 1st', 'every month on the 1st and last'],
  [
    'every jan, may and oct on the second tue',
    'every January, May and October on the 2nd Tuesday',
  ],
  ['weekly', 'weekly'],
])('"%s" is normalized to "%s"', (text, expected) => {
  expect(normalizeRecurrence(text)).toBe(expected);
});

describe('any sequence of rule words', () => {
  const word = fc.constantFrom(
    ...'2 0 31st 5th last day weeks months year weekday on the and , Friday sat May February'.split(
      ' ',
    ),
  );
  const ruleText = fc
    .array(word, { maxLength: 5 })
    .map(words => `every ${words.join(' ')}`);
  const RUN_OPTIONS = { numRuns: 3000 };

  test('gives no rule, no date or a later date', () => {
    fc.assert(
      fc.property(ruleText, text => {
        const rule = parseRecurrence(text);
        const nextDate = rule && getNextDate(rule, '2027-03-10');
        expect(nextDate === null || nextDate > '2027-03-10').toBe(true);
      }),
      RUN_OPTIONS,
    );
  });

  test('has the same meaning after normalization', () => {
    fc.assert(
      fc.property(ruleText, text => {
        expect(parseRecurrence(normalizeRecurrence(text))).toEqual(
          parseRecurrence(text),
        );
      }),
      RUN_OPTIONS,
    );
  });
});
