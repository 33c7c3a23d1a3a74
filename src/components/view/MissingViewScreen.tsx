import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { BarHeader } from '../ScreenHeader';

/** For a link to a view that has been deleted. */
export function MissingViewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<BarHeader />}>
      <EmptyState
        icon="views"
        title={t('tasks.list.missingTitle')}
        message={t('tasks.list.missingMessage')}
        action={{
          label: t('tasks.list.showViews'),
          onPress: () =>
            navigation.dispatch(
              StackActions.popTo('Home', { screen: 'Views' }),
            ),
        }}
      />
    </Screen>
  );
}
