import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip, CHIP_GAP } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { isValidIsoDate } from '../../../core/dates/isoDate';
import { DATE_CONDITION_FIELDS } from '../../../core/views/conditionFilter';
import { requiresValue } from '../../../core/views/editCondition';
import { isOneOf } from '../../../core/views/isOneOf';
import type { Condition, QueryError } from '../../../core/views/types';
import {
  getOperatorLabel,
  getPropertyLabel,
  getValueLabel,
} from '../../../i18n/conditionLabels';
import { formatDayAndMonth } from '../../../i18n/dateLabels';
import { formatQueryErrorCause } from '../../../i18n/viewLabels';
import { useAppSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/sessionSlice';
import { ChipRow } from '../ChipRow';
import type { ConditionPicker } from './ConditionPickers';

interface ConditionRowProps {
  condition: Condition;
  /** 1-based. */
  number: number;
  error: QueryError | undefined;
  onOpenPicker: (picker: ConditionPicker) => void;
  onRemove: () => void;
}

export function ConditionRow({
  condition: { field, operator, value },
  number,
  error,
  onOpenPicker,
  onRemove,
}: ConditionRowProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const values = requiresValue(operator) || value !== '' ? [value].flat() : [];

  function formatValue(text: string): string {
    if (text === '') return t('viewEditor.conditions.chooseValue');
    return isOneOf(DATE_CONDITION_FIELDS, field) && isValidIsoDate(text)
      ? formatDayAndMonth(text, today)
      : getValueLabel(field, text);
  }

  function getLabelProps(
    part: 'field' | 'operator' | 'value' | 'endValue',
    label: string,
  ) {
    const key = `viewEditor.conditions.${part}Label` as const;
    return { label, accessibilityLabel: t(key, { number, label }) };
  }

  return (
    <>
      <ChipRow
        removeLabel={t('viewEditor.conditions.remove', { number })}
        onRemove={onRemove}
      >
        <Chip
          {...getLabelProps('field', getPropertyLabel(field))}
          onPress={() => onOpenPicker({ kind: 'field' })}
        />
        <Chip
          {...getLabelProps('operator', getOperatorLabel(field, operator))}
          onPress={() => onOpenPicker({ kind: 'operator' })}
        />
        {values.map((text, valueIndex) => (
          <View key={valueIndex} style={styles.value}>
            {valueIndex > 0 && (
              <AppText variant="message" color="onSurfaceVariant">
                {t('viewEditor.conditions.rangeSeparator')}
              </AppText>
            )}
            <Chip
              {...getLabelProps(
                valueIndex > 0 ? 'endValue' : 'value',
                formatValue(text),
              )}
              tone={error ? 'warning' : 'primary'}
              onPress={() => onOpenPicker({ kind: 'value', valueIndex })}
            />
          </View>
        ))}
      </ChipRow>
      {error && error.code !== 'missing_value' && (
        <FieldError message={formatQueryErrorCause(error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CHIP_GAP,
    maxWidth: '100%',
  },
});
