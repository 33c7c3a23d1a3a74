import { visitNoteTasks } from '../../core/tasks/parseNote';
import type { Task, TaskContext } from '../../core/tasks/types';
import { parseJson } from '../json';

/**
 * A task as a JSON array. Omitting property names and the note's path shrinks
 * the index, and reading the index is the main cost of a launch.
 */
type TaskRecord = ReturnType<typeof encodeTask>;

/** Bounds the parsed tasks that a widget process holds of one large note. */
const BATCH_SIZE = 200;

const EMPTY_LIST: readonly never[] = [];

function encodeTask(task: Task) {
  return [
    task.line,
    task.heading,
    task.rawLine,
    task.lineHash,
    task.text,
    task.status,
    task.statusName,
    task.statusType,
    task.due,
    task.scheduled,
    task.start,
    task.created,
    task.done,
    task.cancelled,
    task.priority,
    task.recurrence,
    task.format,
    task.link,
    task.dependencyId,
    task.isSubItem,
    task.tags.length > 0 ? task.tags : null,
    task.dependsOn.length > 0 ? task.dependsOn : null,
    task.invalidDateFields.length > 0 ? task.invalidDateFields : null,
  ] as const;
}

// Array destructuring runs the iterator protocol, which is slow without a JIT.
function decodeTask(path: string, record: TaskRecord): Task {
  return {
    id: `${path}:${record[0]}:${record[3]}`,
    path,
    line: record[0],
    heading: record[1],
    rawLine: record[2],
    lineHash: record[3],
    text: record[4],
    status: record[5],
    statusName: record[6],
    statusType: record[7],
    due: record[8],
    scheduled: record[9],
    start: record[10],
    created: record[11],
    done: record[12],
    cancelled: record[13],
    priority: record[14],
    recurrence: record[15],
    format: record[16],
    link: record[17],
    dependencyId: record[18],
    isSubItem: record[19],
    tags: record[20] ?? EMPTY_LIST,
    dependsOn: record[21] ?? EMPTY_LIST,
    invalidDateFields: record[22] ?? EMPTY_LIST,
  };
}

/** Parses a note into batches of its tasks. Each batch is one line of JSON. */
export function createBatches(
  path: string,
  content: string,
  context: TaskContext,
): string[] {
  const batches: string[] = [];
  const records: TaskRecord[] = [];
  const flushRecords = () => batches.push(JSON.stringify(records.splice(0)));
  visitNoteTasks(path, content, context, task => {
    if (records.push(encodeTask(task)) === BATCH_SIZE) flushRecords();
  });
  if (records.length > 0) flushRecords();
  return batches;
}

/** `null` if `batch` is corrupt. */
export function parseBatch(path: string, batch: string): Task[] | null {
  const records = parseJson(batch);
  return Array.isArray(records)
    ? (records as TaskRecord[]).map(record => decodeTask(path, record))
    : null;
}
