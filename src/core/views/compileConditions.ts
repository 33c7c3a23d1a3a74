import { isTaskOpen } from '../tasks/taskDate';
import type { TaskContext } from '../tasks/types';
import type {
  CompileResult,
  Grouper,
  SortKey,
  TaskFilter,
} from './CompiledView';
import { compileCondition } from './conditionFilter';
import { compileGroupKey, compileSortRule } from './conditionOrder';
import { combineWithAnd, combineWithOr, negateFilter } from './filters';
import { collectErrors } from './InstructionError';
import { createDefaultSortKeys } from './sortKeys';
import type { Condition, View } from './types';

/** Whether `condition`, or with `isNegated` its negation, names finished tasks. */
function requestsFinishedTasks(
  { field, operator, value }: Condition,
  isNegated: boolean,
): boolean {
  if (field === 'done') return (operator === 'lacks') === isNegated;
  if (field !== 'status') return false;
  const status = String(value).trim().toLowerCase();
  const isPositive = (operator === 'is') !== isNegated;
  return isPositive
    ? status === 'done' || status === 'cancelled'
    : status === 'open';
}

/** `filters[index]` is compiled from `conditions[index]`. */
function combineConditions(
  { combinator, conditions }: View,
  filters: TaskFilter[],
): TaskFilter {
  if (filters.length === 0) return isTaskOpen;
  const isNegated = combinator === 'none';
  const finishedTaskFilters = filters.filter((_, index) =>
    requestsFinishedTasks(conditions[index]!, isNegated),
  );
  if (combinator === 'any') {
    // "Done today or #work" must not list every finished #work task.
    return combineWithOr([
      combineWithAnd([isTaskOpen, combineWithOr(filters)]),
      ...finishedTaskFilters,
    ]);
  }
  const filter = combineWithAnd(
    isNegated ? filters.map(negateFilter) : filters,
  );
  return finishedTaskFilters.length > 0
    ? filter
    : combineWithAnd([isTaskOpen, filter]);
}

export function compileConditions(
  view: View,
  context: TaskContext,
): CompileResult {
  const filters: TaskFilter[] = [];
  const sortKeys: SortKey[] = [];
  const groupers: Grouper[] = [];
  const errors = [
    ...collectErrors('condition', view.conditions, condition =>
      filters.push(compileCondition(condition, context.today)),
    ),
    ...collectErrors('sort', view.sort, rule =>
      sortKeys.push(...compileSortRule(rule, context)),
    ),
    ...collectErrors('group', view.groupBy ? [view.groupBy] : [], key =>
      groupers.push(compileGroupKey(key, context)),
    ),
  ];
  if (errors.length > 0) return { ok: false, errors };
  return {
    ok: true,
    compiledView: {
      filter: combineConditions(view, filters),
      needsDependencies: false,
      sortKeys: [...sortKeys, ...createDefaultSortKeys(context)],
      groupers,
      limit: null,
      groupLimit: null,
    },
  };
}
