import {
  getDisplaySegments,
  getDisplayText,
} from '../../../src/core/tasks/displayText';

test.each([
  [
    'Oil the **front** *gate* ~~today~~ ==now==',
    'Oil the front gate today now',
  ],
  ['***Both*** and **a *b***', 'Both and a b'],
  ['Rename snake_case_name, 2 * 3 * 4', 'Rename snake_case_name, 2 * 3 * 4'],
  ['Run `rm *.tmp *.bak`', 'Run rm *.tmp *.bak'],
  ['Ask **[[People/Ana|Ana]]**', 'Ask Ana'],
  ['Read [[Lease#Deposit]]', 'Read Lease > Deposit'],
  [
    'Read [the \\[new\\] **map**](https://example.com/a_(b))',
    'Read the [new] map',
  ],
  ['Open https://example.com/_a_b_', 'Open https://example.com/_a_b_'],
  ['Keep \\*stars\\* and \\#1', 'Keep *stars* and #1'],
  ['Call %%private%% Ana<br>soon <!-- later -->', 'Call Ana soon'],
  ['Meet [owner:: Ana] (room:: 4)', 'Meet owner: Ana 4'],
  ['Ask #work about pay #money #later', 'Ask #work about pay'],
  ['Check [[Packing #winter]]', 'Check Packing > winter'],
  ['#shopping', '#shopping'],
  ['[See \\[https://example.com\\]](a.md)', 'See [https://example.com]'],
  ['Type \\<b> and \\[a:: b]', 'Type <b> and [a:: b]'],
  ['Oil\u00A0the  gate', 'Oil the gate'],
])('%j is shown as %j', (text, expected) => {
  expect(getDisplayText({ text })).toBe(expected);
});

test('a link is a segment of its own', () => {
  expect(
    getDisplaySegments({ text: 'Write to [[River Trust]] `now`' }),
  ).toEqual([
    { text: 'Write to ', isLink: false },
    { text: 'River Trust', isLink: true },
    { text: ' now', isLink: false },
  ]);
});
