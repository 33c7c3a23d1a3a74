import { createNoteUrl } from '../../src/vault/createNoteUrl';

test('percent-encodes the vault and the path', () => {
  expect(createNoteUrl('Me & You', 'Work/Q&A 100%.md', null)).toBe(
    'obsidian://open?vault=Me%20%26%20You&file=Work%2FQ%26A%20100%25',
  );
});

test('appends the heading without the characters that end a link', () => {
  expect(createNoteUrl('Vault', 'Home.md', 'Bills #money | [[2027]]')).toBe(
    'obsidian://open?vault=Vault&file=Home%23Bills%20money%202027',
  );
});
