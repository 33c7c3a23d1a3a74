import {
  describeTask,
  getDateBadge,
  getTaskTitle,
} from '../../src/i18n/taskLabels';
import { parseFirstTask } from '../../test/noteFixtures';

const TODAY = '2027-03-10';

test.each([
  ['- [ ] Mow 📅 2027-03-09', { label: 'Yesterday', tone: 'error' }],
  ['- [ ] Mow ⏳ 2027-03-10', { label: 'Today', tone: 'primary' }],
  ['- [ ] Mow ⏳ 2027-03-10 📅 2027-03-12', { label: 'Fri', tone: 'neutral' }],
  ['- [x] Mow 📅 2027-03-09', { label: 'Yesterday', tone: 'neutral' }],
  ['- [ ] Mow 🛫 2027-03-10', null],
])('the badge of %j is %j', (line, expected) => {
  expect(getDateBadge(parseFirstTask(line), TODAY)).toEqual(expected);
});

test('the description puts into words what a row shows by colour', () => {
  expect(
    describeTask(
      parseFirstTask('- [/] **Mow** ⏫ 🔁 every week 📅 2027-03-01'),
      TODAY,
    ),
  ).toBe(
    'Mow, In progress, Overdue, Due 1 March, High priority, Repeats every week',
  );
});

test('a task with only fields has a title', () => {
  expect(getTaskTitle(parseFirstTask('- [ ] 📅 2027-03-09'))).toBe(
    'Untitled task',
  );
});
