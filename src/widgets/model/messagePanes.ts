import type { IsoDate } from '../../core/dates/types';
import { addDays } from '../../core/dates/isoDate';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/dateLabels';
import { createLinkTap, HOME_URL, PAYWALL_URL } from '../links';
import type { DayContent } from '../snapshots/ViewContent';
import type { MessagePane, WidgetHeader, WidgetIcon } from '../WidgetModel';
import type { BlockingState } from './PaneSource';

const STATE_ICONS = {
  notSubscribed: 'lock',
  noVault: 'directory',
  vaultUnreachable: 'warning',
  loading: 'refresh',
  noViews: 'views',
  deletedView: 'views',
  invalidQuery: 'warning',
} satisfies Record<string, WidgetIcon>;

export function getStateUrl(state: BlockingState): string {
  return state === 'notSubscribed' ? PAYWALL_URL : HOME_URL;
}

export function createStatePane(
  state: keyof typeof STATE_ICONS,
  tap: MessagePane['tap'],
): MessagePane {
  return {
    kind: 'message',
    header: null,
    icon: STATE_ICONS[state],
    title: t(`widgets.states.${state}.title`),
    detail: t(`widgets.states.${state}.detail`),
    tap,
  };
}

export function createBlockingPane(state: BlockingState): MessagePane {
  return createStatePane(state, createLinkTap(getStateUrl(state)));
}

function describeNextDay(days: DayContent[], today: IsoDate): string | null {
  const nextDay = days.find(day => day.date > today && day.taskCount > 0);
  if (!nextDay) return null;
  return nextDay.date === addDays(today, 1)
    ? t('widgets.nextTomorrow')
    : t('widgets.nextDate', {
        date: formatRelativeDate(nextDay.date, today, 'long'),
      });
}

export function createAllDonePane(
  header: WidgetHeader,
  days: DayContent[],
  today: IsoDate,
): MessagePane {
  return {
    kind: 'message',
    header,
    icon: 'allDone',
    title: t('widgets.allDone'),
    detail: describeNextDay(days, today),
    tap: null,
  };
}
