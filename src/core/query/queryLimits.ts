/** In UTF-16 code units. */
export const MAXIMUM_QUERY_LENGTH = 10_000;
/** Of delimiters and `NOT` in one Boolean line. */
export const MAXIMUM_NESTING_DEPTH = 32;
export const MAXIMUM_GROUP_LEVEL_COUNT = 8;
/** Each `group by tags` multiplies a task's rows by its tag count. */
export const MAXIMUM_TAG_LEVEL_COUNT = 2;
export const MAXIMUM_REGEX_LENGTH = 500;
export const MAXIMUM_DATE_TEXT_LENGTH = 100;
