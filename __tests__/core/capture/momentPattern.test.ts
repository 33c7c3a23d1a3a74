import {
  formatMomentPattern,
  parseMomentPattern,
} from '../../../src/core/capture/momentPattern';

const SUNDAY = new Date(2027, 0, 3, 14, 5, 9);

test.each([
  ['YYYY-MM-DD', '2027-01-03'],
  ['YY.M.D', '27.1.3'],
  ['yyyy-MM-DD', '2027-01-03'],
  ['YYYY/MMMM/Do MMM dddd', '2027/January/3rd Jan Sunday'],
  ['ddd dd d E', 'Sun Su 0 7'],
  ['gggg-[W]ww', '2027-W02'],
  ['GGGG-[W]WW', '2026-W53'],
  ['[Q]Q DDDD wo', 'Q1 003 2nd'],
  ['[Daily notes]/YYYYMMDD', 'Daily notes/20270103'],
  ['\\YYYY YYYY年', 'YYYY 2027年'],
  ['LL', 'January 3, 2027'],
  ['HH:mm:ss h A', '14:05:09 2 PM'],
])('formats "%s" as "%s"', (pattern, text) => {
  expect(formatMomentPattern(pattern, SUNDAY)).toBe(text);
});

test.each([
  ['DD.MM.YYYY', '03.01.2027'],
  ['yyyyMMDD', '20270103'],
  ['MMM Do, YY', 'jan 3rd, 27'],
  ['dddd D MMMM YYYY', 'Sunday 3 January 2027'],
  ['[Log (a)] YYYYMMDD [W]ww', 'Log (a) 20270103 W02'],
])('parses with "%s" the name "%s"', (pattern, text) => {
  expect(parseMomentPattern(pattern, text)).toBe('2027-01-03');
});

test.each([
  ['an impossible date', 'DD.MM.YYYY', '30.02.2027'],
  ['a wrong weekday', 'ddd DD.MM.YYYY', 'Mon 03.01.2027'],
  ['a wrong separator', 'DD.MM.YYYY', '03-01-2027'],
  ['extra text', 'DD.MM.YYYY', '03.01.2027 notes'],
  ['a pattern without a day', 'YYYY-MM', '2027-01'],
])('parses no date from %s', (_name, pattern, text) => {
  expect(parseMomentPattern(pattern, text)).toBeNull();
});
