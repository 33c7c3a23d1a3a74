import { expandTemplate } from '../../../src/core/capture/noteTemplate';

const NOTE = { title: 'Log $& {{date}}', date: new Date(2027, 0, 31, 9, 5) };

test.each([
  ['{{date}} {{time}}', '2027-01-31 09:05'],
  ['{{ DATE }}', '2027-01-31'],
  ['{{title}}', NOTE.title],
  ['{{date:dddd, MMMM Do}}', 'Sunday, January 31st'],
  ['{{time:h:mm a}}', '9:05 am'],
  ['{{yesterday}} {{tomorrow}}', '2027-01-30 2027-02-01'],
  ['{{date+1M:MM-DD}} {{date-1w}}', '02-28 2027-01-24'],
  ['{{weather}}', '{{weather}}'],
])('expands "%s" to "%s"', (template, content) => {
  expect(expandTemplate(template, NOTE)).toBe(content);
});
