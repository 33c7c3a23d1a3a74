import type { TaskContext } from '../tasks/types';
import type { Grouper, SortKey, TaskFilter } from '../views/CompiledView';
import { createGrouperTable } from '../views/groupers';
import { InstructionError } from '../views/InstructionError';
import { createSortKeyTable, createTagSortKeys } from '../views/sortKeys';
import { isBooleanLine, parseBoolean } from './parseBoolean';
import { normalizeWords, parseFilter } from './parseFilter';
import { suggestCandidate } from './suggestions';

export type Instruction =
  | { kind: 'filter'; filter: TaskFilter; needsDependencies: boolean }
  | { kind: 'sort'; sortKeys: SortKey[] }
  | { kind: 'group' | 'columns'; key: string; grouper: Grouper }
  | { kind: 'limit' | 'groupLimit'; taskCount: number }
  | { kind: 'list' | 'layout' };

const LAYOUT_ELEMENTS = [
  'id',
  'depends on',
  'priority',
  'recurrence rule',
  'on completion',
  'tags',
  'created date',
  'start date',
  'scheduled date',
  'due date',
  'cancelled date',
  'done date',
  'backlink',
  'nested backlink',
  'edit button',
  'postpone button',
  'task count',
  'group count',
  'toolbar',
  'urgency',
  'tree',
];

const PLACEHOLDER_PATTERN = /\{\{[^{}]*\}\}|<%/;
const FUNCTION_PATTERN = /\b(?:filter|sort|group|columns) by function\b/;
const MODE_PATTERN = /^(?:short|full|explain|ignore global query)\b/;
const ORDER_PATTERN =
  /^(sort|group|view columns) by (.+?)( reverse)?(?: (\d+))?$/;
const LIMIT_PATTERN = /^limit (groups )?(?:to )?(\d+)(?: tasks?)?$/;
const DEPENDENCY_PATTERN = /\bis (?:not )?block/;

function getTableEntry<Entry>(
  table: Record<string, Entry>,
  key: string,
  errorCode: 'unknown_sort_key' | 'unknown_group_key',
): Entry {
  const keys = Object.keys(table);
  if (keys.includes(key)) return table[key] as Entry;
  throw new InstructionError(errorCode, key, suggestCandidate(key, keys));
}

function parseOrder(words: string, context: TaskContext): Instruction | null {
  const [, verb, key, reverseWord, tagNumber] = ORDER_PATTERN.exec(words) ?? [];
  if (!key) return null;
  const isReversed = Boolean(reverseWord);
  if (verb !== 'sort') {
    const table = createGrouperTable(context);
    const grouper = getTableEntry<Grouper>(table, key, 'unknown_group_key');
    const kind = verb === 'group' ? 'group' : 'columns';
    return { kind, key, grouper: { ...grouper, isReversed } };
  }
  const sortKeys =
    key === 'tag' || key === 'tags'
      ? createTagSortKeys(Number(tagNumber ?? 1) - 1)
      : [
          getTableEntry<SortKey>(
            createSortKeyTable(context),
            key,
            'unknown_sort_key',
          ),
        ];
  return {
    kind: 'sort',
    sortKeys: sortKeys.map(sortKey => ({ ...sortKey, isReversed })),
  };
}

function parseLimit(words: string): Instruction | null {
  if (!/^limit\b/.test(words)) return null;
  const [, groupsWord, count] = LIMIT_PATTERN.exec(words) ?? [];
  if (!count) throw new InstructionError('invalid_limit', words);
  return {
    kind: groupsWord ? 'groupLimit' : 'limit',
    taskCount: Number(count),
  };
}

/** These instructions change only how Obsidian draws the result. */
function parseLayout(words: string): Instruction | null {
  if (words === 'view list') return { kind: 'list' };
  if (MODE_PATTERN.test(words)) return { kind: 'layout' };
  const element = /^(?:hide|show) (.+)$/.exec(words)?.[1];
  if (!element) return null;
  if (LAYOUT_ELEMENTS.some(name => element.startsWith(name))) {
    return { kind: 'layout' };
  }
  const suggestion = suggestCandidate(element, LAYOUT_ELEMENTS);
  throw new InstructionError('unknown_instruction', words, suggestion);
}

function rejectUnsupportedFeatures(words: string): void {
  if (FUNCTION_PATTERN.test(words)) {
    throw new InstructionError('unsupported_function', words);
  }
  if (PLACEHOLDER_PATTERN.test(words)) {
    throw new InstructionError('unsupported_placeholder', words);
  }
  if (words.startsWith('preset ')) {
    throw new InstructionError('unsupported_preset', words);
  }
}

export function parseInstruction(
  text: string,
  context: TaskContext,
): Instruction {
  const words = normalizeWords(text);
  rejectUnsupportedFeatures(words);
  const instruction =
    parseOrder(words, context) ?? parseLimit(words) ?? parseLayout(words);
  if (instruction) return instruction;
  return {
    kind: 'filter',
    filter: isBooleanLine(text)
      ? parseBoolean(text, operand => parseFilter(operand, context))
      : parseFilter(text, context),
    needsDependencies: DEPENDENCY_PATTERN.test(words),
  };
}
