import type { TaskContext } from '../tasks/types';
import type {
  CompiledView,
  CompileResult,
  Grouper,
  SortKey,
  TaskFilter,
} from '../views/CompiledView';
import { combineWithAnd } from '../views/filters';
import { collectErrors, InstructionError } from '../views/InstructionError';
import { createDefaultSortKeys } from '../views/sortKeys';
import type { QueryError } from '../views/types';
import { normalizeWords } from './parseFilter';
import { parseInstruction, type Instruction } from './parseInstruction';
import {
  MAXIMUM_GROUP_LEVEL_COUNT,
  MAXIMUM_QUERY_LENGTH,
  MAXIMUM_TAG_LEVEL_COUNT,
} from './queryLimits';
import { splitStatements } from './statements';

function exceedsGroupLimits(groupKeys: string[]): boolean {
  return (
    groupKeys.length > MAXIMUM_GROUP_LEVEL_COUNT ||
    groupKeys.filter(key => key === 'tags').length > MAXIMUM_TAG_LEVEL_COUNT
  );
}

function parseQuery(
  source: 'query' | 'globalQuery',
  query: string,
  context: TaskContext,
): { instructions: Instruction[]; errors: QueryError[] } {
  const instructions: Instruction[] = [];
  if (query.length > MAXIMUM_QUERY_LENGTH) {
    const code = 'query_too_long';
    const error = { source, lineNumber: 1, text: '', suggestion: null };
    return { instructions, errors: [{ ...error, code }] };
  }
  const groupKeys: string[] = [];
  const errors = collectErrors(
    source,
    splitStatements(query),
    ({ text }) => {
      const instruction = parseInstruction(text, context);
      if (instruction.kind === 'group') {
        groupKeys.push(instruction.key);
        if (exceedsGroupLimits(groupKeys)) {
          throw new InstructionError('too_many_group_levels', text);
        }
      }
      instructions.push(instruction);
    },
    statement => statement.lineNumber,
  );
  return { instructions, errors };
}

function combineInstructions(
  instructions: Instruction[],
  context: TaskContext,
): CompiledView {
  const filters: TaskFilter[] = [];
  const sortKeys: SortKey[] = [];
  const groupers: Grouper[] = [];
  const limits: Partial<Record<'limit' | 'groupLimit', number>> = {};
  let columnGrouper: Grouper | null = null;
  let needsDependencies = false;
  for (const instruction of instructions) {
    switch (instruction.kind) {
      case 'filter':
        filters.push(instruction.filter);
        needsDependencies ||= instruction.needsDependencies;
        break;
      case 'sort':
        sortKeys.push(...instruction.sortKeys);
        break;
      case 'group':
        groupers.push(instruction.grouper);
        break;
      case 'columns':
        columnGrouper = instruction.grouper;
        break;
      case 'list':
        columnGrouper = null;
        break;
      case 'limit':
      case 'groupLimit':
        limits[instruction.kind] = instruction.taskCount;
        break;
    }
  }
  if (columnGrouper) groupers.unshift(columnGrouper);
  return {
    filter: combineWithAnd(filters),
    needsDependencies,
    sortKeys: [...sortKeys, ...createDefaultSortKeys(context)],
    groupers,
    limit: limits.limit ?? null,
    groupLimit: groupers.length > 0 ? (limits.groupLimit ?? null) : null,
  };
}

/** The vault's global query as it applies to `query`: empty when `query` ignores it. */
export function getEffectiveGlobalQuery(
  query: string,
  { globalQuery = '' }: TaskContext,
): string {
  const isIgnored = splitStatements(query.slice(0, MAXIMUM_QUERY_LENGTH)).some(
    ({ text }) => normalizeWords(text).startsWith('ignore global query'),
  );
  return isIgnored ? '' : globalQuery.trim();
}

export function compileQuery(
  query: string,
  context: TaskContext,
): CompileResult {
  const globalQuery = getEffectiveGlobalQuery(query, context);
  const globalPart = parseQuery('globalQuery', globalQuery, context);
  const ownPart = parseQuery('query', query, context);
  const errors = [...ownPart.errors, ...globalPart.errors];
  if (errors.length > 0) return { ok: false, errors };
  const instructions = [...globalPart.instructions, ...ownPart.instructions];
  return { ok: true, compiledView: combineInstructions(instructions, context) };
}
