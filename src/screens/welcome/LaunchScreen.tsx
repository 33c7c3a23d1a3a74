import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { createStyleHook } from '../../theme/usePalette';

/** Continues the native launch screen until the stored vault is restored. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={useStyles().screen}
    >
      <AppLogo size={96} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
