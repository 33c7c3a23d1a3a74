import { compileQuery } from '../query/compileQuery';
import type { TaskContext } from '../tasks/types';
import { compileConditions } from './compileConditions';
import type { CompileResult } from './CompiledView';
import type { View } from './types';

/** The result is valid for `context.today` only, because relative dates are resolved. */
export function compileView(view: View, context: TaskContext): CompileResult {
  return view.mode === 'query'
    ? compileQuery(view.query ?? '', context)
    : compileConditions(view, context);
}
