import { parse, type RootNode } from 'regjsparser';

// A matcher backtracks where one character permits several choices. The cost of
// a pattern is the product of the choice counts at such points.

const FEATURES = {
  lookbehind: true,
  namedGroups: true,
  unicodePropertyEscape: true,
  unicodeSet: true,
} as const;
type RegexNode = RootNode<typeof FEATURES>;

/** Describes the part of a pattern from some position to its end. */
interface Suffix {
  /** The sample characters with which a match can start. */
  firstCharacters: string[];
  /** Those of `firstCharacters` that begin a repetition. */
  repeatedCharacters: string[];
  cost: number;
}

const END_OF_PATTERN = '';
const EMPTY_SUFFIX: Suffix = {
  firstCharacters: [END_OF_PATTERN],
  repeatedCharacters: [],
  cost: 1,
};
/** Choices of a repetition that can stop at several positions of a task's line. */
const MINIMUM_REPETITION_COST = 10;
const MAXIMUM_REPETITION_COST = 100;
/** Members of the large character classes outside ASCII. */
const NON_ASCII_SAMPLES = [...'\téÉяЯαאب中あ한٣€—\u00a0\u0301😀'];

function getUnion(...sets: string[][]): string[] {
  return [...new Set(sets.flat())];
}

/** The size of the intersection divided by the size of the union. */
function getSimilarity(left: string[], right: string[]): number {
  const unionSize = getUnion(left, right).length;
  return (left.length + right.length - unionSize) / unionSize;
}

function listCodePoints(node: object): number[] {
  if ('codePoint' in node) return [node.codePoint as number];
  if ('max' in node && 'min' in node && typeof node.min === 'object') {
    // The neighbours of a range are members of its negation.
    const [minimum = 0] = listCodePoints(node.min as object);
    const [maximum = 0] = listCodePoints(node.max as object);
    return [minimum - 1, minimum, maximum, maximum + 1];
  }
  return 'body' in node ? (node.body as object[]).flatMap(listCodePoints) : [];
}

/** Two character classes of `root` that overlap share one of these characters. */
function createSamples(root: RegexNode): string[] {
  const printableAscii = Array.from({ length: 95 }, (_, index) => 32 + index);
  const characters = [...printableAscii, ...listCodePoints(root)]
    .filter(codePoint => codePoint >= 0 && codePoint <= 0x10ffff)
    .map(codePoint => String.fromCodePoint(codePoint));
  return getUnion(characters, NON_ASCII_SAMPLES);
}

function canMatchEmpty(node: RegexNode): boolean {
  switch (node.type) {
    case 'anchor':
    case 'reference':
      return true;
    case 'quantifier':
      return node.min === 0 || canMatchEmpty(node.body[0]);
    case 'disjunction':
      return node.body.some(canMatchEmpty);
    case 'group':
      return /look/i.test(node.behavior) || node.body.every(canMatchEmpty);
    case 'alternative':
      return node.body.every(canMatchEmpty);
    default:
      return false;
  }
}

function mergeChoices(choices: Suffix[]): Suffix {
  const choiceCounts = new Map<string, number>();
  for (const character of choices.flatMap(choice => choice.firstCharacters)) {
    choiceCounts.set(character, (choiceCounts.get(character) ?? 0) + 1);
  }
  return {
    firstCharacters: [...choiceCounts.keys()],
    repeatedCharacters: getUnion(
      ...choices.map(choice => choice.repeatedCharacters),
    ),
    cost:
      Math.max(...choiceCounts.values()) *
      Math.max(...choices.map(choice => choice.cost)),
  };
}

/** The number of ways in which a repetition of `characters` can hand over to `next`. */
function getRepetitionCost(characters: string[], next: Suffix): number {
  const similarity = getSimilarity(characters, next.firstCharacters);
  if (similarity === 0) return 1;
  if (getSimilarity(characters, next.repeatedCharacters) > 0.8) return Infinity;
  return Math.max(
    MINIMUM_REPETITION_COST,
    similarity * MAXIMUM_REPETITION_COST,
  );
}

/** Estimates how many times a matcher can rescan a text. Throws for invalid syntax. */
export function estimateRegexCost(pattern: string, flags: string): number {
  const root = parse(pattern, flags, FEATURES);
  const samples = createSamples(root);
  const characterFlags = flags.replace(/[^isuv]/g, '');

  function prependSequence(nodes: RegexNode[], next: Suffix): Suffix {
    return nodes.reduceRight((suffix, node) => prependNode(node, suffix), next);
  }

  function prependQuantifier(
    body: RegexNode,
    minimum: number,
    maximum: number,
    next: Suffix,
  ): Suffix {
    if (maximum <= 1) {
      const suffix = prependNode(body, next);
      return minimum === 0 ? mergeChoices([suffix, next]) : suffix;
    }
    if (canMatchEmpty(body)) return { ...next, cost: Infinity };
    const characters = getFirstCharacters(body);
    const afterIteration = getUnion(characters, next.firstCharacters);
    const iteration = prependNode(body, {
      ...EMPTY_SUFFIX,
      firstCharacters: afterIteration,
    });
    const stopCost = Math.min(
      maximum - minimum + 1,
      getRepetitionCost(characters, next),
    );
    const isOptional = minimum === 0;
    return {
      firstCharacters: isOptional ? afterIteration : characters,
      repeatedCharacters: getUnion(
        maximum === Infinity ? characters : [],
        isOptional ? next.repeatedCharacters : [],
      ),
      cost:
        (iteration.cost === 1 ? 1 : iteration.cost ** maximum) *
        stopCost *
        next.cost,
    };
  }

  // Without this cache, each level of nested quantifiers would double the work.
  const firstCharactersByNode = new Map<RegexNode, string[]>();
  function getFirstCharacters(node: RegexNode): string[] {
    const characters =
      firstCharactersByNode.get(node) ??
      prependNode(node, EMPTY_SUFFIX).firstCharacters;
    firstCharactersByNode.set(node, characters);
    return characters;
  }

  function prependNode(node: RegexNode, next: Suffix): Suffix {
    switch (node.type) {
      case 'anchor':
        return next;
      case 'alternative':
        return prependSequence(node.body, next);
      case 'disjunction':
        return mergeChoices(node.body.map(choice => prependNode(choice, next)));
      case 'quantifier':
        return prependQuantifier(
          node.body[0],
          node.min,
          node.max ?? Infinity,
          next,
        );
      case 'group': {
        if (!/look/i.test(node.behavior))
          return prependSequence(node.body, next);
        // The matcher never backtracks into a lookaround.
        const inner = prependSequence(node.body, EMPTY_SUFFIX);
        const cost = Math.max(inner.cost, next.cost);
        return { ...mergeChoices([inner, next]), cost };
      }
      case 'reference':
        return {
          ...next,
          firstCharacters: getUnion(samples, next.firstCharacters),
        };
      default: {
        const regex = new RegExp(`^${node.raw}$`, characterFlags);
        const members = samples.filter(sample => regex.test(sample));
        return {
          firstCharacters: members.length > 0 ? members : samples,
          repeatedCharacters: [],
          cost: next.cost,
        };
      }
    }
  }

  return prependNode(root, EMPTY_SUFFIX).cost;
}
