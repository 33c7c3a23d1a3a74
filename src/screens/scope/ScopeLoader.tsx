import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { useLoadedValue } from '../../components/useLoadedValue';
import { useAppDispatch } from '../../store/hooks';
import { loadScopeForm, type ScopeForm } from '../../store/scopeThunks';

/** Shows the loading and error states, then the screen that `children` returns. */
export function ScopeLoader({
  children,
}: {
  children: (form: ScopeForm) => ReactNode;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useLoadedValue(() => dispatch(loadScopeForm()).unwrap());

  if (form.status === 'loaded') return children(form.value);
  return (
    <Screen header={<BarHeader title={t('setup.scope.title')} />}>
      {form.status === 'loading' ? (
        <Progress label={t('setup.scope.loading')} />
      ) : (
        <EmptyState
          icon="warning"
          tone="warning"
          title={t('setup.scope.loadFailed')}
          message={form.message}
          action={{ label: t('common.retry'), onPress: form.retry }}
        />
      )}
    </Screen>
  );
}
