import { formatGroupLabel } from '../../i18n/viewLabels';
import type { ListPane } from '../WidgetModel';
import {
  countHiddenTasks,
  type DisplayRow,
  type DisplayRows,
} from './displayRows';
import type { PaneLayout } from './layout';
import {
  createTaskRow,
  getRowBadge,
  truncateLabel,
  type RowContext,
} from './taskRow';

function hasHeading(row: DisplayRow, { isShort }: PaneLayout): boolean {
  return !isShort && row.labels.length > 0;
}

function startsGroup(rows: DisplayRow[], index: number): boolean {
  return rows[index]?.groupKey !== rows[index - 1]?.groupKey;
}

function fitRows(rows: DisplayRow[], layout: PaneLayout, height: number) {
  const { rowHeight, captionHeight } = layout.metrics;
  const visibleRows: DisplayRow[] = [];
  let usedHeight = 0;
  for (const [index, row] of rows.slice(0, layout.maxRowCount).entries()) {
    const needsHeading = hasHeading(row, layout) && startsGroup(rows, index);
    const itemHeight = rowHeight + (needsHeading ? captionHeight : 0);
    if (usedHeight + itemHeight > height) break;
    usedHeight += itemHeight;
    visibleRows.push(row);
  }
  return { visibleRows, usedHeight };
}

/** `footerCount` is the N of "N more", or 0 for no footer. */
export function createListItems(
  displayRows: DisplayRows,
  layout: PaneLayout,
  context: RowContext,
): { items: ListPane['items']; footerCount: number } {
  const { rows } = displayRows;
  const heightAboveFooter = layout.bodyHeight - layout.metrics.captionHeight;
  const fullFit = fitRows(rows, layout, layout.bodyHeight);
  const mustReserveFooter =
    !layout.isShort && countHiddenTasks(displayRows, fullFit.visibleRows) > 0;
  const { visibleRows, usedHeight } = mustReserveFooter
    ? fitRows(rows, layout, heightAboveFooter)
    : fullFit;

  const items = visibleRows.flatMap((row, index): ListPane['items'] => {
    const heading = hasHeading(row, layout)
      ? formatGroupLabel(row, context.today)
      : null;
    const badge = layout.isNarrow
      ? null
      : getRowBadge(row, context, heading?.date ?? null);
    const taskRow = createTaskRow(row, context, badge);
    if (heading === null || !startsGroup(rows, index)) return [taskRow];
    const text = truncateLabel(heading.text);
    return [
      { kind: 'heading', id: row.groupKey, text, tone: heading.tone },
      taskRow,
    ];
  });
  const hasFooterSpace = usedHeight <= heightAboveFooter;
  return {
    items,
    footerCount: hasFooterSpace
      ? countHiddenTasks(displayRows, visibleRows)
      : 0,
  };
}
