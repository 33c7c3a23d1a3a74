import type { WidgetMetrics } from '../WidgetModel';
import type { TextSize, WidgetPrefs } from '../widgetPrefs';

export interface PaneLayout {
  metrics: WidgetMetrics;
  /** Height available below the header. */
  bodyHeight: number;
  maxRowCount: number;
  /** The rows that fit even with the footer and a heading above each. */
  guaranteedRowCount: number;
  /** A short pane gives no row's space to group headings or the footer. */
  isShort: boolean;
  /** A narrow pane has no room for badges, "+" or a long notice. */
  isNarrow: boolean;
}

const METRICS_BY_TEXT_SIZE: Record<
  TextSize,
  Omit<WidgetMetrics, 'horizontalPadding' | 'verticalPadding'>
> = {
  S: {
    headerHeight: 24,
    rowHeight: 24,
    captionHeight: 19,
    circleSize: 16,
    titleFontSize: 14,
    rowFontSize: 12,
    captionFontSize: 10,
  },
  M: {
    headerHeight: 26,
    rowHeight: 28,
    captionHeight: 21,
    circleSize: 19,
    titleFontSize: 15,
    rowFontSize: 14,
    captionFontSize: 11,
  },
  L: {
    headerHeight: 28,
    rowHeight: 34,
    captionHeight: 24,
    circleSize: 22,
    titleFontSize: 17,
    rowFontSize: 17,
    captionFontSize: 13,
  },
};

const MIN_TALL_PANE_HEIGHT = 220;
const MIN_CIRCLE_GAP = 5;

function getVerticalPadding(paneHeight: number): number {
  if (paneHeight >= 170) return 14;
  return paneHeight >= 155 ? 12 : 9;
}

/** A short pane reduces its row height when that makes room for another row. */
function compressRowHeight(
  { rowHeight, circleSize }: Pick<WidgetMetrics, 'rowHeight' | 'circleSize'>,
  bodyHeight: number,
): number {
  const rowCount = Math.max(Math.ceil(bodyHeight / rowHeight), 1);
  const compressedHeight = Math.floor(bodyHeight / rowCount);
  return compressedHeight >= circleSize + MIN_CIRCLE_GAP
    ? compressedHeight
    : rowHeight;
}

export function getPaneLayout(
  paneHeight: number,
  isNarrow: boolean,
  { textSize, rowCount }: WidgetPrefs,
): PaneLayout {
  const sizes = METRICS_BY_TEXT_SIZE[textSize];
  const verticalPadding = getVerticalPadding(paneHeight);
  const bodyHeight = Math.max(
    paneHeight - 2 * verticalPadding - sizes.headerHeight,
    0,
  );
  const isShort = paneHeight < MIN_TALL_PANE_HEIGHT;
  const rowHeight = isShort
    ? compressRowHeight(sizes, bodyHeight)
    : sizes.rowHeight;
  const captionHeight = isShort ? 0 : sizes.captionHeight;
  const guaranteedRowCount = Math.floor(
    (bodyHeight - captionHeight) / (rowHeight + captionHeight),
  );
  return {
    metrics: { ...sizes, horizontalPadding: 16, verticalPadding, rowHeight },
    bodyHeight,
    maxRowCount: Math.min(rowCount, Math.floor(bodyHeight / rowHeight)),
    guaranteedRowCount: Math.min(rowCount, guaranteedRowCount),
    isShort,
    isNarrow,
  };
}
