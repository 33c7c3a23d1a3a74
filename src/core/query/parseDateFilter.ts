import type { IsoDate } from '../dates/types';
import type { DateField } from '../tasks/types';
import type { TaskFilter } from '../views/CompiledView';
import {
  combineWithOr,
  createDateFilter,
  negateFilter,
  type DateComparison,
} from '../views/filters';
import { InstructionError } from '../views/InstructionError';
import {
  createDateGetter,
  HAPPENS_FIELDS,
  hasInvalidDate,
} from '../views/taskProperties';
import { parseDateRange } from './parseDateRange';
import { suggestDateWord } from './suggestions';

type DateKeyword = DateField | 'happens';

const PRESENCE_PATTERN =
  /^(has|no) +(due|scheduled|start|created|done|cancelled|happens) +date$/;
const INVALID_DATE_PATTERN =
  /^(due|scheduled|start|created|done|cancelled) +date +is +invalid$/;
const COMPARISON_PATTERN =
  /^(due|scheduled|starts|created|done|cancelled|happens) +(?:(?:(on|in) +or +)?(before|after)\b *)?(.*)$/i;
const LEADING_PREPOSITION_PATTERN = /^(?:on|in) +/i;

/** An invalid date counts as present. */
function createPresenceFilter(keyword: DateKeyword): TaskFilter {
  if (keyword === 'happens') {
    return combineWithOr(HAPPENS_FIELDS.map(createPresenceFilter));
  }
  return task => task[keyword] !== null || hasInvalidDate(task, keyword);
}

function getComparison(direction = '', isInclusive: boolean): DateComparison {
  switch (direction.toLowerCase()) {
    case 'before':
      return isInclusive ? 'inOrBefore' : 'before';
    case 'after':
      return isInclusive ? 'inOrAfter' : 'after';
    default:
      return 'in';
  }
}

function parseComparison(text: string, today: IsoDate): TaskFilter | null {
  const [, keywordText, inclusiveWord, direction, dateText = ''] =
    COMPARISON_PATTERN.exec(text) ?? [];
  if (!keywordText) return null;
  if (dateText === '') throw new InstructionError('missing_value', text);
  // "in" is a preposition in "in next week", and part of the date in "in two weeks".
  const range =
    parseDateRange(dateText.replace(LEADING_PREPOSITION_PATTERN, ''), today) ??
    parseDateRange(dateText, today);
  if (!range) {
    throw new InstructionError(
      'invalid_date',
      dateText,
      suggestDateWord(dateText),
    );
  }
  const comparison = getComparison(direction, Boolean(inclusiveWord));
  const createFilter = (field: DateField) =>
    createDateFilter(createDateGetter(field), comparison, range);
  const keyword = keywordText.toLowerCase();
  if (keyword === 'happens') {
    return combineWithOr(HAPPENS_FIELDS.map(createFilter));
  }
  if (keyword === 'starts') {
    const lacksStartDate = negateFilter(createPresenceFilter('start'));
    return combineWithOr([lacksStartDate, createFilter('start')]);
  }
  return createFilter(keyword as DateField);
}

/** Returns `null` when `text` is not about a date field. */
export function parseDateFilter(
  text: string,
  today: IsoDate,
): TaskFilter | null {
  const lowerCaseText = text.toLowerCase();
  const [, verb, keyword] = PRESENCE_PATTERN.exec(lowerCaseText) ?? [];
  if (keyword) {
    const filter = createPresenceFilter(keyword as DateKeyword);
    return verb === 'has' ? filter : negateFilter(filter);
  }
  const [, field] = INVALID_DATE_PATTERN.exec(lowerCaseText) ?? [];
  if (field) return task => hasInvalidDate(task, field as DateField);
  return parseComparison(text, today);
}
