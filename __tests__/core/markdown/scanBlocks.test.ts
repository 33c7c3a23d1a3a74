import { splitLines } from '../../../src/core/markdown/lines';
import { scanBlocks } from '../../../src/core/markdown/scanBlocks';

function findBlocks(content, kind) {
  return scanBlocks(splitLines(content)).filter(block => block.kind === kind);
}

describe('checklist items', () => {
  test.each([
    '- [ ] a',
    '* [x] a',
    '+ [?] a',
    '10) [ ] a',
    '\t1. [ ] a',
    '> > - [ ] a',
    '- 1. [ ] a',
    '-\u00A0[ ]\u00A0a',
    '- [🔥] a',
    '- [ ]',
  ])('%j is one', line => {
    expect(findBlocks(line, 'checklist_item')).toHaveLength(1);
  });

  test.each([
    '-[ ] a',
    '[ ] a',
    '- [] a',
    '- [ab] a',
    '- [a](b.md)',
    'a - [ ] b',
  ])('%j is not one', line => {
    expect(findBlocks(line, 'checklist_item')).toEqual([]);
  });

  test.each([
    ['front matter', '---\na: |\n  - [ ] no\n---\n- [ ] yes', [4]],
    ['an unclosed front matter delimiter', '---\n- [ ] yes', [1]],
    ['a tilde fence', '~~~\n- [ ] no\n~~~\n- [ ] yes', [3]],
    ['a shorter fence in a fence', '````\n```\n- [ ] no\n````\n- [ ] yes', [4]],
    ['an indented fence in a fence', '```\n    ```\n- [ ] no\n```', []],
    ['an unclosed fence', '```\n- [ ] no', []],
    ['an unclosed fence in a quote', '> ```\n> - [ ] no\n- [ ] yes', [2]],
    [
      'an unclosed fence in a list item',
      '- a\n  ```\n  - [ ] no\n- [ ] yes',
      [3],
    ],
    ['a fence after a list marker', '- ```\n  - [ ] no\n  ```\n- [ ] yes', [3]],
    ['inline code that starts a line', '```a``` b\n- [ ] yes', [1]],
    ['a percent comment', '%%\n- [ ] no\n\n- [ ] no %%\n- [ ] yes', [4]],
    ['an HTML comment', '<!-- a\n- [ ] no\n-->\n- [ ] yes', [3]],
    [
      'a comment that opens after a task',
      '- [ ] yes %%\n- [ ] no\n%%\n- [ ] yes',
      [0, 3],
    ],
    ['a stray delimiter after text', '- [ ] yes <!-- a\n- [ ] yes', [0, 1]],
    ['delimiters in inline code', '- [ ] yes `%%`\n- [ ] yes `%%`', [0, 1]],
    ['delimiters in a fence', '```\n%%\n```\n- [ ] yes', [3]],
  ])('with %s', (_, content, expectedLineIndexes) => {
    expect(
      findBlocks(content, 'checklist_item').map(block => block.lineIndex),
    ).toEqual(expectedLineIndexes);
  });
});

describe('headings', () => {
  test.each([
    ['## Garden ##  ', 2, 'Garden'],
    ['  # Learn C#', 1, 'Learn C#'],
    ['Garden\n======', 1, 'Garden'],
    ['Garden\n---', 2, 'Garden'],
  ])('%j has level %i and text %j', (content, level, text) => {
    expect(findBlocks(content, 'heading')).toMatchObject([{ level, text }]);
  });

  test.each([
    '#tag',
    '```\n# a\n```',
    '- a\n---',
    '- a\nb\n---',
    'a\n\n---',
    '####### a',
  ])('%j has none', content => {
    expect(findBlocks(content, 'heading')).toEqual([]);
  });
});

describe('code blocks', () => {
  test('have their language and their lines without quote markers', () => {
    expect(findBlocks('> ```tasks\n> not done\n> ```', 'code')).toMatchObject([
      { language: 'tasks', codeLines: ['not done'], endLineIndex: 3 },
    ]);
  });

  test('name the fence that an unclosed block lacks', () => {
    expect(findBlocks('~~~~\na', 'code')).toMatchObject([
      { missingDelimiter: '~~~~' },
    ]);
  });
});
