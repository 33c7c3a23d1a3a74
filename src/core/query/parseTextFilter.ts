import type { Task } from '../tasks/types';
import type { TaskFilter } from '../views/CompiledView';
import { createTextMatcher, negateFilter } from '../views/filters';
import { InstructionError } from '../views/InstructionError';
import {
  getQueryDescription,
  getDirectory,
  getFileName,
  getRecurrenceText,
  getRootDirectory,
} from '../views/taskProperties';
import { parseRegex } from './parseRegex';

type TextGetter = (task: Task, globalFilter: string | null) => string;

const TEXT_GETTERS = new Map<string, TextGetter>([
  ['description', getQueryDescription],
  ['heading', task => task.heading ?? ''],
  ['path', task => task.path],
  ['root', getRootDirectory],
  ['folder', getDirectory],
  ['filename', getFileName],
  ['status.name', task => task.statusName],
  ['recurrence', getRecurrenceText],
  ['id', task => task.dependencyId ?? ''],
]);

const TEXT_FILTER_PATTERN =
  /^([a-z.]+) +(includes?|do(?:es)? not include|regex matches|regex does not match)(?: +(.*))?$/i;

function createRegexMatcher(literal: string): (text: string) => boolean {
  const regex = parseRegex(literal);
  // `search` ignores `lastIndex`, which the `g` flag would carry between tasks.
  return text => text.search(regex) >= 0;
}

/** Returns `null` when `text` is not about a text property or tags. */
export function parseTextFilter(
  text: string,
  globalFilter: string | null,
): TaskFilter | null {
  const [, propertyText = '', operatorText = '', value] =
    TEXT_FILTER_PATTERN.exec(text) ?? [];
  const property = propertyText.toLowerCase();
  const getText = TEXT_GETTERS.get(property);
  if (!getText && property !== 'tag' && property !== 'tags') return null;
  if (!value) throw new InstructionError('missing_value', text);
  const operator = operatorText.toLowerCase();
  const matchesText = operator.startsWith('regex')
    ? createRegexMatcher(value)
    : createTextMatcher(value);
  const filter: TaskFilter = getText
    ? task => matchesText(getText(task, globalFilter))
    : task => task.tags.some(matchesText);
  return operator.includes(' not ') ? negateFilter(filter) : filter;
}
