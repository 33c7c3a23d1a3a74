/** A day of the month, such as "15th", "last" or "2nd Tuesday". */
export interface MonthDay {
  /** 1-based; a negative value counts from the end of the month. */
  ordinal: number;
  /** If not null, `ordinal` counts only this weekday. */
  weekdayIndex: number | null;
}

export interface RecurrenceRule {
  unit: 'day' | 'week' | 'month' | 'year';
  interval: number;
  /** For the unit `week`. Ascending. */
  weekdayIndexes: number[];
  /** For the unit `year`. 1 is January. */
  months: number[];
  /** For the unit `month`, or with `months`. */
  monthDays: MonthDay[];
  /** "when done": the next date follows from the day of completion. */
  isBasedOnCompletion: boolean;
}
