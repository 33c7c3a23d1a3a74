import { addDays } from '../core/dates/isoDate';
import { parseNote } from '../core/tasks/parseNote';
import type { TaskContext } from '../core/tasks/types';
import { t } from '../i18n';
import { createTemplateView } from '../i18n/viewLabels';
import { createPreviewModel } from './createPreviewModel';
import type { WidgetSize } from './model/createModel';
import type { WidgetModel } from './WidgetModel';
import { DEFAULT_WIDGET_PREFS } from './widgetPrefs';

/** Every date label in the sample is relative, so any date gives the same look. */
const SAMPLE_CONTEXT: TaskContext = {
  globalFilter: null,
  defaultFormat: 'emoji',
  today: '2027-01-12',
};

const SAMPLE_TASKS = [
  { key: 'payRent', symbol: ' ', priority: '⏫', dayOffset: -1 },
  { key: 'renewRegistration', symbol: ' ', priority: '🔼', dayOffset: 0 },
  { key: 'waterPlants', symbol: ' ', priority: '', dayOffset: 0 },
  { key: 'draftReport', symbol: '/', priority: '🔽', dayOffset: 0 },
  { key: 'bookDentist', symbol: ' ', priority: '', dayOffset: 1 },
  { key: 'returnBooks', symbol: ' ', priority: '', dayOffset: 1 },
  { key: 'sendInvoice', symbol: ' ', priority: '🔼', dayOffset: 3 },
  { key: 'orderSeeds', symbol: ' ', priority: '', dayOffset: 3 },
] as const;

/** Sample content for the system's widget gallery. */
export function getPlaceholderModel({
  family,
  height,
}: WidgetSize): WidgetModel {
  const lines = SAMPLE_TASKS.map(({ key, symbol, priority, dayOffset }) => {
    const due = addDays(SAMPLE_CONTEXT.today, dayOffset);
    return `- [${symbol}] ${t(`widgets.placeholder.${key}`)} ${priority} 📅 ${due}`;
  });
  const views = [createTemplateView('today'), createTemplateView('thisWeek')];
  return createPreviewModel({
    family,
    height,
    views: family === 'large' ? views.reverse() : views,
    tasks: parseNote('Sample.md', lines.join('\n'), SAMPLE_CONTEXT),
    context: SAMPLE_CONTEXT,
    prefs: DEFAULT_WIDGET_PREFS,
  });
}
