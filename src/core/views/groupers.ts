import { removeNoteExtension } from '../paths';
import { isTaskOpen } from '../tasks/taskDate';
import type { Task, TaskContext } from '../tasks/types';
import type { Grouper } from './CompiledView';
import {
  createDateSortKey,
  createSortKeyTable,
  INVALID_DATE_VALUE,
} from './sortKeys';
import {
  createDateGetter,
  getDirectory,
  getNoteName,
  getRecurrenceText,
  getRootDirectory,
} from './taskProperties';
import type { DateProperty, GroupLabel } from './types';
import { createUrgencyGetter } from './urgency';

function createTextLabel(text: string): GroupLabel {
  return { kind: 'text', text };
}

/** The Tasks plugin orders groups by their Markdown source, in which `_` is escaped. */
function escapeUnderscores(path: string): string {
  return path.includes('_') ? path.replace(/_/g, '\\_') : path;
}

function createDirectoryGrouper(getPath: (task: Task) => string): Grouper {
  return {
    isCollated: true,
    getValue: task => escapeUnderscores(getPath(task)),
    getLabel: task => ({ kind: 'directory', path: getPath(task).slice(0, -1) }),
  };
}

export function createDateGrouper(property: DateProperty): Grouper {
  const getDate = createDateGetter(property);
  return {
    ...createDateSortKey(property),
    getLabel: (task, value) =>
      value === INVALID_DATE_VALUE
        ? { kind: 'invalidDate', property }
        : { kind: 'date', property, date: getDate(task) },
  };
}

/** The keys of the query language's `group by`. Text values are the plugin's group names. */
export function createGrouperTable(context: TaskContext) {
  const sortKeys = createSortKeyTable(context);
  const getUrgency = createUrgencyGetter(context.today);
  return {
    status: {
      getValue: task => (isTaskOpen(task) ? 1 : 0),
      getLabel: task => ({ kind: 'status', isOpen: isTaskOpen(task) }),
    },
    'status.type': {
      ...sortKeys['status.type'],
      getLabel: ({ statusType }) => ({ kind: 'statusType', statusType }),
    },
    'status.name': {
      ...sortKeys['status.name'],
      getLabel: task => createTextLabel(task.statusName),
    },
    due: createDateGrouper('due'),
    scheduled: createDateGrouper('scheduled'),
    start: createDateGrouper('start'),
    created: createDateGrouper('created'),
    done: createDateGrouper('done'),
    cancelled: createDateGrouper('cancelled'),
    happens: createDateGrouper('happens'),
    priority: {
      ...sortKeys.priority,
      getLabel: ({ priority }) => ({ kind: 'priority', priority }),
    },
    urgency: {
      getValue: task => -Number(getUrgency(task).toFixed(2)),
      getLabel: task => ({ kind: 'urgency', urgency: getUrgency(task) }),
    },
    recurring: {
      getValue: task => (task.recurrence === null ? 0 : 1),
      getLabel: task => ({
        kind: 'recurring',
        isRecurring: task.recurrence !== null,
      }),
    },
    recurrence: {
      isCollated: true,
      getValue: task => getRecurrenceText(task) || null,
      getLabel: (task, value) =>
        value === null
          ? { kind: 'absent', property: 'recurrence' }
          : createTextLabel(getRecurrenceText(task)),
    },
    tags: {
      isCollated: true,
      getValue: ({ tags }) =>
        tags.length > 1 ? [...new Set(tags)] : (tags[0] ?? '(No tags)'),
      getLabel: (task, value) =>
        task.tags.length === 0
          ? { kind: 'absent', property: 'tags' }
          : createTextLabel(String(value)),
    },
    path: {
      isCollated: true,
      getValue: task => escapeUnderscores(removeNoteExtension(task.path)),
      getLabel: task => createTextLabel(removeNoteExtension(task.path)),
    },
    root: createDirectoryGrouper(getRootDirectory),
    folder: createDirectoryGrouper(getDirectory),
    filename: {
      isCollated: true,
      getValue: task => `${getNoteName(task)}]`,
      getLabel: task => createTextLabel(getNoteName(task)),
    },
    backlink: {
      isCollated: true,
      getValue: task =>
        getNoteName(task) + (task.heading ? `#${task.heading}|` : ']'),
      getLabel: task =>
        task.heading
          ? {
              kind: 'backlink',
              noteName: getNoteName(task),
              heading: task.heading,
            }
          : createTextLabel(getNoteName(task)),
    },
    heading: {
      isCollated: true,
      getValue: task => task.heading || '(No heading)',
      getLabel: ({ heading }) =>
        heading
          ? { kind: 'heading', heading }
          : { kind: 'absent', property: 'heading' },
    },
    id: {
      ...sortKeys.id,
      getLabel: ({ dependencyId }) =>
        dependencyId === null
          ? { kind: 'absent', property: 'id' }
          : createTextLabel(dependencyId),
    },
  } satisfies Record<string, Grouper>;
}
