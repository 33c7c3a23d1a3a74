import type { TaskContext } from '../src/core/tasks/types';
import { TODAY } from './FakeClock';

export const TASK_CONTEXT: TaskContext = {
  globalFilter: null,
  defaultFormat: 'emoji',
  today: TODAY,
};
