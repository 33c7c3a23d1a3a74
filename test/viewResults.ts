import { parseNote } from '../src/core/tasks/parseNote';
import type { TaskContext } from '../src/core/tasks/types';
import { evaluateView } from '../src/core/views/evaluateView';
import { createView } from '../src/core/views/templates';
import type { View } from '../src/core/views/types';
import { formatGroupLabel } from '../src/i18n/viewLabels';
import { TODAY } from './FakeClock';
import { TASK_CONTEXT } from './taskContext';

/** Lines by path, or the lines of one note. */
export type NoteLines = Record<string, string[]> | string[];
/** A string is a query. */
export type ViewDefinition = string | Partial<View>;

export function parseNotes(notes: NoteLines, context = TASK_CONTEXT) {
  const linesByPath = Array.isArray(notes) ? { 'Note.md': notes } : notes;
  return Object.entries(linesByPath).flatMap(([path, lines]) =>
    parseNote(path, lines.join('\n'), context),
  );
}

export function createTestView(definition: ViewDefinition): View {
  return createView(
    typeof definition === 'string'
      ? { mode: 'query', query: definition }
      : definition,
  );
}

export function evaluateNotes(
  definition: ViewDefinition,
  notes: NoteLines,
  options: Partial<TaskContext> = {},
) {
  const context = { ...TASK_CONTEXT, ...options };
  const tasks = parseNotes(notes, context);
  return evaluateView(createTestView(definition), tasks, context);
}

/** Each group as its heading, followed by the first word of each of its tasks. */
export function getGroups(...parameters: Parameters<typeof evaluateNotes>) {
  const result = evaluateNotes(...parameters);
  if (!result.ok) throw new Error(JSON.stringify(result.errors));
  return result.groups.map(group => [
    formatGroupLabel(group, TODAY).text,
    ...group.tasks.map(task => task.text.split(' ')[0]),
  ]);
}

/** The first word of each matching task, in display order. */
export function getOrderedNames(
  ...parameters: Parameters<typeof evaluateNotes>
) {
  return getGroups(...parameters).flatMap(group => group.slice(1));
}

/** The first word of each matching task, in alphabetical order. */
export function getMatchingNames(
  ...parameters: Parameters<typeof evaluateNotes>
) {
  return getOrderedNames(...parameters).sort();
}

export function getErrors(
  definition: ViewDefinition,
  options?: Partial<TaskContext>,
) {
  const result = evaluateNotes(definition, [], options);
  return result.ok ? [] : result.errors;
}
