// English names that are syntax in notes and queries. Labels come from src/i18n.

/** Indexed as `getWeekdayIndex` counts: Monday first. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** The index in `names` of the name that starts like `word`, by up to three letters. */
export function findNameIndex(names: readonly string[], word = ''): number {
  const prefix = word.slice(0, 3).toLowerCase();
  return names.findIndex(name => name.toLowerCase().startsWith(prefix));
}

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "1st", "12th", "23rd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}
