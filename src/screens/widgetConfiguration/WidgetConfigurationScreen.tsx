import { I18nextProvider, useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Progress } from '../../components/Progress';
import { ScreenFrame, useBottomInset } from '../../components/ScreenFrame';
import { TitleHeader } from '../../components/ScreenHeader';
import { i18n } from '../../i18n';
import { spacing } from '../../theme/metrics';
import { useIsDark } from '../../theme/usePalette';
import { HOME_URL, PAYWALL_URL } from '../../widgets/links';
import type { WidgetConfigurator } from '../../widgets/WidgetConfigurator';
import { useWidgetConfiguration } from './useWidgetConfiguration';
import { ViewChoices } from './ViewChoices';
import { ViewPreview } from './ViewPreview';

interface ScreenProps {
  configurator: WidgetConfigurator;
}

function ConfigurationForm({ configurator }: ScreenProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const {
    configuration,
    errorMessage,
    isSaving,
    selectView,
    saveConfiguration,
  } = useWidgetConfiguration(configurator);
  const firstViewId = configuration?.viewIds[0];
  const hasViews = !!configuration?.views.length;
  return (
    <ScreenFrame>
      <TitleHeader
        overline={t('common.appName')}
        title={t('android.configuration.title')}
        actions={
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => configurator.cancelConfiguration()}
          />
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        {!configuration && !errorMessage && (
          <Progress label={t('common.loading')} />
        )}
        {firstViewId && (
          <ViewPreview configurator={configurator} viewId={firstViewId} />
        )}
        {configuration && !hasViews && (
          <EmptyState
            icon="views"
            title={t('widgets.states.noViews.title')}
            message={t('android.configuration.noViews')}
            action={{
              variant: 'tonal',
              label: t('android.configuration.openApp'),
              onPress: () => saveConfiguration(HOME_URL),
            }}
          />
        )}
        {hasViews && !configuration.hasWidgetAccess && (
          <Banner
            tone="warning"
            icon="lock"
            message={t('android.configuration.needsSubscription')}
            action={{
              label: t('android.configuration.subscribe'),
              onPress: () => saveConfiguration(PAYWALL_URL),
            }}
          />
        )}
        {hasViews && (
          <ViewChoices configuration={configuration} onSelect={selectView} />
        )}
      </ScrollView>
      <View
        style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}
      >
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        <Button
          label={t('common.save')}
          isDisabled={!configuration}
          isLoading={isSaving}
          onPress={() => saveConfiguration()}
        />
      </View>
    </ScreenFrame>
  );
}

/** The root of the activity that an Android launcher opens for a widget. */
export function WidgetConfigurationScreen({ configurator }: ScreenProps) {
  const isDark = useIsDark();
  return (
    <SafeAreaProvider>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <I18nextProvider i18n={i18n}>
        <ConfigurationForm configurator={configurator} />
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
