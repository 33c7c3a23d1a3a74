import { LimitError } from '../../src/core/limits';
import { formatErrorMessage } from '../../src/i18n/errorMessages';
import { FILE_ERROR_CODES, VaultError } from '../../src/vault/VaultError';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';

test.each(FILE_ERROR_CODES)('%s has its own message', code => {
  expect(formatErrorMessage(new VaultError(code, 'Home.md'))).not.toBe(
    GENERIC_MESSAGE,
  );
});

test('a limit error names the note and the limit', () => {
  expect(
    formatErrorMessage(new LimitError('note_too_large', 'Log.md', 2, 1)),
  ).toBe('“Log.md” is larger than the limit of 5 MB.');
});

test('an invalid setting is named', () => {
  expect(
    formatErrorMessage({ code: 'settings_invalid', key: 'views.0.name' }),
  ).toContain('views.0.name');
});

test('a path that looks like a template stays text', () => {
  const path = '{{key}} $t(errors.unknown) & <b>.md';
  expect(formatErrorMessage(new VaultError('not_found', path))).toContain(path);
});

test.each([new TypeError('x is undefined'), null, { code: 'toString' }])(
  'the unexpected value %p is not shown',
  error => {
    expect(formatErrorMessage(error)).toBe(GENERIC_MESSAGE);
  },
);

test('an error at the root names the vault, not an empty path', () => {
  expect(formatErrorMessage(new VaultError('io_error', ''))).toMatch(
    /^Your vault folder can’t be reached/,
  );
});

test('the line limit has a thousands separator', () => {
  expect(
    formatErrorMessage({ code: 'line_too_long', path: 'Log.md' }),
  ).toContain('10,000');
});
