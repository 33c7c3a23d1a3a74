import type { IsoDate } from '../core/dates/types';
import {
  MAXIMUM_GROUP_LEVEL_COUNT,
  MAXIMUM_NESTING_DEPTH,
  MAXIMUM_QUERY_LENGTH,
  MAXIMUM_TAG_LEVEL_COUNT,
} from '../core/query/queryLimits';
import { splitStatements } from '../core/query/statements';
import { stripMarkdown } from '../core/markdown/plainText';
import {
  createView,
  VIEW_TEMPLATES,
  type TemplateId,
} from '../core/views/templates';
import type {
  GroupLabel,
  QueryError,
  TaskGroup,
  View,
} from '../core/views/types';
import { describeCondition } from './conditionLabels';
import { formatRelativeDate } from './dateLabels';
import { t } from './index';
import { getPriorityLabel, getStatusLabel } from './taskLabels';

const MAXIMUM_QUOTED_LENGTH = 60;

export interface GroupHeading {
  /** Empty when the view has no grouping. */
  text: string;
  tone: 'neutral' | 'error';
  /** A date badge for this date would repeat the heading. */
  date: IsoDate | null;
}

function formatLabel(label: GroupLabel, today: IsoDate): string {
  switch (label.kind) {
    case 'date':
      return label.date === null
        ? t('views.groups.noDate', {
            dateName: t(`views.dateNames.${label.property}`),
          })
        : formatRelativeDate(label.date, today, 'long');
    case 'invalidDate':
      return t('views.groups.invalidDate', {
        dateName: t(`views.dateNames.${label.property}`),
      });
    case 'overdue':
      return t('views.groups.overdue');
    case 'priority':
      return t('dates.task.priorityDescription', {
        priority: getPriorityLabel(label.priority),
      });
    case 'statusType':
      return t(`views.statusTypes.${label.statusType}`);
    case 'status':
      return getStatusLabel(label.isOpen ? 'todo' : 'done');
    case 'recurring':
      return t(
        label.isRecurring
          ? 'views.groups.recurring'
          : 'views.groups.notRecurring',
      );
    case 'urgency':
      return t('views.groups.urgency', { urgency: label.urgency.toFixed(2) });
    case 'directory':
      return label.path || t('views.groups.topLevel');
    case 'heading':
      return stripMarkdown(label.heading);
    case 'backlink':
      return t('views.groups.backlink', {
        noteName: label.noteName,
        heading: stripMarkdown(label.heading),
      });
    case 'text':
      return label.text;
    case 'absent':
      return t(`views.groups.absent.${label.property}`);
  }
}

export function formatGroupLabel(
  { labels }: Pick<TaskGroup, 'labels'>,
  today: IsoDate,
): GroupHeading {
  const isOverdue = labels.some(label => label.kind === 'overdue');
  return {
    text: labels.map(label => formatLabel(label, today)).join(' · '),
    tone: isOverdue ? 'error' : 'neutral',
    date: labels.find(label => label.kind === 'date')?.date ?? null,
  };
}

export function summarizeView(view: View): string {
  if (view.mode === 'query') {
    const count = splitStatements(view.query ?? '').length;
    return t('views.summary.query', { count });
  }
  if (view.conditions.length === 0) return t('views.summary.allOpen');
  const conditions = view.conditions
    .map(describeCondition)
    .join(
      t(
        view.combinator === 'any'
          ? 'views.summary.anySeparator'
          : 'views.summary.allSeparator',
      ),
    );
  const summary =
    view.combinator === 'none'
      ? t('views.summary.none', { conditions })
      : conditions;
  return summary.charAt(0).toUpperCase() + summary.slice(1);
}

/** The cause and the suggestion, without the location. */
export function formatQueryErrorCause(error: QueryError): string {
  const { code, text, suggestion } = error;
  const message = t(`views.errors.${code}`, {
    text:
      text.length > MAXIMUM_QUOTED_LENGTH
        ? `${text.slice(0, MAXIMUM_QUOTED_LENGTH)}…`
        : text,
    maximumLength: MAXIMUM_QUERY_LENGTH,
    maximumDepth: MAXIMUM_NESTING_DEPTH,
    maximumTagLevelCount: MAXIMUM_TAG_LEVEL_COUNT,
    maximumLevelCount: MAXIMUM_GROUP_LEVEL_COUNT,
  });
  return suggestion === null
    ? message
    : t('views.errorWithSuggestion', { message, suggestion });
}

export function formatQueryError(error: QueryError): string {
  const message = formatQueryErrorCause(error);
  if (error.code === 'query_too_long' && error.source === 'query')
    return message;
  return t(`views.errorLocations.${error.source}`, {
    lineNumber: error.lineNumber,
    message,
  });
}

export function createTemplateView(templateId: TemplateId): View {
  return createView({
    name: t(`views.templates.${templateId}`),
    ...VIEW_TEMPLATES[templateId],
  });
}
