import { isWithinDirectory, normalizePath } from '../../src/core/paths';

test.each([
  [' /Projects// Work /', 'Projects/Work'],
  ['Projects\\Work', 'Projects/Work'],
  ['./Daily', 'Daily'],
  ['Cafe\u0301', 'Café'],
  ['/', ''],
  ['Notes..old', 'Notes..old'],
])('normalizes %j to %j', (typedPath, expectedPath) => {
  expect(normalizePath(typedPath)).toBe(expectedPath);
});

test.each([
  '..',
  '../Other',
  'Daily/ .. /..',
  'a\\..\\..',
  '~/Notes',
  'C:\\Notes',
])('rejects %j, which leaves the vault', typedPath => {
  expect(normalizePath(typedPath)).toBeNull();
});

test('a directory does not contain a sibling with the same prefix', () => {
  expect(isWithinDirectory('Workshop/a.md', 'Work')).toBe(false);
});
