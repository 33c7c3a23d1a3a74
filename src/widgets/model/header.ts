import type { View } from '../../core/views/types';
import { t } from '../../i18n';
import { createIntentTap } from '../intents';
import { CAPTURE_URL, createLinkTap } from '../links';
import type { WidgetButton, WidgetHeader, WidgetTap } from '../WidgetModel';
import { createButton, removeLabel } from './buttons';
import type { PaneSource } from './PaneSource';
import type { PaneStatus } from './paneStatus';

/** Steps to the first view after the last one, and after a deleted one. */
export function createNextViewTap({
  origin,
  views,
  selection,
}: PaneSource): WidgetTap | null {
  const viewIndex = views.findIndex(view => view.id === selection?.view.id);
  const nextView = views[(viewIndex + 1) % views.length];
  if (!nextView || nextView.id === selection?.view.id) return null;
  return createIntentTap(origin, { kind: 'showView', viewId: nextView.id });
}

function createHeaderButton(
  status: PaneStatus | null,
  isNarrow: boolean,
): WidgetButton | null {
  if (status) {
    const isLabelTooLong = isNarrow && status.kind !== 'undo';
    return isLabelTooLong ? removeLabel(status.button) : status.button;
  }
  if (isNarrow) return null;
  const tap = createLinkTap(CAPTURE_URL);
  return removeLabel(createButton(t('widgets.addTask'), 'add', 'primary', tap));
}

export function createHeader(
  source: PaneSource,
  options: {
    view: View;
    taskCount: number | null;
    status: PaneStatus | null;
    isNarrow: boolean;
  },
): WidgetHeader {
  const { view, taskCount, status, isNarrow } = options;
  const titleTap = createNextViewTap(source);
  return {
    title: view.name,
    accessibilityLabel: titleTap
      ? t('widgets.nextView', { name: view.name })
      : view.name,
    titleTap,
    countLabel: status || taskCount === null ? null : String(taskCount),
    button: createHeaderButton(status, isNarrow),
  };
}
