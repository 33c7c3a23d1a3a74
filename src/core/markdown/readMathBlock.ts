import { isBlankLine } from './linePrefix';
import type { MathBlock } from './types';

const DELIMITER = '$$';
const OPENING_LINE_PATTERN = /^[\s>]*\$\$(?!.*\$\$)/;

/**
 * Reads the display math that opens at `lineIndex` and continues below it. It
 * must close before a blank line, so that a stray delimiter hides nothing.
 */
export function readMathBlock(
  lines: readonly string[],
  lineIndex: number,
): MathBlock | null {
  if (!OPENING_LINE_PATTERN.test(lines[lineIndex] ?? '')) return null;
  for (let index = lineIndex + 1; index < lines.length; index++) {
    const line = lines[index] ?? '';
    if (isBlankLine(line)) return null;
    if (!line.includes(DELIMITER)) continue;
    return line.trimEnd().endsWith(DELIMITER)
      ? { kind: 'math', lineIndex, endLineIndex: index + 1 }
      : null;
  }
  return null;
}
