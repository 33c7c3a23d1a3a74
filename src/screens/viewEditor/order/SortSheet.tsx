import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { Sheet } from '../../../components/sheet/Sheet';
import { DATE_CONDITION_FIELDS } from '../../../core/views/conditionFilter';
import {
  CONDITION_SORT_KEYS,
  MAXIMUM_SORT_RULE_COUNT,
} from '../../../core/views/conditionOrder';
import { isOneOf } from '../../../core/views/isOneOf';
import type { SortRule } from '../../../core/views/types';
import { getPropertyLabel } from '../../../i18n/conditionLabels';
import { spacing } from '../../../theme/metrics';
import { ChipRow } from '../ChipRow';
import { createPropertyOption } from '../propertyOptions';

interface SortSheetProps {
  isOpen: boolean;
  rules: SortRule[];
  onChange: (rules: SortRule[]) => void;
  onClose: () => void;
}

function getValueKind(key: string): 'date' | 'rank' | 'text' {
  if (key === 'priority' || key === 'urgency') return 'rank';
  return key === 'created' || isOneOf(DATE_CONDITION_FIELDS, key)
    ? 'date'
    : 'text';
}

export function SortSheet({
  isOpen,
  rules,
  onChange,
  onClose,
}: SortSheetProps) {
  const { t } = useTranslation();
  // Equals `rules.length` while the key of a new rule is chosen.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const availableKeys = CONDITION_SORT_KEYS.filter(key =>
    rules.every((rule, index) => rule.key !== key || index === editedIndex),
  );

  function setRule(index: number, rule: SortRule) {
    const nextRules = [...rules];
    nextRules[index] = rule;
    onChange(nextRules);
  }

  function renderRule({ key, dir }: SortRule, index: number) {
    const number = index + 1;
    const keyLabel = getPropertyLabel(key);
    const directionLabel = t(
      `viewEditor.sort.directions.${getValueKind(key)}.${dir}`,
    );
    return (
      <ChipRow
        key={index}
        removeLabel={t('viewEditor.sort.remove', { number })}
        onRemove={() =>
          onChange(rules.filter((_, otherIndex) => otherIndex !== index))
        }
      >
        <Chip
          label={keyLabel}
          accessibilityLabel={t('viewEditor.sort.keyLabel', {
            number,
            label: keyLabel,
          })}
          onPress={() => setEditedIndex(index)}
        />
        <Chip
          label={directionLabel}
          accessibilityLabel={t('viewEditor.sort.directionLabel', {
            number,
            label: directionLabel,
          })}
          icon="sort"
          tone="primary"
          onPress={() =>
            setRule(index, { key, dir: dir === 'asc' ? 'desc' : 'asc' })
          }
        />
      </ChipRow>
    );
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && editedIndex === null}
        title={t('viewEditor.sort.title')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <View>
          {rules.length === 0 && (
            <AppText color="onSurfaceVariant">
              {t('viewEditor.sort.explanation')}
            </AppText>
          )}
          {rules.map(renderRule)}
          {rules.length < MAXIMUM_SORT_RULE_COUNT && (
            <Button
              label={t('viewEditor.sort.add')}
              icon="add"
              variant="text"
              size="compact"
              onPress={() => setEditedIndex(rules.length)}
              style={styles.addButton}
            />
          )}
        </View>
      </Sheet>
      <OptionSheet<string>
        isOpen={editedIndex !== null}
        title={t('viewEditor.sort.keyTitle')}
        options={availableKeys.map(createPropertyOption)}
        selectedValue={rules[editedIndex ?? 0]?.key}
        onSelect={key => setRule(editedIndex ?? 0, { key, dir: 'asc' })}
        onClose={() => setEditedIndex(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
