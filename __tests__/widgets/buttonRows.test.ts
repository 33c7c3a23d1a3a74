import { createButtonRows } from '../../src/widgets/model/buttonRows';
import { getPaneLayout } from '../../src/widgets/model/layout';
import { DEFAULT_WIDGET_PREFS } from '../../src/widgets/widgetPrefs';

const PANES = [
  { height: 170, isNarrow: true, buttonCounts: [2, 1, 2] },
  { height: 141, isNarrow: false, buttonCounts: [3, 2] },
  { height: 382, isNarrow: false, buttonCounts: [1, 1, 1, 2] },
];

describe.each(PANES)(
  'a pane $height pt high (narrow: $isNarrow)',
  ({ height, isNarrow, buttonCounts }) => {
    const layout = getPaneLayout(height, isNarrow, DEFAULT_WIDGET_PREFS);
    const rows = createButtonRows(
      ['today', 'tomorrow', 'nextWeek'],
      ['cancel', 'note'],
      layout,
    );

    test(`has rows of ${buttonCounts.join(', ')} buttons`, () => {
      expect(rows.map(row => row.buttons.length)).toEqual(buttonCounts);
    });

    test('is filled by its rows', () => {
      const usedHeight = rows.reduce(
        (sum, row) => sum + row.gap + row.height,
        0,
      );

      expect(usedHeight).toBeLessThanOrEqual(layout.bodyHeight);
      expect(usedHeight).toBeGreaterThan(layout.bodyHeight - rows.length);
    });
  },
);
