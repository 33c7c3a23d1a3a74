import type { TaskFilter } from '../views/CompiledView';
import {
  combineWithAnd,
  combineWithOr,
  combineWithXor,
  negateFilter,
} from '../views/filters';
import { InstructionError } from '../views/InstructionError';
import { MAXIMUM_NESTING_DEPTH } from './queryLimits';

type Token =
  | { kind: 'open' | 'close' | 'NOT' | 'AND' | 'OR' | 'XOR' }
  | { kind: 'operand'; text: string };

/** iOS replaces typed straight quotes with curly ones. */
const CLOSING_DELIMITERS: Record<string, string> = {
  '(': ')',
  '[': ']',
  '{': '}',
  '"': '"',
  '“': '”',
};
const BOOLEAN_LINE_PATTERN = /^(?:NOT *)*([([{"“])/;
const BINARY_OPERATOR_PATTERN = /^(?:AND|OR|XOR)/;
const NOT_OPERATOR_PATTERN = /^NOT(?= *(?:NOT|[([{"“]))/;
const MISCASED_OPERATOR_PATTERN = /[)\]}"”] *(and|or|xor) *(?:not *)?[([{"“]/;

/** Ordered from the lowest precedence to the highest. */
const BINARY_OPERATORS = [
  ['OR', combineWithOr],
  ['AND', combineWithAnd],
  ['XOR', combineWithXor],
] as const;

/**
 * An operand can contain delimiters. It ends at the first run of closing
 * delimiters that an operator or the end of the line follows.
 */
function findOperandEnd(
  line: string,
  startIndex: number,
  close: string,
): number {
  let runStartIndex = line.indexOf(close, startIndex);
  while (runStartIndex >= 0) {
    let runEndIndex = runStartIndex;
    while (line[runEndIndex] === close || line[runEndIndex] === ' ') {
      runEndIndex++;
    }
    const rest = line.slice(runEndIndex);
    const operator = BINARY_OPERATOR_PATTERN.exec(rest)?.[0];
    if (rest === '') return runStartIndex;
    if (operator && isBooleanLine(rest.slice(operator.length).trimStart())) {
      return runStartIndex;
    }
    runStartIndex = line.indexOf(close, runEndIndex);
  }
  return line.length;
}

function tokenizeLine(line: string, open: string, close: string): Token[] {
  const tokens: Token[] = [];
  let expectsOperand = true;
  let index = 0;
  while (index < line.length) {
    const rest = line.slice(index);
    const operatorPattern: RegExp = expectsOperand
      ? NOT_OPERATOR_PATTERN
      : BINARY_OPERATOR_PATTERN;
    const operator = operatorPattern.exec(rest)?.[0];
    if (rest.startsWith(' ')) {
      index++;
    } else if (rest.startsWith(expectsOperand ? open : close)) {
      tokens.push({ kind: expectsOperand ? 'open' : 'close' });
      index++;
    } else if (operator) {
      tokens.push({ kind: operator as 'NOT' | 'AND' | 'OR' | 'XOR' });
      index += operator.length;
      expectsOperand = true;
    } else {
      const endIndex = Math.max(findOperandEnd(line, index, close), index + 1);
      tokens.push({
        kind: 'operand',
        text: line.slice(index, endIndex).trim(),
      });
      index = endIndex;
      expectsOperand = false;
    }
  }
  return tokens;
}

export function isBooleanLine(line: string): boolean {
  return BOOLEAN_LINE_PATTERN.test(line);
}

/** Parses a line for which `isBooleanLine` is true. */
export function parseBoolean(
  line: string,
  parseOperand: (text: string) => TaskFilter,
): TaskFilter {
  const miscasedOperator = MISCASED_OPERATOR_PATTERN.exec(line)?.[1];
  const suggestion = miscasedOperator?.toUpperCase() ?? null;
  const syntaxError = new InstructionError('invalid_boolean', line, suggestion);
  if (miscasedOperator) throw syntaxError;

  const open = BOOLEAN_LINE_PATTERN.exec(line)?.[1] ?? '(';
  const tokens = tokenizeLine(line, open, CLOSING_DELIMITERS[open] ?? ')');
  let tokenIndex = 0;

  function consumeToken(kind: Token['kind']): boolean {
    if (tokens[tokenIndex]?.kind !== kind) return false;
    tokenIndex++;
    return true;
  }

  function parseUnary(depth: number): TaskFilter {
    if (depth > MAXIMUM_NESTING_DEPTH) {
      throw new InstructionError('nesting_too_deep', line);
    }
    if (consumeToken('NOT')) return negateFilter(parseUnary(depth + 1));
    if (!consumeToken('open')) throw syntaxError;
    const token = tokens[tokenIndex];
    if (token?.kind === 'operand') {
      tokenIndex++;
      if (!consumeToken('close')) throw syntaxError;
      return parseOperand(token.text);
    }
    const filter = parseBinary(0, depth + 1);
    if (!consumeToken('close')) throw syntaxError;
    return filter;
  }

  function parseBinary(precedence: number, depth: number): TaskFilter {
    const operator = BINARY_OPERATORS[precedence];
    if (!operator) return parseUnary(depth);
    const [kind, combineFilters] = operator;
    const operands = [parseBinary(precedence + 1, depth)];
    while (consumeToken(kind))
      operands.push(parseBinary(precedence + 1, depth));
    return combineFilters(operands);
  }

  const filter = parseBinary(0, 1);
  if (tokenIndex < tokens.length) throw syntaxError;
  return filter;
}
