import { isBlankLine, LIST_MARKER } from '../markdown/linePrefix';
import { joinNoteLines, spliceLines, splitNoteLines } from '../markdown/lines';
import { stripMarkdown } from '../markdown/plainText';
import { scanBlocks } from '../markdown/scanBlocks';
import type { HeadingBlock } from '../markdown/types';
import { escapeCommentMarkers } from './escapeMarkdown';
import { collapseWhitespace } from './words';

const LIST_ITEM_PATTERN = new RegExp(String.raw`^ {0,3}${LIST_MARKER}(?:\s|$)`);
const THEMATIC_BREAK_PATTERN = /^ {0,3}([-*_])(?: *\1){2,}\s*$/;
const DEFAULT_HEADING_MARKER = '##';

/** A line, or all the lines of a heading, fence, comment or the front matter. */
interface Element {
  kind: 'list' | 'rule' | 'heading' | 'front_matter' | 'other';
  endLineIndex: number;
  heading?: HeadingBlock;
}

function getLineKind(line: string, isAfterList: boolean): Element['kind'] {
  if (THEMATIC_BREAK_PATTERN.test(line)) return 'rule';
  const isContinuation = isAfterList && /^\s/.test(line);
  return isContinuation || LIST_ITEM_PATTERN.test(line) ? 'list' : 'other';
}

/** The non-blank elements, up to a fence or comment that is never closed. */
function findElements(lines: readonly string[]): Element[] {
  const blocksByLineIndex = new Map(
    scanBlocks(lines).map(block => [block.lineIndex, block]),
  );
  const elements: Element[] = [];
  for (let index = 0; index < lines.length;) {
    const line = lines[index] ?? '';
    const block = blocksByLineIndex.get(index);
    if (block && 'missingDelimiter' in block && block.missingDelimiter) break;
    index = Math.max(block?.endLineIndex ?? 0, index + 1);
    if (block?.kind === 'heading') {
      elements.push({ kind: 'heading', endLineIndex: index, heading: block });
    } else if (block?.kind === 'front_matter') {
      elements.push({ kind: 'front_matter', endLineIndex: index });
    } else if (block || !isBlankLine(line)) {
      const isAfterList = elements.at(-1)?.kind === 'list';
      // A comment that opens within a list item ends within it.
      const kind =
        block?.kind === 'comment' && isAfterList && !/^(%%|<!--)/.test(line)
          ? 'list'
          : getLineKind(line, isAfterList);
      elements.push({ kind, endLineIndex: index });
    }
  }
  return elements;
}

function splitHeading(heading: string) {
  const text = collapseWhitespace(heading);
  const marker = /^#*/.exec(text)?.[0] ?? '';
  return { marker: marker.slice(0, 6), text: text.slice(marker.length).trim() };
}

/** The heading as a reader sees it, without its `#` characters. */
export function getHeadingText(heading: string): string {
  return stripMarkdown(splitHeading(heading).text);
}

function createHeadingKey(heading: string): string {
  return getHeadingText(heading).normalize('NFC').toLowerCase();
}

/** The end of the section's first list, else of its text above a closing rule. */
function findSectionAnchor(elements: Element[], headingIndex: number) {
  let anchor = elements[headingIndex];
  for (const element of elements.slice(headingIndex + 1)) {
    if (element.kind === 'heading') break;
    if (anchor?.kind === 'list' && element.kind !== 'list') break;
    // A rule directly below the heading underlines it.
    if (element.kind !== 'rule' || anchor?.kind === 'heading') anchor = element;
  }
  return anchor;
}

/** Adds `taskLine` under `heading`, or at the end. No existing line changes. */
export function insertTaskLine(
  content: string,
  taskLine: string,
  heading: string | null,
): string {
  const note = splitNoteLines(content);
  const elements = findElements(note.lines);
  const { marker, text } = splitHeading(heading ?? '');
  const headingLine = `${marker || DEFAULT_HEADING_MARKER} ${escapeCommentMarkers(text)}`;
  const keys = [heading ?? '', headingLine].map(createHeadingKey);
  const headingIndex = elements.findIndex(
    element =>
      text !== '' &&
      element.heading &&
      keys.includes(createHeadingKey(element.heading.text)),
  );
  const anchor =
    headingIndex === -1
      ? elements.at(-1)
      : findSectionAnchor(elements, headingIndex);
  const lineIndex = anchor?.endLineIndex ?? 0;
  const needsHeading = text !== '' && headingIndex === -1;
  const isInList = anchor?.kind === 'list' && !needsHeading;

  const insertedLines = needsHeading ? [headingLine, taskLine] : [taskLine];
  const isBelowHeading = anchor?.kind === 'heading' && !needsHeading;
  if (
    anchor &&
    anchor.kind !== 'front_matter' &&
    !isInList &&
    !isBelowHeading
  ) {
    insertedLines.unshift('');
  }
  // Without a blank line, following text would continue the new task.
  if (!isInList && /^[^#]/.test(note.lines[lineIndex] ?? '')) {
    insertedLines.push('');
  }
  return joinNoteLines(
    spliceLines(note, { lineIndex, removedCount: 0, insertedLines }),
  );
}
