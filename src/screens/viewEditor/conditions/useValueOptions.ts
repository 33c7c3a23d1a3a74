import type { OptionListProps } from '../../../components/sheet/OptionList';
import type { IsoDate } from '../../../core/dates/types';
import { stripMarkdown } from '../../../core/markdown/plainText';
import { parseDateRange } from '../../../core/query/parseDateRange';
import { isTag } from '../../../core/tasks/tags';
import { PRIORITIES } from '../../../core/tasks/types';
import { STATUS_VALUES } from '../../../core/views/conditionFilter';
import type { ConditionField } from '../../../core/views/types';
import { t } from '../../../i18n';
import { getValueLabel } from '../../../i18n/conditionLabels';
import { formatDayAndMonth, formatShortDate } from '../../../i18n/dateLabels';
import type { RootState } from '../../../store/createStore';
import { useAppSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/sessionSlice';
import {
  selectDirectories,
  selectHeadings,
  selectTags,
} from '../../../store/taskSelectors';

type ValueOptions = Pick<
  OptionListProps<string>,
  'options' | 'parseTypedValue' | 'searchPlaceholder'
>;

/** Stored as written, in the date syntax of queries. */
const DATE_PRESETS = [
  'today',
  'tomorrow',
  'in 3 days',
  'in 1 week',
  'in 1 month',
  'this week',
  'next week',
  'this month',
  'yesterday',
  '1 week ago',
  'last week',
];
const NO_VALUES: string[] = [];

function selectVaultValues(state: RootState, field: ConditionField | null) {
  if (field === 'tag') return selectTags(state);
  if (field === 'path') return selectDirectories(state);
  return field === 'heading' ? selectHeadings(state) : NO_VALUES;
}

function describeDatePreset(text: string, today: IsoDate): string | undefined {
  const range = parseDateRange(text, today);
  if (!range) return undefined;
  if (range.start === range.end) return formatShortDate(range.start, today);
  return t('viewEditor.conditions.dateRange', {
    start: formatDayAndMonth(range.start, today),
    end: formatDayAndMonth(range.end, today),
  });
}

function parseTag(text: string): string | null {
  const tag = getValueLabel('tag', text);
  return isTag(tag) ? tag : null;
}

/** The choices of the value picker for `field`; none while `field` is `null`. */
export function useValueOptions(field: ConditionField | null): ValueOptions {
  const today = useAppSelector(selectToday);
  const vaultValues = useAppSelector(state => selectVaultValues(state, field));
  switch (field) {
    case null:
      return { options: [] };
    case 'status':
    case 'priority':
      return {
        options: (field === 'status' ? STATUS_VALUES : PRIORITIES).map(
          value => ({
            value,
            label: getValueLabel(field, value),
            detail: value === 'open' ? t('viewEditor.details.open') : undefined,
          }),
        ),
      };
    case 'tag':
      return {
        options: vaultValues.map(value => ({ value, label: value })),
        parseTypedValue: parseTag,
        searchPlaceholder: t('viewEditor.conditions.placeholders.tag'),
      };
    case 'path':
    case 'heading':
    case 'text':
      return {
        options: vaultValues.map(value =>
          field === 'path'
            ? { value: `${value}/`, label: value, icon: 'directory' }
            : { value, label: stripMarkdown(value) },
        ),
        parseTypedValue: text => text,
        searchPlaceholder: t(`viewEditor.conditions.placeholders.${field}`),
      };
    default:
      return {
        options: DATE_PRESETS.map(value => ({
          value,
          label: value,
          detail: describeDatePreset(value, today),
        })),
        parseTypedValue: text =>
          parseDateRange(text.toLowerCase(), today) && text.toLowerCase(),
        searchPlaceholder: t('viewEditor.conditions.placeholders.date'),
      };
  }
}
