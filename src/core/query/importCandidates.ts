import type { TaskContext } from '../tasks/types';
import { getNoteName } from '../views/taskProperties';
import type { QueryError, View } from '../views/types';
import { compileQuery } from './compileQuery';
import type { QueryBlock } from './findQueryBlocks';
import { splitStatements } from './statements';

export interface ImportCandidate {
  /** Equal for queries that have the same instructions. */
  key: string;
  name: string;
  query: string;
  /** The notes that contain the query. */
  paths: Set<string>;
  status: 'importable' | 'imported' | 'invalid';
  error: QueryError | null;
}

const STATUS_ORDER = ['importable', 'imported', 'invalid'];

function createQueryKey(query: string): string {
  return splitStatements(query)
    .map(statement => statement.text)
    .join('\n');
}

/**
 * Merges equal queries, which a daily-note template repeats in every note.
 * Importable candidates come first, the most used at the top.
 */
export function createImportCandidates(
  blocks: readonly QueryBlock[],
  views: readonly View[],
  context: TaskContext,
): ImportCandidate[] {
  const importedKeys = new Set(
    views
      .filter(view => view.mode === 'query')
      .map(view => createQueryKey(view.query ?? '')),
  );

  function createCandidate(key: string, block: QueryBlock): ImportCandidate {
    const result = compileQuery(block.query, context);
    const validStatus = importedKeys.has(key) ? 'imported' : 'importable';
    return {
      key,
      name: block.title ?? getNoteName(block),
      query: block.query,
      paths: new Set(),
      status: result.ok ? validStatus : 'invalid',
      error: result.ok ? null : (result.errors[0] ?? null),
    };
  }

  const candidatesByKey = new Map<string, ImportCandidate>();
  for (const block of blocks) {
    const key = createQueryKey(block.query);
    const candidate = candidatesByKey.get(key) ?? createCandidate(key, block);
    candidate.paths.add(block.path);
    candidatesByKey.set(key, candidate);
  }
  return [...candidatesByKey.values()].sort(
    (left, right) =>
      STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status) ||
      right.paths.size - left.paths.size,
  );
}
