import { splitLines } from '../markdown/lines';
import { stripMarkdown } from '../markdown/plainText';
import { scanBlocks } from '../markdown/scanBlocks';

export interface QueryBlock {
  path: string;
  /** 0-based index of the opening fence. */
  line: number;
  /** Plain text of the callout title just above the block, else of the nearest heading. */
  title: string | null;
  query: string;
}

const OPENING_FENCE_PATTERN = /(?:```|~~~)[ \t]*tasks/;
const CALLOUT_TITLE_PATTERN = /^[\s>]*> *\[![^\]]*\][+-]?(.*)$/;

/** Returns the non-empty `tasks` code blocks of a note, including those in callouts. */
export function findQueryBlocks(path: string, content: string): QueryBlock[] {
  if (!OPENING_FENCE_PATTERN.test(content)) return [];
  const lines = splitLines(content);
  const queryBlocks: QueryBlock[] = [];
  let heading = '';
  for (const block of scanBlocks(lines)) {
    if (block.kind === 'heading') heading = block.text;
    if (block.kind !== 'code' || block.language !== 'tasks') continue;
    const query = block.codeLines
      .map(line => line.trim())
      .join('\n')
      .trim();
    if (query === '') continue;
    const previousLine = lines[block.lineIndex - 1] ?? '';
    const calloutTitle = CALLOUT_TITLE_PATTERN.exec(previousLine)?.[1]?.trim();
    const title = stripMarkdown(calloutTitle || heading) || null;
    queryBlocks.push({ path, line: block.lineIndex, title, query });
  }
  return queryBlocks;
}
