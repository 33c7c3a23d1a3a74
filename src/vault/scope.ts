import { getParentPath, isWithinDirectory, normalizePath } from '../core/paths';

/**
 * The rule of the nearest listed ancestor decides whether a directory is in
 * scope. Without one, it is in scope only if `includeFolders` is empty.
 * Paths are as `normalizePath` returns them, and `''` is the root.
 */
export interface Scope {
  includeFolders: string[];
  excludeDirectories: string[];
}

export type ScopeState = 'included' | 'excluded' | 'mixed';

/** A listed path in the form that the settings file stores. */
function toScopePath(path: string): string {
  return normalizePath(path) ?? path;
}

/** Equal for the spellings of a path that a synced vault cannot hold side by side. */
export function toPathKey(path: string): string {
  return toScopePath(path).toLowerCase();
}

function hasRule(rules: string[], pathKey: string): boolean {
  return rules.some(path => path.toLowerCase() === pathKey);
}

/** Whether the notes directly in `directory` are in scope. */
export function isDirectoryInScope(scope: Scope, directory: string): boolean {
  for (let key = toPathKey(directory); ; key = getParentPath(key)) {
    if (hasRule(scope.excludeDirectories, key)) return false;
    if (hasRule(scope.includeFolders, key)) return true;
    if (key === '') return scope.includeFolders.length === 0;
  }
}

function isHiddenPath(path: string): boolean {
  return path.startsWith('.') || path.includes('/.');
}

export function isNoteInScope(scope: Scope, path: string): boolean {
  return !isHiddenPath(path) && isDirectoryInScope(scope, getParentPath(path));
}

/** The state of `directory` together with its descendants. */
export function getScopeState(scope: Scope, directory: string): ScopeState {
  const directoryKey = toPathKey(directory);
  const isIncluded = isDirectoryInScope(scope, directory);
  const oppositeRules = isIncluded
    ? scope.excludeDirectories
    : scope.includeFolders;
  const isMixed = oppositeRules
    .map(path => path.toLowerCase())
    .some(key => key !== directoryKey && isWithinDirectory(key, directoryKey));
  if (isMixed) return 'mixed';
  return isIncluded ? 'included' : 'excluded';
}

/** Includes or excludes `directory` together with its descendants. */
export function setDirectoryInScope(
  scope: Scope,
  directory: string,
  isIncluded: boolean,
): Scope {
  const target = toScopePath(directory);
  const isUnaffected = (path: string) =>
    !isWithinDirectory(toPathKey(path), toPathKey(target));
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

/**
 * Includes `directory` and keeps the exclusions below it. For the root, which
 * would include the whole vault, `topDirectories` keep their state too.
 */
export function addDirectoryToScope(
  scope: Scope,
  directory: string,
  topDirectories: string[],
): Scope {
  if (isDirectoryInScope(scope, directory)) return scope;
  const target = toScopePath(directory);
  const excluded = new Set(
    scope.excludeDirectories.filter(
      path => toPathKey(path) !== toPathKey(target),
    ),
  );
  for (const path of target === '' ? topDirectories : []) {
    if (!isDirectoryInScope(scope, path)) excluded.add(toScopePath(path));
  }
  const opened = { ...scope, excludeDirectories: [...excluded] };
  if (isDirectoryInScope(opened, target)) return opened;
  const rootRule = isDirectoryInScope(opened, '') ? [''] : [];
  return {
    ...opened,
    includeFolders: [
      ...new Set([...rootRule, ...scope.includeFolders, target]),
    ],
  };
}
