import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useScrollProps } from '../../components/useScrollProps';
import type { QueryBlock } from '../../core/query/findQueryBlocks';
import { createImportCandidates } from '../../core/query/importCandidates';
import { createView } from '../../core/views/templates';
import { noticeShown } from '../../store/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectViews } from '../../store/settingsSlice';
import { addViews } from '../../store/settingsThunks';
import { selectTaskContext } from '../../store/taskSelectors';
import { spacing } from '../../theme/metrics';
import { CandidateCard } from './CandidateCard';

interface CandidatePickerProps {
  blocks: QueryBlock[];
  header: ReactNode;
}

export function CandidatePicker({ blocks, header }: CandidatePickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const views = useAppSelector(selectViews);
  const context = useAppSelector(selectTaskContext);
  const { contentContainerStyle } = useScrollProps();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const candidates = useMemo(
    () => createImportCandidates(blocks, views, context),
    [blocks, views, context],
  );
  const selection = candidates.filter(
    ({ key, status }) => status === 'importable' && selectedKeys.includes(key),
  );

  function toggleKey(key: string) {
    setSelectedKeys(keys =>
      keys.includes(key)
        ? keys.filter(otherKey => otherKey !== key)
        : [...keys, key],
    );
  }

  async function importSelection() {
    setIsSaving(true);
    const action = await dispatch(
      addViews(
        selection.map(({ name, query }) =>
          createView({ name, query, mode: 'query' }),
        ),
      ),
    );
    setIsSaving(false);
    if (addViews.rejected.match(action)) {
      dispatch(noticeShown({ message: action.error.message ?? '' }));
      return;
    }
    dispatch(
      noticeShown({
        message: t('viewEditor.import.done', { count: selection.length }),
      }),
    );
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          label={t('viewEditor.import.submit', { count: selection.length })}
          isDisabled={selection.length === 0}
          isLoading={isSaving}
          onPress={() => void importSelection()}
        />
      }
    >
      <FlatList
        data={candidates}
        extraData={selectedKeys}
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
            onToggle={() => toggleKey(item.key)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.lg },
  introduction: { paddingHorizontal: spacing.xs },
});
