import { getParentPath, isWithinDirectory } from '../core/paths';

/**
 * The rule of the nearest listed ancestor decides whether a directory is in
 * scope. Without one, it is in scope only if `includeFolders` is empty.
 * Paths are in NFC, and `''` is the root.
 */
export interface Scope {
  includeFolders: string[];
  excludeDirectories: string[];
}

export type ScopeState = 'included' | 'excluded' | 'mixed';

/** Whether the notes directly in `directory` are in scope. */
export function isDirectoryInScope(scope: Scope, directory: string): boolean {
  for (let path = directory.normalize('NFC'); ; path = getParentPath(path)) {
    if (scope.excludeDirectories.includes(path)) return false;
    if (scope.includeFolders.includes(path)) return true;
    if (path === '') return scope.includeFolders.length === 0;
  }
}

export function isHiddenPath(path: string): boolean {
  return path.startsWith('.') || path.includes('/.');
}

export function isNoteInScope(scope: Scope, path: string): boolean {
  return !isHiddenPath(path) && isDirectoryInScope(scope, getParentPath(path));
}

/** The state of `directory` together with its descendants. */
export function getScopeState(scope: Scope, directory: string): ScopeState {
  const normalizedDirectory = directory.normalize('NFC');
  const isIncluded = isDirectoryInScope(scope, directory);
  const oppositeRules = isIncluded
    ? scope.excludeDirectories
    : scope.includeFolders;
  const isMixed = oppositeRules.some(
    path =>
      path !== normalizedDirectory &&
      isWithinDirectory(path, normalizedDirectory),
  );
  if (isMixed) return 'mixed';
  return isIncluded ? 'included' : 'excluded';
}

/** Includes or excludes `directory` together with its descendants. */
export function setDirectoryInScope(
  scope: Scope,
  directory: string,
  isIncluded: boolean,
): Scope {
  const target = directory.normalize('NFC');
  const isUnaffected = (path: string) => !isWithinDirectory(path, target);
  const isRootIncluded =
    target === '' ? isIncluded : isDirectoryInScope(scope, '');
  const included = scope.includeFolders.filter(
    path => path !== '' && isUnaffected(path),
  );
  const excluded = scope.excludeDirectories.filter(
    path => path !== '' && isUnaffected(path),
  );
  const needsRule =
    target !== '' &&
    isDirectoryInScope(scope, getParentPath(target)) !== isIncluded;
  if (needsRule) (isIncluded ? included : excluded).push(target);

  // An empty `includeFolders` includes the root, and any other excludes it.
  if (isRootIncluded && included.length > 0) included.unshift('');
  if (!isRootIncluded && included.length === 0) excluded.unshift('');
  return { includeFolders: included, excludeDirectories: excluded };
}
