import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateSheet } from '../../components/sheet/DateSheet';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { RescheduleButtons } from '../../components/task/RescheduleButtons';
import { isNumericTag } from '../../core/capture/findTokens';
import { normalizeRecurrence } from '../../core/recurrence/normalizeRecurrence';
import { parseRecurrence } from '../../core/recurrence/parseRecurrence';
import { isTag } from '../../core/tasks/tags';
import { PRIORITIES } from '../../core/tasks/types';
import { formatRepeatLabel } from '../../i18n/captureLabels';
import { getPriorityLabel } from '../../i18n/taskLabels';
import { useAppSelector } from '../../store/hooks';
import { selectTags } from '../../store/taskSelectors';
import type { PickerTarget } from './FieldChips';

interface FieldPickersProps {
  target: PickerTarget | null;
  /** Receives the words that stand for the picked value; `''` removes it. */
  onPick: (words: string) => void;
  onClose: () => void;
  onHidden: () => void;
}

const COMMON_RULES = [
  'every day',
  'every weekday',
  'every week',
  'every 2 weeks',
  'every month',
  'every year',
];

function parseTypedTag(text: string): string | null {
  const tag = `#${text.replace(/^#/, '').replace(/\s+/g, '-')}`;
  return isTag(tag) && !isNumericTag(tag) ? tag : null;
}

function parseTypedRule(text: string): string | null {
  const rule = `every ${text.replace(/^every\s+/i, '')}`;
  return parseRecurrence(rule) && normalizeRecurrence(rule);
}

/** The sheets behind the chips. Each edits the draft's words, as typing would. */
export function FieldPickers({
  target,
  onPick,
  onClose,
  onHidden,
}: FieldPickersProps) {
  const { t } = useTranslation();
  const vaultTags = useAppSelector(selectTags);
  const tagOptions = useMemo(
    () =>
      vaultTags.flatMap(tag =>
        isNumericTag(tag) ? [] : { value: tag, label: tag },
      ),
    [vaultTags],
  );
  const value = target?.token?.value ?? null;
  const rules = new Set(value ? [...COMMON_RULES, value] : COMMON_RULES);

  function pickAndClose(words: string) {
    onClose();
    onPick(words);
  }

  function getSheetProps(kind: PickerTarget['kind']) {
    return {
      isOpen: target?.kind === kind,
      title: t(`capture.chips.${kind}`),
      footer: kind !== 'priority' && value !== null && (
        <Button
          label={t(`capture.removeField.${kind}`)}
          variant="neutral"
          onPress={() => pickAndClose('')}
        />
      ),
      onClose,
      onHidden,
    };
  }

  return (
    <>
      <DateSheet {...getSheetProps('date')} value={value} onSelect={onPick}>
        <RescheduleButtons
          onSelect={dateTarget => pickAndClose(dateTarget.replace('_', ' '))}
        />
      </DateSheet>
      <OptionSheet
        {...getSheetProps('tag')}
        options={tagOptions}
        selectedValue={value}
        searchPlaceholder={t('capture.tagPlaceholder')}
        parseTypedValue={parseTypedTag}
        onSelect={onPick}
      />
      <OptionSheet
        {...getSheetProps('priority')}
        options={PRIORITIES.map(priority => ({
          value: priority,
          label: getPriorityLabel(priority),
        }))}
        selectedValue={value ?? 'none'}
        onSelect={priority => onPick(priority === 'none' ? '' : `!${priority}`)}
      />
      <OptionSheet
        {...getSheetProps('repeat')}
        options={[...rules].map(rule => ({
          value: rule,
          label: formatRepeatLabel(rule),
        }))}
        selectedValue={value}
        searchPlaceholder={t('capture.repeatPlaceholder')}
        parseTypedValue={parseTypedRule}
        onSelect={onPick}
      />
    </>
  );
}
