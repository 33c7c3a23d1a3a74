import { LIST_MARKER } from './linePrefix';
import { readCodeBlock } from './readCodeBlock';
import { hasCommentDelimiter, readComment } from './readComment';
import { readAtxHeading, readSetextHeading } from './readHeading';
import { readMathBlock } from './readMathBlock';
import type { FrontMatterBlock, MarkdownBlock } from './types';

/** A list item's prefix, then its status symbol or the start of a fence, if any. */
const LIST_LINE_PATTERN = new RegExp(
  String.raw`^([\s>]*(?:${LIST_MARKER}\s+){1,32})(?:\[(.)\](?!\S)|([\x60~]))?`,
  'u',
);
/** A line that starts with any other character is paragraph text. */
const BLOCK_START_CHARACTERS = new Set(' \t\u00A0>-*+0123456789#`~=_$');
const BLANK_OR_THEMATIC_BREAK_PATTERN = /^\s*(?:[-*_]{3,}\s*)?$/;
const INDENTED_OR_QUOTED_PATTERN = /^[\s>]/;

interface ScanState {
  /** What a line of text would continue. A container is a list item or a quote. */
  openBlock: 'none' | 'paragraph' | 'container';
  isInList: boolean;
}

function isFrontMatterDelimiter(line: string | undefined): boolean {
  return line?.trimEnd() === '---';
}

function readFrontMatter(lines: readonly string[]): FrontMatterBlock | null {
  if (!isFrontMatterDelimiter(lines[0])) return null;
  const closingIndex = lines.findIndex(
    (line, index) => index > 0 && isFrontMatterDelimiter(line),
  );
  if (closingIndex === -1) return null;
  return { kind: 'front_matter', lineIndex: 0, endLineIndex: closingIndex + 1 };
}

function readParagraphLine(state: ScanState): null {
  // Without a blank line above it, the text continues a list item or a quote.
  if (state.openBlock === 'none') {
    state.openBlock = 'paragraph';
    state.isInList = false;
  }
  return null;
}

/** Reads the block that starts at `lineIndex`, if any, and updates `state`. */
function readBlock(
  line: string,
  lines: readonly string[],
  lineIndex: number,
  state: ScanState,
): MarkdownBlock | null {
  const firstCharacter = line[0] ?? '';
  if (!BLOCK_START_CHARACTERS.has(firstCharacter))
    return readParagraphLine(state);

  const listItem = firstCharacter === '#' ? null : LIST_LINE_PATTERN.exec(line);
  if (listItem) {
    state.openBlock = 'container';
    state.isInList = true;
    const { 1: prefix = '', 2: statusSymbol, 3: fenceStart } = listItem;
    if (statusSymbol !== undefined) {
      return {
        kind: 'checklist_item',
        lineIndex,
        endLineIndex: lineIndex + 1,
        prefix,
        statusSymbol,
      };
    }
    return fenceStart === undefined
      ? null
      : readCodeBlock(lines, lineIndex, true);
  }

  const heading =
    readAtxHeading(line, lineIndex) ??
    (state.openBlock === 'paragraph'
      ? readSetextHeading(lines, lineIndex)
      : null);
  if (heading) {
    state.openBlock = 'none';
    state.isInList = false;
    return heading;
  }

  const literalBlock =
    readCodeBlock(lines, lineIndex, state.isInList) ??
    readMathBlock(lines, lineIndex);
  if (literalBlock || BLANK_OR_THEMATIC_BREAK_PATTERN.test(line)) {
    state.openBlock = 'none';
    return literalBlock;
  }
  if (!INDENTED_OR_QUOTED_PATTERN.test(line)) return readParagraphLine(state);
  state.openBlock = 'container';
  return null;
}

/**
 * Finds, in order, the front matter, fenced code, math and comments of a note, and
 * the headings and checklist items outside them. `lines` comes from `splitLines`.
 * A caller that has searched the note for comments can skip the search by line.
 */
export function scanBlocks(
  lines: readonly string[],
  mayHaveComments = true,
): MarkdownBlock[] {
  const frontMatter = readFrontMatter(lines);
  const blocks: MarkdownBlock[] = frontMatter ? [frontMatter] : [];
  const state: ScanState = { openBlock: 'none', isInList: false };

  let lineIndex = frontMatter?.endLineIndex ?? 0;
  while (lineIndex < lines.length) {
    const line = lines[lineIndex];
    if (!line) {
      state.openBlock = 'none';
      lineIndex++;
      continue;
    }
    const block = readBlock(line, lines, lineIndex, state);
    if (block) blocks.push(block);
    const comment =
      mayHaveComments &&
      block?.kind !== 'code' &&
      block?.kind !== 'math' &&
      hasCommentDelimiter(line)
        ? readComment(lines, lineIndex)
        : null;
    if (comment) {
      blocks.push(comment);
      state.openBlock = 'none';
    }
    lineIndex = (comment ?? block)?.endLineIndex ?? lineIndex + 1;
  }
  return blocks;
}
