import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Condition } from '../../../core/views/types';
import { spacing } from '../../../theme/metrics';
import type { FormCardProps } from '../useViewDraft';
import { ConditionPickers, type ConditionPicker } from './ConditionPickers';
import { ConditionRow } from './ConditionRow';

const COMBINATORS = ['all', 'any', 'none'] as const;

export function ConditionsCard({ view, errors, onChange }: FormCardProps) {
  const { t } = useTranslation();
  const { conditions } = view;
  const [picker, setPicker] = useState<ConditionPicker | null>(null);
  // Equals `conditions.length` while a new condition is chosen.
  const [editedIndex, setEditedIndex] = useState(0);

  function openPicker(index: number, nextPicker: ConditionPicker) {
    setEditedIndex(index);
    setPicker(nextPicker);
  }

  function setEditedCondition(condition: Condition) {
    const nextConditions = [...conditions];
    nextConditions[editedIndex] = condition;
    onChange({ conditions: nextConditions });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('viewEditor.conditions.combinator')}
        </AppText>
        <SegmentedControl
          label={t('viewEditor.conditions.combinator')}
          options={COMBINATORS.map(value => ({
            value,
            label: t(`viewEditor.conditions.combinators.${value}`),
          }))}
          value={view.combinator}
          onChange={combinator => onChange({ combinator })}
          isCompact
        />
      </View>
      {conditions.length === 0 && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {t('viewEditor.conditions.empty')}
        </AppText>
      )}
      {conditions.map((condition, index) => (
        <ConditionRow
          key={index}
          condition={condition}
          number={index + 1}
          error={errors.find(
            error =>
              error.source === 'condition' && error.lineNumber === index + 1,
          )}
          onOpenPicker={nextPicker => openPicker(index, nextPicker)}
          onRemove={() =>
            onChange({
              conditions: conditions.filter(
                (_, otherIndex) => otherIndex !== index,
              ),
            })
          }
        />
      ))}
      <Button
        label={t('viewEditor.conditions.add')}
        icon="add"
        variant="text"
        size="compact"
        onPress={() => openPicker(conditions.length, { kind: 'field' })}
        style={styles.addButton}
      />
      <ConditionPickers
        condition={conditions[editedIndex]}
        picker={picker}
        onPickerChange={setPicker}
        onChange={setEditedCondition}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: 6,
  },
  hint: { marginTop: 6 },
  addButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
