import { getDayDifference } from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import type { Priority, Task } from '../tasks/types';

const PRIORITY_SCORES: Record<Priority, number> = {
  highest: 9,
  high: 6,
  medium: 3.9,
  none: 1.95,
  low: 0,
  lowest: -1.8,
};
const SCHEDULED_SCORE = 5;
const NOT_STARTED_SCORE = -3;

/** Rises linearly from 2.4, two weeks ahead, to 12, one week overdue. */
function getDueScore(overdueDayCount: number): number {
  if (overdueDayCount >= 7) return 12;
  if (overdueDayCount < -14) return 12 * 0.2;
  return 12 * (((overdueDayCount + 14) * 0.8) / 21 + 0.2);
}

/** Returns a function that computes the Tasks plugin's urgency score on `today`. */
export function createUrgencyGetter(today: IsoDate): (task: Task) => number {
  const dueScoresByDate = new Map<IsoDate, number>();
  return ({ due, scheduled, start, priority }) => {
    let urgency = 0;
    if (due !== null) {
      urgency =
        dueScoresByDate.get(due) ?? getDueScore(getDayDifference(today, due));
      dueScoresByDate.set(due, urgency);
    }
    if (scheduled !== null && scheduled <= today) urgency += SCHEDULED_SCORE;
    if (start !== null && start > today) urgency += NOT_STARTED_SCORE;
    return urgency + PRIORITY_SCORES[priority];
  };
}
