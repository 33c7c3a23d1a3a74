import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { CodeBlock } from '../../components/CodeBlock';
import { Touchable } from '../../components/Touchable';
import { removeNoteExtension } from '../../core/paths';
import type { ImportCandidate } from '../../core/query/importCandidates';
import { formatQueryError } from '../../i18n/viewLabels';
import { spacing } from '../../theme/metrics';

const MAXIMUM_QUERY_LINE_COUNT = 6;

interface CandidateCardProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

export function CandidateCard({
  candidate,
  isSelected,
  onToggle,
}: CandidateCardProps) {
  const { t } = useTranslation();
  const { name, query, paths, status, error } = candidate;
  const [firstPath = ''] = paths;
  const path = removeNoteExtension(firstPath);
  const source =
    paths.size > 1
      ? t('viewEditor.import.source', { path, count: paths.size - 1 })
      : path;
  const card = (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {source}
          </AppText>
        </View>
        {status === 'importable' && <Checkbox checked={isSelected} />}
        {status === 'imported' && (
          <Badge label={t('viewEditor.import.imported')} tone="success" />
        )}
      </View>
      <CodeBlock numberOfLines={MAXIMUM_QUERY_LINE_COUNT}>{query}</CodeBlock>
      {error && (
        <AppText variant="message" color="warning">
          {formatQueryError(error)}
        </AppText>
      )}
    </Card>
  );
  if (status !== 'importable') return card;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${name}, ${source}`}
      accessibilityHint={query}
      onPress={onToggle}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
