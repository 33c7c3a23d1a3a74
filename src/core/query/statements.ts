export interface Statement {
  text: string;
  /** 1-based number of the statement's first line. */
  lineNumber: number;
}

const FENCE_LINE_PATTERN = /^(?:`{3,}|~{3,}) *(?:tasks)?$/i;
/** A query that was copied from a callout has a `>` before each line. */
const QUOTE_PREFIX_PATTERN = /^[\s>]+/;

/** Returns a query's instructions without blank lines, comments and code fences. */
export function splitStatements(query: string): Statement[] {
  const statements: Statement[] = [];
  let continuedStatement: Statement | null = null;
  for (const [lineIndex, rawLine] of query.split(/\r\n?|\n/).entries()) {
    const line = rawLine
      .replace(QUOTE_PREFIX_PATTERN, '')
      .replace(/\u00a0/g, ' ')
      .trimEnd();
    if (FENCE_LINE_PATTERN.test(line)) continue;
    const statement: Statement = continuedStatement ?? {
      text: '',
      lineNumber: lineIndex + 1,
    };
    if (!continuedStatement) statements.push(statement);
    // `\` continues the statement, and `\\` is a literal backslash.
    const hasBackslash = line.endsWith('\\');
    const content = hasBackslash ? line.slice(0, -1) : line;
    statement.text = `${statement.text} ${content}`.trim();
    continuedStatement =
      hasBackslash && !content.endsWith('\\') ? statement : null;
  }
  return statements.filter(({ text }) => text !== '' && !text.startsWith('#'));
}
