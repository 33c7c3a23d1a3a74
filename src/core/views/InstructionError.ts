import type { QueryError, QueryErrorCode } from './types';

/** Thrown for one query line or condition; the compiler adds its location. */
export class InstructionError extends Error {
  constructor(
    readonly code: QueryErrorCode,
    readonly text: string,
    readonly suggestion: string | null = null,
  ) {
    super(`${code}: ${JSON.stringify(text)}`);
  }
}

/** Calls `compileItem` for each item, and returns the errors of those that fail. */
export function collectErrors<Item>(
  source: QueryError['source'],
  items: readonly Item[],
  compileItem: (item: Item) => void,
  getLineNumber = (_item: Item, index: number) => index + 1,
): QueryError[] {
  return items.flatMap((item, index) => {
    try {
      compileItem(item);
      return [];
    } catch (error) {
      if (!(error instanceof InstructionError)) throw error;
      const { code, text, suggestion } = error;
      const lineNumber = getLineNumber(item, index);
      return [{ code, source, lineNumber, text, suggestion }];
    }
  });
}
