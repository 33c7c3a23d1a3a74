import { addDays, getStartOfDayTime, toIsoDate } from '../core/dates/isoDate';
import { t } from '../i18n';
import { readCachedConfig } from '../vault/settings/vaultConfig';
import { createDueView } from './dueView';
import { createLinkTap, HOME_URL } from './links';
import type { MenuBarModel } from './MenuBarModel';
import { createButton, createTaskButtons } from './model/buttons';
import {
  countHiddenTasks,
  getDisplayRows,
  type DisplayRow,
} from './model/displayRows';
import { formatDueTitle } from './model/lockScreenModel';
import type { BlockingState, PaneSource } from './model/PaneSource';
import { getPaneStatus, getUndoEndTimes } from './model/paneStatus';
import { getRowBadge, getRowText, type RowContext } from './model/taskRow';
import { MENU_BAR_PANE_KEY } from './paneState';
import { readActions } from './queue/ActionRecord';
import { loadViewContent } from './snapshots/loadViewContent';
import { findDay } from './snapshots/ViewContent';
import type { WidgetEnvironment } from './WidgetEnvironment';
import type { WidgetButton } from './WidgetModel';
import { MAX_ROW_COUNT } from './widgetPrefs';

function createBlockedMenu(
  state: BlockingState,
  reloadTime: number,
): MenuBarModel {
  const title = t(`widgets.states.${state}.title`);
  return { countLabel: '', title, items: [], buttons: [], reloadTime };
}

function createItem(
  row: DisplayRow,
  context: RowContext,
): MenuBarModel['items'][number] {
  const { source, revision } = context;
  const buttons =
    row.targetTask &&
    createTaskButtons(source.origin, row.targetTask, revision);
  return {
    text: getRowText(row.task),
    badge: getRowBadge(row, context, null),
    status: row.task.status,
    buttons: buttons
      ? [
          buttons.completeButton,
          ...buttons.moveButtons,
          ...buttons.otherButtons,
        ]
      : [],
  };
}

function createMenuButtons(
  source: PaneSource,
  hiddenCount: number,
  time: number,
): WidgetButton[] {
  const buttons: WidgetButton[] = [];
  if (hiddenCount > 0) {
    const label = t('widgets.moreCount', { taskCount: hiddenCount });
    buttons.push(
      createButton(label, 'views', 'neutral', createLinkTap(HOME_URL)),
    );
  }
  const status = getPaneStatus(source, time);
  if (status) {
    const cause = status.kind === 'refusal' ? status.cause : null;
    buttons.push({ ...status.button, label: cause ?? status.button.label });
  }
  return buttons;
}

/** The due tasks from the cache, which the vault watcher keeps up to date. */
export async function getMenuBarModel(
  environment: WidgetEnvironment,
): Promise<MenuBarModel> {
  const { appGroupStore: store, clock } = environment;
  const time = clock.getTime();
  const today = toIsoDate(time);
  const midnightTime = getStartOfDayTime(addDays(today, 1));
  const config = await readCachedConfig(store);
  const { status: vaultStatus } = await environment.getVaultAccess();
  if (config === null || vaultStatus === 'none') {
    return createBlockedMenu('noVault', midnightTime);
  }

  const actions = await readActions(store, config.vaultId);
  const view = createDueView();
  const content = await loadViewContent(
    { store, config, today, shouldRefill: false },
    view,
  );
  const day = content.status === 'ready' && findDay(content.days, today);
  if (!day) return createBlockedMenu('loading', midnightTime);

  const source: PaneSource = {
    origin: { vaultId: config.vaultId, paneKey: MENU_BAR_PANE_KEY },
    views: [view],
    selection: { view, content },
    panel: null,
    actions,
    vaultStatus,
  };
  const displayRows = getDisplayRows(source, day, time, MAX_ROW_COUNT);
  const visibleRows = displayRows.rows.slice(0, MAX_ROW_COUNT);
  const hiddenCount = countHiddenTasks(displayRows, visibleRows);
  const context = { source, revision: content.revision, today };
  return {
    countLabel: day.taskCount > 0 ? String(day.taskCount) : '',
    title: formatDueTitle(day.taskCount),
    items: visibleRows.map(row => createItem(row, context)),
    buttons: createMenuButtons(source, hiddenCount, time),
    reloadTime: Math.min(midnightTime, ...getUndoEndTimes(source, time)),
  };
}
