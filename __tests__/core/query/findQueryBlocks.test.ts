import { findQueryBlocks } from '../../../src/core/query/findQueryBlocks';

function findBlocks(...lines) {
  return findQueryBlocks('Note.md', lines.join('\r\n'));
}

test('returns each block with the heading above it', () => {
  expect(
    findBlocks(
      '~~~tasks',
      'done',
      '~~~',
      '## *Due*',
      '```tasks',
      'not done',
      'due today',
      '```',
    ),
  ).toEqual([
    { path: 'Note.md', line: 0, title: null, query: 'done' },
    { path: 'Note.md', line: 4, title: 'Due', query: 'not done\ndue today' },
  ]);
});

test('reads a block in a callout, and takes the title of the callout', () => {
  expect(
    findBlocks(
      '# Day',
      '> [!todo]- Overdue',
      '> ```tasks',
      '> due before today',
      '> ```',
    ),
  ).toMatchObject([{ title: 'Overdue', query: 'due before today' }]);
});

test.each([
  ['another language', ['```tasksjs', 'done', '```']],
  ['an empty block', ['```tasks', ' ', '```']],
  [
    'an example inside a longer fence',
    ['````md', '```tasks', 'done', '```', '````'],
  ],
  ['a block in a comment', ['%%', '```tasks', 'done', '```', '%%']],
])('skips %s', (_, lines) => {
  expect(findBlocks(...lines)).toEqual([]);
});
