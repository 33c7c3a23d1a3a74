import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { formatErrorMessage } from '../../i18n/errorMessages';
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
  const [form, setForm] = useState<ScopeForm | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isLoading = form === null && errorMessage === null;

  useEffect(() => {
    if (isLoading) {
      dispatch(loadScopeForm())
        .unwrap()
        .then(setForm, (error: unknown) =>
          setErrorMessage(formatErrorMessage(error)),
        );
    }
  }, [dispatch, isLoading]);

  if (form !== null) return children(form);
  return (
    <Screen header={<BarHeader title={t('setup.scope.title')} />}>
      {errorMessage === null ? (
        <Progress label={t('setup.scope.loading')} />
      ) : (
        <EmptyState
          icon="warning"
          tone="warning"
          title={t('setup.scope.loadFailed')}
          message={errorMessage}
          action={{
            label: t('common.retry'),
            onPress: () => setErrorMessage(null),
          }}
        />
      )}
    </Screen>
  );
}
