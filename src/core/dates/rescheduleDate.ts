import type { RescheduleTarget } from '../tasks/types';
import { addDays, getStartOfWeek } from './isoDate';
import type { IsoDate } from './types';

export function getRescheduleDate(
  target: RescheduleTarget,
  today: IsoDate,
): IsoDate {
  switch (target) {
    case 'today':
      return today;
    case 'tomorrow':
      return addDays(today, 1);
    case 'next_week':
      return addDays(getStartOfWeek(today), 7);
  }
}
