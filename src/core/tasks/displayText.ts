import { findInlineSpans } from '../markdown/inlineSpans';
import {
  getTextSegments,
  joinSegments,
  type TextSegment,
} from '../markdown/plainText';
import { splitTrailingTags } from './tags';
import type { Task } from './types';

function removeTrailingTags(text: string): string {
  // In "[[Packing #winter]]" the last word has the form of a tag.
  const spanEndIndex = findInlineSpans(text).at(-1)?.endIndex ?? 0;
  return (
    text.slice(0, spanEndIndex) +
    splitTrailingTags(text.slice(spanEndIndex)).leadingText
  );
}

/** The description without Markdown. Trailing tags stay only if nothing else would. */
export function getDisplaySegments(task: Pick<Task, 'text'>): TextSegment[] {
  const segments = getTextSegments(removeTrailingTags(task.text));
  return segments.length > 0 ? segments : getTextSegments(task.text);
}

export function getDisplayText(task: Pick<Task, 'text'>): string {
  return joinSegments(getDisplaySegments(task));
}
