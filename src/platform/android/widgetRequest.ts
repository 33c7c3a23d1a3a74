import * as z from 'zod/mini';
import type { AppGroupStore } from '../../vault/AppGroupStore';
import { readJsonEntry } from '../../widgets/jsonEntry';
import type {
  HomeScreenFamily,
  WidgetRequest,
} from '../../widgets/WidgetModel';

/** Sizes are in dp. */
export interface WidgetInstance {
  widgetId: number;
  width: number;
  height: number;
}

const MIN_WIDE_WIDTH = 280;
const MIN_TALL_HEIGHT = 260;
const MIN_TWO_COLUMN_WIDTH = 600;
const MIN_TWO_ROW_HEIGHT = 560;

const viewIdsSchema = z.array(z.nullable(z.string()));

function getFamily({ width, height }: WidgetInstance): HomeScreenFamily {
  if (width < MIN_WIDE_WIDTH) return 'small';
  if (height < MIN_TALL_HEIGHT) return 'medium';
  if (width >= MIN_TWO_COLUMN_WIDTH) return 'extraLarge';
  return height >= MIN_TWO_ROW_HEIGHT ? 'extraLargePortrait' : 'large';
}

export function getViewIdsKey(widgetId: number): string {
  return `widgets/android/${widgetId}.json`;
}

export async function readWidgetRequest(
  store: AppGroupStore,
  widget: WidgetInstance,
): Promise<WidgetRequest> {
  const { widgetId, height } = widget;
  const viewIds = await readJsonEntry(
    store,
    getViewIdsKey(widgetId),
    viewIdsSchema,
  );
  return {
    widgetKey: String(widgetId),
    family: getFamily(widget),
    viewIds: viewIds ?? [],
    height,
  };
}
