import { applyTaskAction } from '../src/core/tasks/applyTaskAction';
import { parseNote } from '../src/core/tasks/parseNote';
import type { Task, TaskAction, TaskContext } from '../src/core/tasks/types';

/** 10 March 2027 is a Wednesday. */
export const NOTE_CONTEXT: TaskContext = {
  globalFilter: null,
  defaultFormat: 'emoji',
  today: '2027-03-10',
};

export function parseTasks(
  content: string,
  overrides: Partial<TaskContext> = {},
): Task[] {
  return parseNote('Note.md', content, { ...NOTE_CONTEXT, ...overrides });
}

export function parseFirstTask(
  content: string,
  overrides: Partial<TaskContext> = {},
): Task {
  const [task] = parseTasks(content, overrides);
  if (!task) throw new Error(`No task in content ${JSON.stringify(content)}`);
  return task;
}

/** Applies `action` to a task of `content`, and throws if it is refused. */
export function applyAction(
  content: string,
  action: TaskAction,
  overrides: Partial<TaskContext> = {},
  task: Task = parseFirstTask(content, overrides),
) {
  const result = applyTaskAction(content, task, action, {
    ...NOTE_CONTEXT,
    ...overrides,
  });
  if (!result.ok) throw new Error(`Action refused: ${result.errorCode}`);
  return result;
}
