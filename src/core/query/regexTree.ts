import { parse, type AstNode, type RootNode } from 'regjsparser';

const FEATURES = {
  lookbehind: true,
  namedGroups: true,
  unicodePropertyEscape: true,
  unicodeSet: true,
} as const;
export type RegexNode = RootNode<typeof FEATURES>;

/** Members of the large character classes outside ASCII. */
const NON_ASCII_SAMPLES = [...'\téÉяЯαאب中あ한٣€—\u00a0\u0301😀'];

export function parsePattern(pattern: string, flags: string): RegexNode {
  return parse(pattern, flags, FEATURES);
}

function listCodePoints(node: AstNode<typeof FEATURES>): number[] {
  if (node.type === 'value') return [node.codePoint];
  if (node.type === 'characterClassRange') {
    // The neighbours of a range are members of its negation.
    const { min, max } = node;
    return [min.codePoint - 1, min.codePoint, max.codePoint, max.codePoint + 1];
  }
  return 'body' in node ? node.body.flatMap(listCodePoints) : [];
}

/** Two character classes of `root` that overlap share one of these characters. */
export function createSamples(root: RegexNode): string[] {
  const printableAscii = Array.from({ length: 95 }, (_, index) => 32 + index);
  const characters = [...printableAscii, ...listCodePoints(root)]
    .filter(codePoint => codePoint >= 0 && codePoint <= 0x10ffff)
    .map(codePoint => String.fromCodePoint(codePoint));
  return [...new Set([...characters, ...NON_ASCII_SAMPLES])];
}

export function isLookaround(group: { behavior: string }): boolean {
  return group.behavior !== 'normal' && group.behavior !== 'ignore';
}

export function canMatchEmpty(node: RegexNode): boolean {
  switch (node.type) {
    case 'anchor':
    case 'reference':
      return true;
    case 'quantifier':
      return node.min === 0 || canMatchEmpty(node.body[0]);
    case 'disjunction':
      return node.body.some(canMatchEmpty);
    case 'group':
      return isLookaround(node) || node.body.every(canMatchEmpty);
    case 'alternative':
      return node.body.every(canMatchEmpty);
    default:
      return false;
  }
}
