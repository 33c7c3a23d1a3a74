import fc from 'fast-check';
import { isWithinDirectory } from '../../src/core/paths';
import {
  addDirectoryToScope,
  getScopeState,
  isDirectoryInScope,
  isNoteInScope,
  setDirectoryInScope,
  type Scope,
} from '../../src/vault/scope';

const WHOLE_VAULT: Scope = { includeFolders: [], excludeDirectories: [] };
const DIRECTORIES = ['', 'A', 'A/B', 'A/B/C', 'A/D', 'AB', 'E'];

test('unticking one directory keeps root notes and future directories in scope', () => {
  expect(setDirectoryInScope(WHOLE_VAULT, 'Templates', false)).toEqual({
    includeFolders: [],
    excludeDirectories: ['Templates'],
  });
});

test('includeFolders leaves root notes out', () => {
  const scope = { ...WHOLE_VAULT, includeFolders: ['Work'] };
  expect(isNoteInScope(scope, 'Work/Clients/Acme.md')).toBe(true);
  expect(isNoteInScope(scope, 'Inbox.md')).toBe(false);
});

test('a note in a hidden directory is out of scope', () => {
  expect(isNoteInScope(WHOLE_VAULT, 'Work/.trash/Old.md')).toBe(false);
});

test('any sequence of ticks gives each directory the state of its last tick', () => {
  const tick = fc.tuple(fc.constantFrom(...DIRECTORIES), fc.boolean());
  fc.assert(
    fc.property(fc.array(tick), ticks => {
      let scope = WHOLE_VAULT;
      const expectedStates = new Map(DIRECTORIES.map(path => [path, true]));
      const getSubtree = (root: string) =>
        DIRECTORIES.filter(path => isWithinDirectory(path, root));
      for (const [directory, isIncluded] of ticks) {
        scope = setDirectoryInScope(scope, directory, isIncluded);
        for (const path of getSubtree(directory))
          expectedStates.set(path, isIncluded);
      }
      for (const [directory, isIncluded] of expectedStates) {
        const isMixed = getSubtree(directory).some(
          path => expectedStates.get(path) !== isIncluded,
        );
        expect(isDirectoryInScope(scope, directory)).toBe(isIncluded);
        expect(getScopeState(scope, directory) === 'mixed').toBe(isMixed);
      }
    }),
  );
});

describe('addDirectoryToScope', () => {
  const getIncluded = (scope: Scope) =>
    DIRECTORIES.filter(path => isDirectoryInScope(scope, path));

  test('adding the root adds no other directory', () => {
    const scope = { ...WHOLE_VAULT, includeFolders: ['A/B'] };
    expect(
      getIncluded(addDirectoryToScope(scope, '', ['A', 'AB', 'E'])),
    ).toEqual(['', 'A/B', 'A/B/C']);
  });

  test('adding a directory keeps the exclusions above and below it', () => {
    const scope = { ...WHOLE_VAULT, excludeDirectories: ['A', 'A/B/C'] };
    expect(getIncluded(addDirectoryToScope(scope, 'A/B', []))).toEqual([
      '',
      'A/B',
      'AB',
      'E',
    ]);
  });
});
