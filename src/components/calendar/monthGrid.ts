import { addDays, getStartOfWeek } from '../../core/dates/isoDate';
import type { IsoDate } from '../../core/dates/types';

const DAYS_PER_WEEK = 7;
/** Enough for any month, so the calendar's height is constant. */
const WEEK_COUNT = 6;

export function getStartOfMonth(date: IsoDate): IsoDate {
  return `${date.slice(0, 8)}01`;
}

/** The weeks of a month, Monday first. A day of another month is `null`. */
export function getMonthGrid(monthStart: IsoDate): (IsoDate | null)[][] {
  const gridStart = getStartOfWeek(monthStart);
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const date = addDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex);
      return getStartOfMonth(date) === monthStart ? date : null;
    }),
  );
}
