import { editDraftText } from '../../../src/core/capture/draft';
import { createSharedDraft } from '../../../src/core/capture/sharedItem';
import { getDisplayText } from '../../../src/core/tasks/displayText';
import { previewDraft } from '../../../test/captureBuilders';

const PAGE_URL = 'https://example.com/a';
const SYNTAX_TEXTS = [
  'Sale ends tomorrow #deal !high every week',
  'Gig 📅 2027-03-01 ⏫',
  '[due:: 2027-03-01] (priority:: high)',
  '50%% off <!-- now <b>bold</b> <% script %>',
  'a](b) [[c]] *d* _e_ ~~f~~ ==g== `h` \\ &amp; ^id',
];

function previewItem(item) {
  return previewDraft(createSharedDraft(item));
}

test('a page becomes a link with its title', () => {
  expect(
    previewItem({ kind: 'page', url: PAGE_URL, title: ' A\n guide ' }).line,
  ).toBe(`- [ ] [A guide](${PAGE_URL})`);
});

test('brackets, parentheses and "#" in a title are escaped', () => {
  expect(
    previewItem({ kind: 'page', url: PAGE_URL, title: '[a] (b) #c' }).line,
  ).toBe(`- [ ] [\\[a\\] \\(b\\) \\#c](${PAGE_URL})`);
});

test('spaces and parentheses in an address are encoded', () => {
  const url = 'https://example.com/a b_(c)?q=%41#top';
  expect(previewItem({ kind: 'page', url, title: 'A' }).task?.link).toBe(
    'https://example.com/a%20b_%28c%29?q=%41#top',
  );
});

test('a page without a title is named after its address', () => {
  const url = 'https://www.example.com/';
  expect(previewItem({ kind: 'page', url, title: null }).line).toBe(
    `- [ ] [example.com](${url})`,
  );
});

test('an address that would run code is not linked', () => {
  const item = { kind: 'page', url: ' JavaScript:run()', title: 'A' };
  expect(previewItem(item).task?.link).toBeNull();
});

test.each(['a/1@example.com', '<a/1@example.com>'])(
  'the message %s becomes a message link',
  messageId => {
    expect(
      previewItem({ kind: 'mail', messageId, subject: 'Re: rent' }).line,
    ).toBe('- [ ] [Re: rent](message://%3Ca%2F1@example.com%3E)');
  },
);

test('shared text that is only an address is a page', () => {
  expect(
    createSharedDraft({ kind: 'text', text: `${PAGE_URL}\n` }).link?.url,
  ).toBe(PAGE_URL);
});

test('an address in shared text stays a link', () => {
  const text = 'See https://example.com/a_b#c now';
  expect(previewItem({ kind: 'text', text }).line).toBe(`- [ ] ${text}`);
});

describe.each([
  ['a title', title => ({ kind: 'page', url: PAGE_URL, title })],
  ['shared text', text => ({ kind: 'text', text })],
])('%s', (_name, createItem) => {
  test.each(SYNTAX_TEXTS)('"%s" sets no field', text => {
    expect(previewItem(createItem(text)).task).toMatchObject({
      due: null,
      priority: 'none',
      recurrence: null,
      tags: [],
    });
  });

  test.each(SYNTAX_TEXTS)('"%s" displays unchanged', text => {
    expect(getDisplayText(previewItem(createItem(text)).task)).toBe(text);
  });

  test('takes fields from the words that the user adds', () => {
    const draft = createSharedDraft(createItem('Monday news'));
    const edited = editDraftText(draft, `${draft.text}fri #read`);
    expect(previewDraft(edited).task).toMatchObject({
      due: '2027-01-15',
      tags: ['#read'],
    });
  });
});
