import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateSheet } from '../../../components/sheet/DateSheet';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { isValidIsoDate } from '../../../core/dates/isoDate';
import {
  DATE_CONDITION_FIELDS,
  OPERATORS_BY_FIELD,
} from '../../../core/views/conditionFilter';
import {
  changeField,
  changeOperator,
  changeValue,
  createCondition,
  requiresValue,
} from '../../../core/views/editCondition';
import { isOneOf } from '../../../core/views/isOneOf';
import { CONDITION_FIELDS, type Condition } from '../../../core/views/types';
import {
  getOperatorLabel,
  getPropertyLabel,
} from '../../../i18n/conditionLabels';
import { createPropertyOption } from '../propertyOptions';
import { useValueOptions } from './useValueOptions';

export type ConditionPicker =
  | { kind: 'field' | 'operator' }
  | { kind: 'value' | 'calendar'; valueIndex: number };

interface ConditionPickersProps {
  /** Absent while the field of a new condition is chosen. */
  condition: Condition | undefined;
  picker: ConditionPicker | null;
  onPickerChange: (picker: ConditionPicker | null) => void;
  onChange: (condition: Condition) => void;
}

export function ConditionPickers({
  condition,
  picker,
  onPickerChange,
  onChange,
}: ConditionPickersProps) {
  const { t } = useTranslation();
  const field =
    condition && isOneOf(CONDITION_FIELDS, condition.field)
      ? condition.field
      : null;
  const valueOptions = useValueOptions(picker?.kind === 'value' ? field : null);
  const valueIndex = picker && 'valueIndex' in picker ? picker.valueIndex : 0;
  const value = [condition?.value].flat()[valueIndex] ?? '';
  const closePicker = () => onPickerChange(null);

  /** Continues to the value picker if `nextCondition` lacks its value. */
  function applyChange(nextCondition: Condition) {
    onChange(nextCondition);
    if (nextCondition.value === '' && requiresValue(nextCondition.operator)) {
      onPickerChange({ kind: 'value', valueIndex: 0 });
    }
  }

  const valueSheetProps = {
    title: condition
      ? t('viewEditor.conditions.valueTitle', {
          field: getPropertyLabel(condition.field),
          operator: getOperatorLabel(condition.field, condition.operator),
        })
      : '',
    onClose: closePicker,
    onSelect: (text: string) =>
      condition && onChange(changeValue(condition, valueIndex, text)),
  };

  return (
    <>
      <OptionSheet
        // A field of a newer release has no operators or values to offer.
        isOpen={picker !== null && (picker.kind === 'field' || field === null)}
        title={t('viewEditor.conditions.fieldTitle')}
        options={CONDITION_FIELDS.map(createPropertyOption)}
        selectedValue={field}
        onClose={closePicker}
        onSelect={nextField =>
          applyChange(
            condition
              ? changeField(condition, nextField)
              : createCondition(nextField),
          )
        }
      />
      <OptionSheet
        isOpen={picker?.kind === 'operator' && field !== null}
        title={getPropertyLabel(field ?? '')}
        options={
          field
            ? OPERATORS_BY_FIELD[field].map(operator => ({
                value: operator,
                label: getOperatorLabel(field, operator),
              }))
            : []
        }
        selectedValue={condition?.operator}
        onClose={closePicker}
        onSelect={operator =>
          condition && applyChange(changeOperator(condition, operator))
        }
      />
      <OptionSheet
        {...valueSheetProps}
        {...valueOptions}
        isOpen={picker?.kind === 'value' && field !== null}
        selectedValue={value}
        footer={
          isOneOf(DATE_CONDITION_FIELDS, field ?? '') && (
            <Button
              label={t('viewEditor.conditions.pickDate')}
              icon="calendar"
              variant="tonal"
              onPress={() => onPickerChange({ kind: 'calendar', valueIndex })}
            />
          )
        }
      />
      <DateSheet
        {...valueSheetProps}
        isOpen={picker?.kind === 'calendar'}
        value={isValidIsoDate(value) ? value : null}
      />
    </>
  );
}
