import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { formatField } from '../../core/tasks/fieldSyntax';
import { useAppSelector } from '../../store/hooks';
import type { ScopeValues } from '../../store/scopeThunks';
import { selectToday } from '../../store/sessionSlice';
import { spacing } from '../../theme/metrics';

interface TaskSyntaxFieldsProps {
  values: ScopeValues;
  onChange: (change: Partial<ScopeValues>) => void;
}

const FORMATS = ['emoji', 'dataview'] as const;

export function TaskSyntaxFields({ values, onChange }: TaskSyntaxFieldsProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const exampleLine = [
    '- [ ]',
    values.globalFilter?.trim(),
    t('setup.scope.exampleTask'),
    formatField('due', today, values.defaultFormat),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      <SectionLabel>{t('setup.scope.globalFilter')}</SectionLabel>
      <TextField
        label={t('setup.scope.globalFilter')}
        placeholder={t('setup.scope.globalFilterPlaceholder')}
        value={values.globalFilter ?? ''}
        onChangeText={text => onChange({ globalFilter: text || null })}
        returnKeyType="done"
        isClearable
        isCode
        isLabelHidden
      />
      <SectionLabel>{t('setup.scope.format')}</SectionLabel>
      <Card style={styles.formatCard}>
        <SegmentedControl
          label={t('setup.scope.format')}
          options={FORMATS.map(format => ({
            value: format,
            label: t(`setup.scope.formats.${format}`),
          }))}
          value={values.defaultFormat}
          onChange={defaultFormat => onChange({ defaultFormat })}
        />
        <AppText variant="code" color="onSurfaceVariant" style={styles.example}>
          {exampleLine}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  formatCard: { gap: 10, padding: spacing.md },
  example: { paddingHorizontal: 6 },
});
