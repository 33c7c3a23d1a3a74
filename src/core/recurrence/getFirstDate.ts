import { addDays, getDateParts } from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import { getNextDate } from './getNextDate';
import type { RecurrenceRule } from './types';

/** The first date of a new task: `startDate`, or the next day that `rule` names. */
export function getFirstDate(
  rule: RecurrenceRule,
  startDate: IsoDate,
): IsoDate | null {
  const everyPeriodRule = { ...rule, interval: 1 };
  const namesDays = rule.weekdayIndexes.length + rule.monthDays.length > 0;
  if (namesDays) return getNextDate(everyPeriodRule, addDays(startDate, -1));
  const isInNamedMonth =
    rule.months.length === 0 ||
    rule.months.includes(getDateParts(startDate).month);
  return isInNamedMonth ? startDate : getNextDate(everyPeriodRule, startDate);
}
