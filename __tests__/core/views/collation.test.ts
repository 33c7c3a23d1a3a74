import fc from 'fast-check';
import { sortTexts } from '../../../src/core/views/collation';

const { compare } = new Intl.Collator('en', { numeric: true });

function expectIcuOrder(texts) {
  expect(sortTexts(texts)).toEqual([...texts].sort(compare));
}

test.each([
  [['Daily', 'archive', 'Zoo']],
  [['Project 10', 'Project 2', 'Project', 'Project 1000000000000000000001']],
  [['Zoe', 'Zoë', 'zoe', 'Éclair', 'Edge', 'Straße', 'Strasse', 'Øl', 'Pil']],
  [['Work/Plan', 'Work Plan', 'Work-Plan', 'Work_Plan', 'Workplan', 'Work.md']],
  [['🌱 Garden', '2027', 'Garden', '#garden', '“Garden”', '€5', '$5']],
  [['Яблоко', 'арбуз', 'Ωμέγα', 'άλφα', 'zebra', '中文', 'あ']],
])('orders %j as ICU does', expectIcuOrder);

test('orders any printable ASCII text without leading zeros as ICU does', () => {
  const text = fc
    .string({ maxLength: 5 })
    .filter(value => !value.includes('0'));
  fc.assert(fc.property(fc.uniqueArray(text), expectIcuOrder), {
    numRuns: 300,
  });
});

test('the order does not depend on the input order', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.string({ unit: fc.constantFrom(...'aAé0 1e\u0301') })),
      texts => {
        expect(sortTexts([...texts].reverse())).toEqual(sortTexts(texts));
      },
    ),
  );
});
