import { MAX_CAPTURE_LENGTH } from '../../../src/core/capture/previewCapture';
import { createSharedDraft } from '../../../src/core/capture/sharedItem';
import { createTypedDraft, previewDraft } from '../../../test/captureBuilders';

function getLine(text, context = {}) {
  return previewDraft(createTypedDraft(text), context).line;
}

test('fields follow the description in the emoji format', () => {
  expect(getLine('Pay fri every month !high #bills')).toBe(
    '- [ ] Pay #bills ⏫ 🔁 every month 📅 2027-01-15',
  );
});

test('fields use the inline format when it is the default', () => {
  expect(getLine('Pay tomorrow !low', { defaultFormat: 'dataview' })).toBe(
    '- [ ] Pay [priority:: low] [due:: 2027-01-13]',
  );
});

test('a tag stays where it was typed', () => {
  expect(getLine('Ask #legal about it')).toBe('- [ ] Ask #legal about it');
});

test.each([
  ['Pay', '- [ ] #task Pay'],
  ['Pay #task', '- [ ] Pay #task'],
])('"%s" has the global filter once', (text, line) => {
  expect(getLine(text, { globalFilter: '#task' })).toBe(line);
});

test('the created date is written if the Tasks plugin sets it', () => {
  expect(getLine('Pay tomorrow', { setCreatedDate: true })).toBe(
    '- [ ] Pay ➕ 2027-01-12 📅 2027-01-13',
  );
});

test.each([
  ['every week', '2027-01-12'],
  ['every thursday', '2027-01-14'],
  ['every month on the 1st', '2027-02-01'],
])('"%s" without a date is first due on %s', (rule, due) => {
  expect(previewDraft(createTypedDraft(`Pay ${rule}`)).task?.due).toBe(due);
});

test('a repeat with a typed scheduled date gets no due date', () => {
  expect(getLine('Pay every week ⏳ 2027-01-20')).toBe(
    '- [ ] Pay ⏳ 2027-01-20 🔁 every week',
  );
});

test('a typed due field outranks a date word', () => {
  expect(getLine('Pay 📅 2027-03-01 for today')).toBe(
    '- [ ] Pay for today 📅 2027-03-01',
  );
});

test('typed Markdown is written as typed', () => {
  const text = 'Read **all** of [[Plan#Goals]] and `<!-- #1 -->`';
  expect(getLine(text)).toBe(`- [ ] ${text}`);
});

test('a number after "#" is not read back as a tag', () => {
  expect(previewDraft(createTypedDraft('Close #123')).task?.tags).toEqual([]);
});

test.each([
  ['Fix %% this', '- [ ] Fix %\\% this'],
  ['Fix <!-- this', '- [ ] Fix <\\!-- this'],
  ['Fix <% this', '- [ ] Fix <\\% this'],
])('"%s" opens no comment or script', (text, line) => {
  expect(getLine(text)).toBe(line);
});

test('line breaks collapse', () => {
  expect(getLine('One\r\n- [ ] two\u2028three')).toBe(
    '- [ ] One - [ ] two three',
  );
});

test('characters that a note cannot hold become spaces', () => {
  expect(getLine('a\0b\uD83Dc 🙂')).toBe('- [ ] a b c 🙂');
});

test.each(['', ' \n ', 'tomorrow #home !high'])('"%s" is empty', text => {
  expect(previewDraft(createTypedDraft(text)).problem).toBe('empty');
});

test.each([
  [MAX_CAPTURE_LENGTH, null],
  [MAX_CAPTURE_LENGTH + 1, 'too_long'],
])('%i characters give the problem %s', (length, problem) => {
  expect(previewDraft(createTypedDraft('a'.repeat(length))).problem).toBe(
    problem,
  );
});

test('an address that makes the line unreadably long is refused', () => {
  const url = `https://example.com/${'a'.repeat(10_000)}`;
  const draft = createSharedDraft({ kind: 'page', url, title: 'Long' });
  expect(previewDraft(draft).problem).toBe('too_long');
});
