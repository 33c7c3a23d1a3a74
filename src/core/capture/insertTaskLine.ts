import { isBlankLine, LIST_MARKER } from '../markdown/linePrefix';
import {
  joinNoteLines,
  spliceLines,
  splitNoteLines,
  type NoteLines,
} from '../markdown/lines';
import { stripMarkdown } from '../markdown/plainText';
import { scanBlocks } from '../markdown/scanBlocks';
import type { HeadingBlock } from '../markdown/types';
import { escapeCommentMarkers } from './escapeMarkdown';
import { toSingleLine } from './words';

const LIST_ITEM_PATTERN = new RegExp(String.raw`^ {0,3}${LIST_MARKER}(?:\s|$)`);
const THEMATIC_BREAK_PATTERN = /^ {0,3}([-*_])(?: *\1){2,}\s*$/;
const KANBAN_FOOTER_LINE = '%% kanban:settings';
const DEFAULT_HEADING_MARKER = '##';

/** A line, or all the lines of a heading, fence, comment or the front matter. */
interface NoteElement {
  kind: 'list' | 'rule' | 'heading' | 'front_matter' | 'other';
  endLineIndex: number;
  heading?: HeadingBlock;
  /** What would close a fence or comment that runs to the end of the note. */
  missingDelimiter?: string | null;
}

function getLineKind(line: string, isAfterList: boolean): NoteElement['kind'] {
  if (THEMATIC_BREAK_PATTERN.test(line)) return 'rule';
  const isContinuation = isAfterList && /^\s/.test(line);
  return isContinuation || LIST_ITEM_PATTERN.test(line) ? 'list' : 'other';
}

/** Blank lines are left out. */
function findElements(lines: readonly string[]): NoteElement[] {
  const blocksByLineIndex = new Map(
    scanBlocks(lines).map(block => [block.lineIndex, block]),
  );
  const elements: NoteElement[] = [];
  for (let index = 0; index < lines.length;) {
    const line = lines[index] ?? '';
    const block = blocksByLineIndex.get(index);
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
      const missingDelimiter =
        block && 'missingDelimiter' in block ? block.missingDelimiter : null;
      elements.push({ kind, endLineIndex: index, missingDelimiter });
    }
  }
  return elements;
}

function findKanbanFooterIndex(lines: readonly string[]): number | undefined {
  if (!lines.includes(KANBAN_FOOTER_LINE)) return undefined;
  const block = scanBlocks(lines).at(-1);
  return block?.kind === 'comment' &&
    lines[block.lineIndex] === KANBAN_FOOTER_LINE
    ? block.lineIndex
    : undefined;
}

function splitHeading(heading: string) {
  const text = toSingleLine(heading);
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
function findSectionAnchor(elements: NoteElement[], headingIndex: number) {
  let anchor = elements[headingIndex];
  for (const element of elements.slice(headingIndex + 1)) {
    if (element.kind === 'heading') break;
    if (anchor?.kind === 'list' && element.kind !== 'list') break;
    // A rule directly below the heading underlines it.
    if (element.kind !== 'rule' || anchor?.kind === 'heading') anchor = element;
  }
  return anchor;
}

function findHeadingIndex(elements: NoteElement[], headings: string[]): number {
  const keys = headings.map(createHeadingKey);
  return elements.findIndex(
    ({ heading }) => heading && keys.includes(createHeadingKey(heading.text)),
  );
}

/** A blank line separates `newLines` from an `anchor` that is not of `adjacentKinds`. */
function insertBelow(
  note: NoteLines,
  anchor: NoteElement | undefined,
  newLines: string[],
  adjacentKinds: NoteElement['kind'][],
): string {
  const contentLineCount = note.lines.length - (note.lines.at(-1) ? 0 : 1);
  const lineIndex = Math.min(anchor?.endLineIndex ?? 0, contentLineCount);
  const insertedLines = [...newLines];
  if (anchor && !adjacentKinds.includes(anchor.kind)) insertedLines.unshift('');
  if (anchor?.missingDelimiter) insertedLines.unshift(anchor.missingDelimiter);
  // Without a blank line, following text would continue the new task.
  if (anchor?.kind !== 'list' && /^[^#]/.test(note.lines[lineIndex] ?? '')) {
    insertedLines.push('');
  }
  return joinNoteLines(
    spliceLines(note, { lineIndex, removedCount: 0, insertedLines }),
  );
}

/**
 * Adds `taskLine` under `heading`, else at the end or in a Kanban board's first
 * lane. No existing line changes.
 */
export function insertTaskLine(
  content: string,
  taskLine: string,
  heading: string | null,
): string {
  const note = splitNoteLines(content);
  // The Kanban plugin finds its settings only at the very end of a board.
  const footerIndex = findKanbanFooterIndex(note.lines);
  const elements = findElements(note.lines.slice(0, footerIndex));
  const { marker, text } = splitHeading(heading ?? '');
  const adjacentKinds: NoteElement['kind'][] = [
    'front_matter',
    'heading',
    'list',
  ];
  if (text === '') {
    const firstLaneIndex = elements.findIndex(element => element.heading);
    const anchor =
      footerIndex === undefined || firstLaneIndex === -1
        ? elements.at(-1)
        : findSectionAnchor(elements, firstLaneIndex);
    return insertBelow(note, anchor, [taskLine], adjacentKinds);
  }

  const writtenText = escapeCommentMarkers(text);
  const headingIndex = findHeadingIndex(elements, [text, writtenText]);
  if (headingIndex === -1) {
    const headingLine = `${marker || DEFAULT_HEADING_MARKER} ${writtenText}`;
    return insertBelow(
      note,
      elements.at(-1),
      [headingLine, taskLine],
      ['front_matter'],
    );
  }
  const anchor = findSectionAnchor(elements, headingIndex);
  return insertBelow(note, anchor, [taskLine], adjacentKinds);
}
