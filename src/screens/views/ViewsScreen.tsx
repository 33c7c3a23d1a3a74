import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScanStatus } from '../../components/ScanStatus';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/ScreenHeader';
import { useVaultRefreshControl } from '../../components/useVaultRefreshControl';
import { formatLongDate } from '../../i18n/dateLabels';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { selectViews } from '../../store/settingsSlice';
import { NoViews } from './NoViews';
import { NoteProblemsBanner } from './NoteProblemsBanner';
import { AutoScrollView } from './reorder/AutoScrollView';
import { SettingsProblemBanner } from './SettingsProblemBanner';
import { ViewCards } from './ViewCards';

export function ViewsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const hasViews = useAppSelector(state => selectViews(state).length > 0);
  const refreshControl = useVaultRefreshControl();
  const newViewAction = {
    icon: 'add',
    label: t('viewList.newView'),
    onPress: () => navigation.navigate('ViewEditor'),
  } as const;
  return (
    <Screen
      isScrollable={false}
      overlay={hasViews && <FloatingButton {...newViewAction} />}
      header={
        <TitleHeader
          title={t('viewList.title')}
          overline={formatLongDate(today)}
          actions={
            <>
              <IconButton
                icon="search"
                label={t('viewList.search')}
                onPress={() => navigation.navigate('Search')}
              />
              <IconButton
                icon="widgets"
                label={t('viewList.addWidget')}
                onPress={() => navigation.navigate('AddWidget')}
              />
            </>
          }
        />
      }
    >
      <AutoScrollView refreshControl={refreshControl}>
        <SettingsProblemBanner />
        <NoteProblemsBanner />
        <ScanStatus />
        {hasViews ? <ViewCards /> : <NoViews action={newViewAction} />}
        <ListCard>
          <ListRow
            icon="download"
            label={t('viewList.importViews')}
            detail={t('viewList.importDetail')}
            onPress={() => navigation.navigate('ImportViews')}
          />
        </ListCard>
      </AutoScrollView>
    </Screen>
  );
}
