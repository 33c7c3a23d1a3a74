import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { cancelSetup } from '../../store/sessionThunks';
import { LoginItemOffer } from './LoginItemOffer';
import { ScopeEditor } from './ScopeEditor';
import { ScopeLoader } from './ScopeLoader';

export function SetupScreen({ navigation }: RootScreenProps<'Setup'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        void dispatch(cancelSetup());
      }),
    [dispatch, navigation],
  );

  return (
    <ScopeLoader>
      {form => (
        <ScopeEditor
          form={form}
          banner={
            form.prefillSource && (
              <Banner
                tone="success"
                icon="sparkles"
                message={t(`setup.scope.prefill.${form.prefillSource}`)}
              />
            )
          }
        >
          <LoginItemOffer />
        </ScopeEditor>
      )}
    </ScopeLoader>
  );
}
