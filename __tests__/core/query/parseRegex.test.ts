import fc from 'fast-check';
import { parseRegex } from '../../../src/core/query/parseRegex';

test.each([
  /^buy \d+/i,
  /\d?\d:\d\d/,
  /waiting|waits|waited/,
  /.*plan.*/,
  /.*plan.*draft/,
  /\d+.*days/,
  /^(?!.*archive).*$/,
  /^(?=.*a)(?=.*b)(?=.*c)/,
  /^((?!foo).)*$/,
  /(ab|cd)+e/,
  /#[\w-]+(\/[\w-]+)*$/,
  /^\s*\S+\s+\S+$/,
  /https?:\/\/\S+/,
  /\[\[.+?\]\]/,
  /(\w+) \1/,
  /(?<year>\d{4})-\d{2}/,
])('accepts %s', regex => {
  expect(() => parseRegex(String(regex))).not.toThrow();
});

test.each([
  ['nested quantifiers', '/(a+)+$/'],
  ['nested quantifiers with an optional separator', '/^(\\w+\\s?)*$/'],
  ['nested bounded quantifiers', '/(a{1,20}){1,20}b/'],
  ['a counted wildcard group', '/(.*a){12}x/'],
  ['a repeated optional element', '/(a?){30}a{30}/'],
  ['a repeated empty group', '/(?:){999999999}/'],
  ['equal alternatives', '/(a|a)*b/'],
  ['overlapping alternatives', '/(a|aa)+$/'],
  ['overlapping classes', '/(\\d|\\w)+!/'],
  ['alternatives that overlap without case', '/(a|A)+!/i'],
  ['overlapping ranges outside ASCII', '/([а-м]|[к-я])+!/'],
  ['overlapping Unicode properties', '/(\\p{Script=Thai}|\\p{L})+!/u'],
  ['adjacent wildcards', '/.*.*.*x/'],
  ['adjacent repetitions', '/a*a*a*b/'],
  ['a chain of overlapping repetitions', '/.+a+\\w+!/'],
  ['many separated wildcards', '/.*a.*a.*a.*x/'],
  ['many optional elements', `/${'a?'.repeat(30)}${'a'.repeat(30)}/`],
  ['many ambiguous groups', `/${'(a|a)'.repeat(30)}b/`],
  ['many ambiguous groups between wildcards', `/${'(.|..)'.repeat(30)}b/`],
  ['ambiguity in a lookahead', '/(?=(a+)+b)/'],
  ['ambiguity in a lookbehind', '/(?<=b(a+)+)c/'],
  ['nested lookaheads with wildcards', '/.*(?=.*(?=.*(?=.*x)))/'],
  ['a repeated backreference', '/(a*)\\1+b/'],
  ['an overlong pattern', `/${'a'.repeat(501)}/`],
])('refuses %s', (_, literal) => {
  expect(() => parseRegex(literal)).toThrow('unsafe_regex');
});

test('an accepted pattern matches the same texts as its literal', () => {
  const token = fc.constantFrom(
    '.*',
    '.*?',
    'a',
    'b',
    '+',
    '?',
    '*',
    '|',
    '(',
    ')',
    '^',
    '$',
    '[ab]',
  );
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', 'c'),
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      fc.array(token, { minLength: 1, maxLength: 5 }),
      text,
      (tokens, input) => {
        const pattern = tokens.join('');
        let regex;
        try {
          regex = parseRegex(`/${pattern}/`);
        } catch (error) {
          return /_regex$/.test(error.code);
        }
        return regex.test(input) === new RegExp(pattern).test(input);
      },
    ),
    { numRuns: 500 },
  );
});
