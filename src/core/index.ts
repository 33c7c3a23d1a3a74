export { applyTaskAction } from './tasks/applyTaskAction';
export { parseNote } from './tasks/parseNote';
