export { parseCapture } from './capture/parseCapture';
export { applyTaskAction } from './tasks/applyTaskAction';
export { parseNote } from './tasks/parseNote';
export { evaluateView } from './views/evaluateView';
