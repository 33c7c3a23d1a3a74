import {
  editDraftText,
  markLiteral,
  replaceWords,
} from '../../../src/core/capture/draft';
import { createTextDraft } from '../../../src/core/capture/sharedItem';
import { findTagSuggestions } from '../../../src/core/capture/tagSuggestions';
import { createTypedDraft, previewDraft } from '../../../test/captureBuilders';

function dismissFirstToken(text) {
  const draft = createTypedDraft(text);
  return markLiteral(draft, previewDraft(draft).tokens[0]);
}

test.each([
  ['Watch Friday', '- [ ] Watch Friday'],
  ['Plan next week', '- [ ] Plan next week'],
  ['Join #general', '- [ ] Join \\#general'],
  ['Type !high', '- [ ] Type !high'],
  ['Name it every day', '- [ ] Name it every day'],
])(
  'dismissing the token of "%s" returns its words to the text',
  (text, line) => {
    expect(previewDraft(dismissFirstToken(text)).line).toBe(line);
  },
);

test('a dismissed word stays text when words are inserted before it', () => {
  const draft = editDraftText(
    dismissFirstToken('Watch Friday'),
    'Go and watch Friday',
  );
  expect(previewDraft(draft).task?.due).toBeNull();
});

test('a second copy of a dismissed word is recognized', () => {
  const draft = editDraftText(
    dismissFirstToken('Watch Friday'),
    'Watch Friday Friday',
  );
  expect(previewDraft(draft).line).toBe('- [ ] Watch Friday 📅 2027-01-15');
});

test('a dismissed word is recognized after it is deleted and typed again', () => {
  const cleared = editDraftText(dismissFirstToken('Watch Friday'), 'Watch ');
  const draft = editDraftText(cleared, 'Watch Friday');
  expect(previewDraft(draft).task?.due).toBe('2027-01-15');
});

test('shared words stay text when both ends are edited at once', () => {
  const draft = editDraftText(
    createTextDraft('Sale ends today'),
    'Note: Sale ends today !low',
  );
  expect(previewDraft(draft).line).toBe('- [ ] Note: Sale ends today 🔽');
});

test.each([
  [
    'replaces a range',
    { startIndex: 4, endIndex: 7 },
    'today',
    'Pay today #a ',
  ],
  ['removes a range', { startIndex: 4, endIndex: 7 }, '', 'Pay #a '],
  ['appends without a range', undefined, '!low', 'Pay fri #a !low '],
])('replaceWords %s', (_name, range, words, text) => {
  expect(replaceWords(createTypedDraft('Pay fri #a'), range, words).text).toBe(
    text,
  );
});

describe('findTagSuggestions', () => {
  const vaultTags = ['#homework', '#Work', '#garden'];

  test('tags that start with the typed name come first', () => {
    expect(findTagSuggestions('Do #wo', 6, vaultTags)?.tags).toEqual([
      '#Work',
      '#homework',
    ]);
  });

  test('"#" alone suggests every tag', () => {
    expect(findTagSuggestions('Do # now', 4, vaultTags)?.tags).toEqual(
      vaultTags,
    );
  });

  test('nothing is suggested once the caret has left the word', () => {
    expect(findTagSuggestions('Do #wo ', 7, vaultTags)).toBeNull();
  });
});
