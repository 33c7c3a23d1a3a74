import { isBlankLine, LIST_ITEM_PATTERN, LIST_MARKER } from './linePrefix';
import { readCodeBlock } from './readCodeBlock';
import { hasCommentDelimiter, readComment } from './readComment';
import { readAtxHeading, readSetextHeading } from './readHeading';
import type {
  ChecklistItemBlock,
  FrontMatterBlock,
  MarkdownBlock,
} from './types';

const CHECKLIST_ITEM_PATTERN = new RegExp(
  String.raw`^([\s>]*(?:${LIST_MARKER}\s+){1,32})\[(.)\](?!\S)`,
  'u',
);
/** A line that starts with any other character is paragraph text. */
const BLOCK_START_PATTERN = /^[\s\d>*+#`~=_-]/;
const THEMATIC_BREAK_PATTERN = /^\s*[-*_]{3,}\s*$/;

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

function readChecklistItem(
  line: string,
  lineIndex: number,
): ChecklistItemBlock | null {
  const match = CHECKLIST_ITEM_PATTERN.exec(line);
  if (!match) return null;
  return {
    kind: 'checklist_item',
    lineIndex,
    endLineIndex: lineIndex + 1,
    prefix: match[1] ?? '',
    statusSymbol: match[2] ?? '',
  };
}

/**
 * Finds, in order, the front matter, fenced code and comments of a note, and
 * the headings and checklist items outside them. `lines` comes from `splitLines`.
 */
export function scanBlocks(lines: readonly string[]): MarkdownBlock[] {
  const frontMatter = readFrontMatter(lines);
  const blocks: MarkdownBlock[] = frontMatter ? [frontMatter] : [];
  let previousLineKind: 'blank' | 'paragraph' | 'container' = 'blank';
  let isInList = false;

  for (
    let index = frontMatter?.endLineIndex ?? 0;
    index < lines.length;
    index++
  ) {
    const line = lines[index];
    if (!line) {
      previousLineKind = 'blank';
      continue;
    }

    let block: MarkdownBlock | null = null;
    if (!BLOCK_START_PATTERN.test(line)) {
      if (previousLineKind === 'blank') {
        previousLineKind = 'paragraph';
        isInList = false;
      }
    } else if ((block = readChecklistItem(line, index))) {
      previousLineKind = 'container';
      isInList = true;
    } else if (
      (block =
        readAtxHeading(line, index) ??
        (previousLineKind === 'paragraph'
          ? readSetextHeading(lines, index)
          : null))
    ) {
      previousLineKind = 'blank';
      isInList = false;
    } else {
      const isListItem = LIST_ITEM_PATTERN.test(line);
      isInList ||= isListItem;
      block = readCodeBlock(lines, index, isInList);
      if (block || isBlankLine(line) || THEMATIC_BREAK_PATTERN.test(line)) {
        previousLineKind = 'blank';
      } else if (isListItem || /^[\s>]/.test(line)) {
        previousLineKind = 'container';
      } else if (previousLineKind === 'blank') {
        previousLineKind = 'paragraph';
        isInList = false;
      }
    }

    if (block) blocks.push(block);
    const comment =
      block?.kind !== 'code' && hasCommentDelimiter(line)
        ? readComment(lines, index)
        : null;
    if (comment) {
      blocks.push(comment);
      previousLineKind = 'blank';
    }
    index = ((comment ?? block)?.endLineIndex ?? index + 1) - 1;
  }
  return blocks;
}
