import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { LoginItemRow } from '../../components/LoginItemRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../components/ServicesContext';
import { Stepper } from '../../components/Stepper';
import {
  selectDevicePrefs,
  setRowCount,
  setTextSize,
} from '../../store/devicePrefsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectVaultName } from '../../store/sessionSlice';
import { chooseVault } from '../../store/sessionThunks';
import {
  MAX_ROW_COUNT,
  MIN_ROW_COUNT,
  TEXT_SIZES,
} from '../../widgets/widgetPrefs';

export function DeviceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { loginItem } = useServices();
  const vaultName = useAppSelector(selectVaultName);
  const { textSize, rowCount } = useAppSelector(selectDevicePrefs);
  const textSizeOptions = TEXT_SIZES.map(size => ({
    value: size,
    label: t(`settings.textSizes.${size}`).charAt(0),
    accessibilityLabel: t(`settings.textSizes.${size}`),
  }));
  return (
    <>
      <SectionLabel>{t('settings.deviceSection')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="directory"
          label={t('settings.vault')}
          value={vaultName}
          onPress={() => void dispatch(chooseVault())}
        />
        <ListRow
          icon="textSize"
          label={t('settings.textSize')}
          detail={t('settings.textSizeDetail')}
          control={
            <SegmentedControl
              isCompact
              label={t('settings.textSize')}
              options={textSizeOptions}
              value={textSize}
              onChange={size => void dispatch(setTextSize(size))}
            />
          }
        />
        <ListRow
          icon="rows"
          label={t('settings.rowCount')}
          control={
            <Stepper
              label={t('settings.rowCount')}
              value={rowCount}
              min={MIN_ROW_COUNT}
              max={MAX_ROW_COUNT}
              onChange={count => void dispatch(setRowCount(count))}
            />
          }
        />
        <ListRow
          icon="widgets"
          label={t('subscription.addWidget.title')}
          onPress={() => navigation.navigate('AddWidget')}
        />
        {loginItem && <LoginItemRow loginItem={loginItem} />}
      </ListCard>
    </>
  );
}
