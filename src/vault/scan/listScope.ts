import {
  getBaseName,
  getParentPath,
  isWithinDirectory,
  joinPath,
} from '../../core/paths';
import {
  getScopeState,
  isDirectoryInScope,
  toPathKey,
  type Scope,
} from '../scope';
import type { VaultProblem } from '../VaultError';
import type { VaultFs } from '../VaultFs';
import {
  resolvePlaceholderName,
  walkDirectories,
  type NoteFile,
} from './listNotes';

export interface ScopeListing {
  notes: NoteFile[];
  problems: VaultProblem[];
  /** The root has no entry at all, not even the settings directory. */
  isRootEmpty: boolean;
  /** Whether the absence of `path` from `notes` means that it is gone. */
  isCovered(path: string): boolean;
}

function toComparablePath(path: string): string {
  const name = resolvePlaceholderName(getBaseName(path));
  return toPathKey(joinPath(getParentPath(path), name));
}

/**
 * Lists the notes in scope. With `changedPaths`, it visits only their ancestors
 * and descendants; starting at the root keeps each path spelled as listed.
 */
export async function listScope(
  fs: VaultFs,
  scope: Scope,
  changedPaths: string[] | null,
  shouldStop?: () => boolean,
): Promise<ScopeListing> {
  const targets = changedPaths?.map(toComparablePath) ?? [''];
  function isAffected(directory: string): boolean {
    const path = toPathKey(directory);
    return targets.some(
      target =>
        isWithinDirectory(path, target) || isWithinDirectory(target, path),
    );
  }

  const { listings, problems } = await walkDirectories(
    fs,
    directory =>
      (directory === '' || getScopeState(scope, directory) !== 'excluded') &&
      isAffected(directory) &&
      !shouldStop?.(),
  );
  const listedPaths = new Set(listings.map(({ path }) => toPathKey(path)));
  const isUnlistable = (path: string) =>
    problems.some(problem =>
      isWithinDirectory(toPathKey(path), toPathKey(problem.path)),
    );
  const missingDirectories = scope.includeFolders
    .filter(path => !listedPaths.has(toPathKey(path)) && !isUnlistable(path))
    .filter(path => isDirectoryInScope(scope, path) && isAffected(path))
    .map((path): VaultProblem => ({ code: 'directory_not_found', path }));

  return {
    notes: listings
      .filter(({ path }) => isDirectoryInScope(scope, path))
      .flatMap(({ notes }) => notes),
    problems: [...problems, ...missingDirectories].sort((left, right) =>
      left.path < right.path ? -1 : 1,
    ),
    isRootEmpty: listings[0]?.isEmpty ?? false,
    isCovered(path) {
      const directory = getParentPath(path);
      if (!isDirectoryInScope(scope, directory)) return true;
      return isAffected(directory) && !isUnlistable(directory);
    },
  };
}
