interface LineRange {
  lineIndex: number;
  /** Exclusive. */
  endLineIndex: number;
}

export interface HeadingBlock extends LineRange {
  kind: 'heading';
  level: number;
  /** Raw Markdown. */
  text: string;
}

export interface ChecklistItemBlock extends LineRange {
  kind: 'checklist_item';
  /** Indentation, quote markers and list markers: everything before the `[`. */
  prefix: string;
  statusSymbol: string;
}

export interface CodeBlock extends LineRange {
  kind: 'code';
  /** The text after the opening fence, such as `tasks`. */
  language: string;
  /** The lines between the fences, without quote markers. */
  codeLines: string[];
  /** The text that would close a block that runs to the end of the note. */
  missingDelimiter: string | null;
}

export interface CommentBlock extends LineRange {
  kind: 'comment';
  /** As in `CodeBlock`. */
  missingDelimiter: string | null;
}

export interface MathBlock extends LineRange {
  kind: 'math';
}

export interface FrontMatterBlock extends LineRange {
  kind: 'front_matter';
}

export type MarkdownBlock =
  | HeadingBlock
  | ChecklistItemBlock
  | CodeBlock
  | CommentBlock
  | MathBlock
  | FrontMatterBlock;
