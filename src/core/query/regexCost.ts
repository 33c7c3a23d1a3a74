import {
  canMatchEmpty,
  createSamples,
  isLookaround,
  parsePattern,
  type RegexNode,
} from './regexTree';

// A matcher backtracks where one character permits several choices. The cost of
// a pattern is the product of the choice counts at such points.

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
const ADJACENT_REPETITION_COST = 30;
const MAXIMUM_REPETITION_COST = 100;
/** Above this, two adjacent repetitions are nearly the same, as in `.*.*`. */
const MAXIMUM_ADJACENT_SIMILARITY = 0.8;

function getUnion(...sets: string[][]): string[] {
  return [...new Set(sets.flat())];
}

/** The size of the intersection divided by the size of the union. */
function getSimilarity(left: string[], right: string[]): number {
  const unionSize = getUnion(left, right).length;
  return (left.length + right.length - unionSize) / unionSize;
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

/** The number of ways in which a repetition of `characters` can end before `next`. */
function getRepetitionCost(characters: string[], next: Suffix): number {
  const similarity = getSimilarity(characters, next.firstCharacters);
  if (similarity === 0) return 1;
  const adjacentSimilarity = getSimilarity(characters, next.repeatedCharacters);
  if (adjacentSimilarity > MAXIMUM_ADJACENT_SIMILARITY) return Infinity;
  return Math.max(
    adjacentSimilarity > 0 ? ADJACENT_REPETITION_COST : MINIMUM_REPETITION_COST,
    similarity * MAXIMUM_REPETITION_COST,
  );
}

/** Estimates how many times a matcher can rescan a text. Throws for invalid syntax. */
export function estimateRegexCost(pattern: string, flags: string): number {
  const root = parsePattern(pattern, flags);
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
    const iterationCost = iteration.cost === 1 ? 1 : iteration.cost ** maximum;
    const isOptional = minimum === 0;
    return {
      firstCharacters: isOptional ? afterIteration : characters,
      repeatedCharacters: getUnion(
        maximum === Infinity ? characters : [],
        isOptional ? next.repeatedCharacters : [],
      ),
      cost: iterationCost * stopCost * next.cost,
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
        if (!isLookaround(node)) return prependSequence(node.body, next);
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
