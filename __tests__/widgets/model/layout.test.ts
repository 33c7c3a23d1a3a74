import fc from 'fast-check';
import { parseNote } from '../../../src/core/tasks/parseNote';
import { createPreviewModel } from '../../../src/widgets/createPreviewModel';
import { getPlaceholderModel } from '../../../src/widgets/getPlaceholderModel';
import {
  DEFAULT_WIDGET_PREFS,
  TEXT_SIZES,
} from '../../../src/widgets/widgetPrefs';
import {
  createTaskLines,
  getFirstPane,
  getRows,
  getRowTexts,
  TODAY_VIEW,
  WEEK_VIEW,
} from '../../../test/createTestWidgets';
import { TODAY } from '../../../test/FakeClock';

const context = { globalFilter: null, defaultFormat: 'emoji', today: TODAY };
const GROUPED_NOTE = ['2027-01-11', TODAY, '2027-01-13', '2027-01-14']
  .map(due => createTaskLines(4, due))
  .join('');

function createModel(family, height, options = {}) {
  const { note = GROUPED_NOTE, views = [WEEK_VIEW], prefs } = options;
  return createPreviewModel({
    family,
    height,
    views,
    tasks: parseNote('Tasks.md', note, context),
    context,
    prefs: { ...DEFAULT_WIDGET_PREFS, ...prefs },
  });
}

test.each([141, 148, 155, 158, 170])(
  'a medium widget of %i pt shows 4 rows at text size M',
  height => {
    expect(getRows(getFirstPane(createModel('medium', height)))).toHaveLength(
      4,
    );
  },
);

test('the items fit any height, text size and row count', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('small', 'medium', 'large', 'extraLargePortrait'),
      fc.integer({ min: 100, max: 900 }),
      fc.record({
        textSize: fc.constantFrom(...TEXT_SIZES),
        rowCount: fc.integer({ min: 3, max: 12 }),
      }),
      (family, height, prefs) => {
        const { metrics, panes } = createModel(family, height, { prefs });
        const [pane] = panes;
        const rowCount = getRows(pane).length;
        const captionCount =
          pane.items.length - rowCount + (pane.footer ? 1 : 0);
        const usedHeight =
          2 * metrics.verticalPadding +
          metrics.headerHeight +
          rowCount * metrics.rowHeight +
          captionCount * metrics.captionHeight;
        expect(usedHeight).toBeLessThanOrEqual(height / panes.length);
        expect(rowCount).toBeLessThanOrEqual(prefs.rowCount);
        expect(pane.items.at(-1)?.kind).not.toBe('heading');
      },
    ),
  );
});

test('a large widget has group headings and counts the hidden tasks', () => {
  const pane = getFirstPane(createModel('large', 382));
  const headings = pane.items.filter(item => item.kind === 'heading');
  expect(headings.map(({ text, tone }) => [text, tone])).toEqual([
    ['Overdue', 'error'],
    ['Today', 'neutral'],
  ]);
  expect(pane.footer).toEqual({
    label: `${16 - getRows(pane).length} more`,
    tap: { kind: 'link', url: 'checkline://views/week' },
  });
});

test('a list that fits has no footer', () => {
  const note = createTaskLines(3, TODAY);
  expect(getFirstPane(createModel('large', 382, { note })).footer).toBeNull();
});

test('a badge that repeats its heading is omitted', () => {
  const rows = getRows(getFirstPane(createModel('large', 382)));
  expect(rows[0].badge).toEqual({ label: 'Yesterday', tone: 'error' });
  expect(rows[4].badge).toBeNull();
});

test('a medium widget has badges instead of headings', () => {
  const note = createTaskLines(1, TODAY);
  expect(
    getFirstPane(createModel('medium', 170, { note })).items,
  ).toMatchObject([
    { kind: 'task', badge: { label: 'Today', tone: 'primary' } },
  ]);
});

test('a small widget has no "+" and no badges', () => {
  const pane = getFirstPane(createModel('small', 170));
  expect(pane.header).toMatchObject({ button: null, countLabel: '16' });
  expect(getRows(pane).map(row => row.badge)).toEqual([null, null, null, null]);
});

test('"+" opens Capture', () => {
  expect(getFirstPane(createModel('medium', 170)).header.button).toMatchObject({
    icon: 'add',
    tap: { kind: 'link', url: 'checkline://capture' },
  });
});

test('an extra large widget shows two views', () => {
  const views = [TODAY_VIEW, WEEK_VIEW];
  const { panes } = createModel('extraLarge', 382, { views });
  expect(panes.map(pane => pane.header.title)).toEqual(['Today', 'This week']);
});

test('a task in two tag groups has distinct row ids and counts once', () => {
  const views = [{ ...TODAY_VIEW, groupBy: 'tag' }];
  const note = `- [ ] Call #home #work 📅 ${TODAY}`;
  const pane = getFirstPane(createModel('large', 382, { note, views }));
  expect(new Set(getRows(pane).map(row => row.id)).size).toBe(2);
  expect(pane).toMatchObject({ header: { countLabel: '1' }, footer: null });
});

test('long text is truncated between characters', () => {
  const note = `- [ ] a${'😀'.repeat(500)} 📅 ${TODAY}`;
  const [row] = getRows(getFirstPane(createModel('medium', 170, { note })));
  expect(row.text).toBe(`a${'😀'.repeat(99)}…`);
  expect(row.accessibilityLabel).toMatch(/^a(😀){99}…, /u);
});

test('the placeholder lists sample tasks', () => {
  const model = getPlaceholderModel({ family: 'medium', height: 170 });
  expect(getRowTexts(getFirstPane(model))).toEqual([
    'Pay rent',
    'Renew registration',
    'Water plants',
    'Draft the grant report',
  ]);
});
