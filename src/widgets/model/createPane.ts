import { toIsoDate } from '../../core/dates/isoDate';
import { t } from '../../i18n';
import { getDateBadge } from '../../i18n/taskLabels';
import { formatQueryError } from '../../i18n/viewLabels';
import { createIntentTap } from '../intents';
import { createLinkTap, createViewUrl } from '../links';
import { findDay } from '../snapshots/ViewContent';
import type { ActionPane, MessagePane, WidgetPane } from '../WidgetModel';
import { createButtonRows } from './buttonRows';
import { createButton, createTaskButtons, removeLabel } from './buttons';
import { getDisplayRows } from './displayRows';
import { createHeader, createNextViewTap } from './header';
import type { PaneLayout } from './layout';
import { createListItems } from './listItems';
import {
  createAllDonePane,
  createBlockingPane,
  createStatePane,
} from './messagePanes';
import type { PaneSource } from './PaneSource';
import { getPaneStatus, type PaneStatus } from './paneStatus';
import { getRowText } from './taskRow';

function createActionPane(
  { origin, panel }: PaneSource,
  layout: PaneLayout,
  time: number,
): ActionPane | null {
  if (panel === null || time >= panel.closesAt) return null;
  const { task, revision } = panel;
  const { moveButtons, otherButtons } = createTaskButtons(
    origin,
    task,
    revision,
  );
  const closeTap = createIntentTap(origin, { kind: 'closePanel' });
  return {
    kind: 'actions',
    title: getRowText(task),
    badge: layout.isNarrow ? null : getDateBadge(task, toIsoDate(time)),
    closeButton: removeLabel(
      createButton(t('widgets.actions.close'), 'close', 'neutral', closeTap),
    ),
    buttonRows: createButtonRows(moveButtons, otherButtons, layout),
  };
}

/** A refusal that the header has no room to state takes the whole pane. */
function createRefusalPane(
  status: PaneStatus | null,
  { isNarrow }: PaneLayout,
): MessagePane | null {
  if (status?.kind !== 'refusal') return null;
  if (!isNarrow && status.cause === null) return null;
  return {
    kind: 'message',
    header: null,
    icon: status.button.icon,
    title: status.button.label,
    detail: status.cause,
    tap: status.button.tap,
  };
}

function createViewPane(
  source: PaneSource,
  layout: PaneLayout,
  time: number,
  status: PaneStatus | null,
): WidgetPane {
  if (source.selection === null) {
    return createStatePane('deletedView', createNextViewTap(source));
  }
  const { view, content } = source.selection;
  const viewTap = createLinkTap(createViewUrl(view.id));
  const headerOptions = { view, status, isNarrow: layout.isNarrow };
  if (content.status === 'invalid') {
    const pane = createStatePane('invalidQuery', viewTap);
    const [error] = content.errors;
    return {
      ...pane,
      header: createHeader(source, { ...headerOptions, taskCount: null }),
      detail: error && !layout.isNarrow ? formatQueryError(error) : pane.detail,
    };
  }

  const today = toIsoDate(time);
  const day = content.status === 'ready' && findDay(content.days, today);
  if (!day) {
    const isUnreachable = source.vaultStatus === 'unreachable';
    return createBlockingPane(isUnreachable ? 'vaultUnreachable' : 'loading');
  }
  const { taskCount } = day;
  const header = createHeader(source, { ...headerOptions, taskCount });
  const displayRows = getDisplayRows(
    source,
    day,
    time,
    layout.guaranteedRowCount,
  );
  if (displayRows.rows.length === 0) {
    return createAllDonePane(header, content.days, today);
  }
  const { items, footerCount } = createListItems(displayRows, layout, {
    source,
    revision: content.revision,
    today,
  });
  const label = t('widgets.moreCount', { taskCount: footerCount });
  const footer = footerCount > 0 ? { label, tap: viewTap } : null;
  return { kind: 'list', header, items, footer };
}

export function createPane(
  source: PaneSource,
  layout: PaneLayout,
  time: number,
): WidgetPane {
  const status = getPaneStatus(source, time);
  return (
    createActionPane(source, layout, time) ??
    createRefusalPane(status, layout) ??
    createViewPane(source, layout, time, status)
  );
}
