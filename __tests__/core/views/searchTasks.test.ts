import {
  createSearchIndex,
  searchTasks,
} from '../../../src/core/views/searchTasks';
import { parseNotes } from '../../../test/viewResults';
import { TASK_CONTEXT } from '../../../test/taskContext';

const index = createSearchIndex(
  parseNotes({
    'Home/Bills.md': [
      '- [x] Pay the café',
      '## Monthly',
      '- [ ] Pay rent #money',
    ],
    'Work.md': ['- [ ] Learn C++ (basics)'],
  }),
);

test.each([
  ['every word, in any order', 'rent PAY', ['Pay rent #money']],
  [
    'open tasks before finished ones',
    'pay',
    ['Pay rent #money', 'Pay the café'],
  ],
  ['text without its accents', 'cafe', ['Pay the café']],
  ['tags', '#money', ['Pay rent #money']],
  ['headings and paths', 'monthly bills', ['Pay rent #money']],
  ['punctuation literally', 'c++ (', ['Learn C++ (basics)']],
  ['nothing for blank text', '  ', []],
])('finds %s', (_, searchText, expectedTexts) => {
  expect(
    searchTasks(index, searchText, TASK_CONTEXT).map(task => task.text),
  ).toEqual(expectedTexts);
});
