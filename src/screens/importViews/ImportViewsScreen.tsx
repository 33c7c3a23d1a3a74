import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { useLoadedValue } from '../../components/useLoadedValue';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { loadQueryBlocks } from '../../store/noteThunks';
import { CandidatePicker } from './CandidatePicker';

export function ImportViewsScreen({
  navigation,
}: RootScreenProps<'ImportViews'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const blocks = useLoadedValue(() => dispatch(loadQueryBlocks()).unwrap());

  const header = <BarHeader title={t('viewEditor.import.title')} />;
  if (blocks.status === 'loaded' && blocks.value.length > 0) {
    return <CandidatePicker blocks={blocks.value} header={header} />;
  }
  return (
    <Screen header={header}>
      {blocks.status === 'loading' && (
        <Progress label={t('viewEditor.import.loading')} />
      )}
      {blocks.status === 'failed' && (
        <EmptyState
          icon="warning"
          tone="warning"
          title={t('viewEditor.import.failedTitle')}
          message={blocks.message}
          action={{ label: t('common.retry'), onPress: blocks.retry }}
        />
      )}
      {blocks.status === 'loaded' && (
        <EmptyState
          icon="code"
          title={t('viewEditor.import.emptyTitle')}
          message={t('viewEditor.import.emptyMessage')}
          action={{
            label: t('viewList.newView'),
            icon: 'add',
            onPress: () => navigation.replace('ViewEditor'),
          }}
        />
      )}
    </Screen>
  );
}
