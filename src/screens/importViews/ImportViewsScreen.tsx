import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import type { QueryBlock } from '../../core/query/findQueryBlocks';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { loadQueryBlocks } from '../../store/noteThunks';
import { CandidatePicker } from './CandidatePicker';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; message: string }
  | { status: 'loaded'; blocks: QueryBlock[] };

export function ImportViewsScreen({
  navigation,
}: RootScreenProps<'ImportViews'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    dispatch(loadQueryBlocks())
      .unwrap()
      .then(
        blocks => setState({ status: 'loaded', blocks }),
        ({ message }: Error) => setState({ status: 'failed', message }),
      );
  }, [dispatch, state.status]);

  const header = <BarHeader title={t('viewEditor.import.title')} />;
  if (state.status === 'loaded' && state.blocks.length > 0) {
    return <CandidatePicker blocks={state.blocks} header={header} />;
  }
  return (
    <Screen header={header}>
      {state.status === 'loading' && (
        <Progress label={t('viewEditor.import.loading')} />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="warning"
          tone="warning"
          title={t('viewEditor.import.failedTitle')}
          message={state.message}
          action={{
            label: t('common.retry'),
            onPress: () => setState({ status: 'loading' }),
          }}
        />
      )}
      {state.status === 'loaded' && (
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
