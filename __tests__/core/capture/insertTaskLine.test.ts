import { insertTaskLine } from '../../../src/core/capture/insertTaskLine';

const TASK = '- [ ] New';

/** In `expected`, "@" stands for the new task. */
function expectInsertion(content, heading, expected) {
  expect(insertTaskLine(content, TASK, heading)).toBe(
    expected.replace('@', TASK),
  );
}

test.each([
  [
    'after the list, before the next heading',
    '## Tasks\n- [ ] a\n\n## Log\n',
    '## Tasks\n- [ ] a\n@\n\n## Log\n',
  ],
  [
    'before a subheading',
    '## Tasks\n- a\n### Later\n- b\n',
    '## Tasks\n- a\n@\n### Later\n- b\n',
  ],
  [
    'after sub-items and their text',
    '## Tasks\n- a\n\t- b\n\n  c\n\nText\n',
    '## Tasks\n- a\n\t- b\n\n  c\n@\n\nText\n',
  ],
  [
    'after code in a list item',
    '## Tasks\n- a\n  ```\n  b\n  ```\n',
    '## Tasks\n- a\n  ```\n  b\n  ```\n@\n',
  ],
  [
    'in the first list only',
    '## Tasks\n- a\n\nText\n\n- b\n',
    '## Tasks\n- a\n@\n\nText\n\n- b\n',
  ],
  [
    'directly below an empty heading',
    '## Tasks\n\n## Log\n',
    '## Tasks\n@\n\n## Log\n',
  ],
  [
    'after the text of a section without a list',
    '## Tasks\nText\n## Log',
    '## Tasks\nText\n\n@\n## Log',
  ],
  [
    'after a query block',
    '## Tasks\n```tasks\n- a\n```\n',
    '## Tasks\n```tasks\n- a\n```\n\n@\n',
  ],
  [
    'above a closing rule',
    '## Tasks\nText\n\n---\n## Log',
    '## Tasks\nText\n\n@\n\n---\n## Log',
  ],
  [
    'below a setext heading',
    'Tasks\n---\nLog\n---\n',
    'Tasks\n---\n@\n\nLog\n---\n',
  ],
  [
    'above an unclosed fence',
    '## Tasks\n- a\n```\ncode',
    '## Tasks\n- a\n@\n```\ncode',
  ],
  [
    'after closing an unclosed comment',
    '## Tasks\n%%\n- a\n',
    '## Tasks\n%%\n- a\n%%\n\n@\n',
  ],
  [
    'with CRLF and a byte order mark',
    '\uFEFF## Tasks\r\n- a\r\n',
    '\uFEFF## Tasks\r\n- a\r\n@\r\n',
  ],
  [
    'on its own line without a final newline',
    '## Tasks\r\n- a',
    '## Tasks\r\n- a\r\n@',
  ],
])('inserts %s', (_name, content, expected) => {
  expectInsertion(content, 'Tasks', expected);
});

test.each([
  ['## tasks', '# TASKS'],
  ['Tasks', '### **Tasks** ###'],
  [' To  do ', '## To do'],
  ['T\u00E2ches', '## Ta\u0302ches'],
])('the setting "%s" matches the line "%s"', (heading, line) => {
  expectInsertion(`${line}\n`, heading, `${line}\n@\n`);
});

test.each([
  ['an empty note', '', '## Tasks\n@\n'],
  ['a list', '- a\n', '- a\n\n## Tasks\n@\n'],
  [
    'front matter that has the heading',
    '---\n# Tasks\n---',
    '---\n# Tasks\n---\n## Tasks\n@',
  ],
  [
    'code that has the heading',
    '```\n## Tasks\n```\n',
    '```\n## Tasks\n```\n\n## Tasks\n@\n',
  ],
  [
    'a comment that has the heading',
    '<!--\n## Tasks\n-->\n',
    '<!--\n## Tasks\n-->\n\n## Tasks\n@\n',
  ],
  [
    'a note with an unclosed fence',
    '~~~\n- [ ] a',
    '~~~\n- [ ] a\n~~~\n\n## Tasks\n@',
  ],
])('adds the heading to %s', (_name, content, expected) => {
  expectInsertion(content, 'Tasks', expected);
});

test('a missing heading gets the level of the setting', () => {
  expectInsertion('', '### Inbox', '### Inbox\n@\n');
});

test.each([
  ['an empty note', '', '@\n'],
  ['a list with blank lines after it', '- [ ] a\n\n\n', '- [ ] a\n@\n\n\n'],
  ['a quote', '> Text', '> Text\n\n@'],
])('without a heading, appends to %s', (_name, content, expected) => {
  expectInsertion(content, null, expected);
});
