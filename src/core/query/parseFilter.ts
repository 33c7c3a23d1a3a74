import { isTaskOpen } from '../tasks/taskDate';
import { PRIORITIES, STATUS_TYPES, type TaskContext } from '../tasks/types';
import type { TaskFilter } from '../views/CompiledView';
import { isTaskBlocked, isTaskBlocking } from '../views/dependencies';
import { createPriorityFilter, negateFilter } from '../views/filters';
import { InstructionError } from '../views/InstructionError';
import { isOneOf } from '../views/isOneOf';
import { parseDateFilter } from './parseDateFilter';
import { parseTextFilter } from './parseTextFilter';
import { suggestCandidate, suggestInstruction } from './suggestions';

/** Each row holds an instruction, its negation and the filter of the first. */
const FILTER_PAIRS: readonly [string, string, TaskFilter][] = [
  ['not done', 'done', isTaskOpen],
  ['is recurring', 'is not recurring', task => task.recurrence !== null],
  ['has tag', 'no tag', task => task.tags.length > 0],
  ['has tags', 'no tags', task => task.tags.length > 0],
  ['has id', 'no id', task => task.dependencyId !== null],
  ['has depends on', 'no depends on', task => task.dependsOn.length > 0],
  ['is blocked', 'is not blocked', isTaskBlocked],
  ['is blocking', 'is not blocking', isTaskBlocking],
];

const PRIORITY_PATTERN = /^priority(?: is)?(?: (above|below|not))? (.+)$/;
const STATUS_TYPE_PATTERN = /^status\.type is( not)? (.+)$/;

function parseFixedFilter(words: string): TaskFilter | null {
  if (words === 'exclude sub-items') return task => !task.isSubItem;
  for (const [instruction, negation, filter] of FILTER_PAIRS) {
    if (words === instruction) return filter;
    if (words === negation) return negateFilter(filter);
  }
  return null;
}

function parsePriorityFilter(words: string): TaskFilter | null {
  const [, comparison, priority] = PRIORITY_PATTERN.exec(words) ?? [];
  if (!priority) return null;
  if (!isOneOf(PRIORITIES, priority)) {
    const suggestion = suggestCandidate(priority, PRIORITIES);
    throw new InstructionError('invalid_priority', priority, suggestion);
  }
  if (comparison === 'above' || comparison === 'below') {
    return createPriorityFilter(comparison, priority);
  }
  const filter = createPriorityFilter('is', priority);
  return comparison === 'not' ? negateFilter(filter) : filter;
}

function parseStatusTypeFilter(words: string): TaskFilter | null {
  const [, notWord, value] = STATUS_TYPE_PATTERN.exec(words) ?? [];
  if (!value) return null;
  const statusType = value.toUpperCase();
  if (!isOneOf(STATUS_TYPES, statusType)) {
    const suggestion = suggestCandidate(value, STATUS_TYPES);
    throw new InstructionError('invalid_status', value, suggestion);
  }
  const filter: TaskFilter = task => task.statusType === statusType;
  return notWord ? negateFilter(filter) : filter;
}

/** Lower-cases `text` and separates its words by single spaces. */
export function normalizeWords(text: string): string {
  return text.toLowerCase().replace(/\s+/g, ' ');
}

/** Parses one filter that has no Boolean operators. */
export function parseFilter(text: string, context: TaskContext): TaskFilter {
  const words = normalizeWords(text);
  const filter =
    parseFixedFilter(words) ??
    parsePriorityFilter(words) ??
    parseStatusTypeFilter(words) ??
    parseTextFilter(text, context.globalFilter) ??
    parseDateFilter(text, context.today);
  if (filter) return filter;
  throw new InstructionError(
    'unknown_instruction',
    text,
    suggestInstruction(text),
  );
}
