import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { QueryBlock } from '../../core/query/findQueryBlocks';
import { createImportCandidates } from '../../core/query/importCandidates';
import { createView } from '../../core/views/templates';
import { noticeShown } from '../../store/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectViews } from '../../store/settingsSlice';
import { addViews } from '../../store/settingsThunks';
import { selectTaskContext } from '../../store/taskSelectors';
import { CandidateList } from './CandidateList';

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
      dispatch(noticeShown(action.error));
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
      <CandidateList
        candidates={candidates}
        selection={selection}
        onToggle={toggleKey}
      />
    </Screen>
  );
}
