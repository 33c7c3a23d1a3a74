import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, CHIP_GAP } from '../../components/Chip';

interface SuggestionChipsProps {
  tags: string[];
  onSelect: (tag: string) => void;
}

export function SuggestionChips({ tags, onSelect }: SuggestionChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {tags.map(tag => (
        <Chip
          key={tag}
          icon="tag"
          label={tag.slice(1)}
          accessibilityLabel={t('capture.chips.suggestTag', { tag })}
          onPress={() => onSelect(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { columnGap: CHIP_GAP } });
