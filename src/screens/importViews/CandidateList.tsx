import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useScrollProps } from '../../components/useScrollProps';
import type { ImportCandidate } from '../../core/query/importCandidates';
import { spacing } from '../../theme/metrics';
import { CandidateCard } from './CandidateCard';

interface CandidateListProps {
  candidates: readonly ImportCandidate[];
  selection: readonly ImportCandidate[];
  onToggle: (key: string) => void;
}

export function CandidateList({
  candidates,
  selection,
  onToggle,
}: CandidateListProps) {
  const { t } = useTranslation();
  const { contentContainerStyle } = useScrollProps();
  return (
    <FlatList
      data={candidates}
      keyExtractor={candidate => `query ${candidate.key}`}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      ListHeaderComponent={
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          style={styles.introduction}
        >
          {t('viewEditor.import.introduction')}
        </AppText>
      }
      renderItem={({ item }) => (
        <CandidateCard
          candidate={item}
          isSelected={selection.includes(item)}
          onToggle={() => onToggle(item.key)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  introduction: { paddingHorizontal: spacing.xs },
});
