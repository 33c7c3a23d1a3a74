import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useServices } from '../../components/ServicesContext';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/metrics';

const APP_STORE_TERMS_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';
const PLAY_TERMS_URL = 'https://play.google.com/about/play-terms/';

function LegalLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        style={styles.linkText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function LegalNotice() {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'subscription.paywall',
  });
  const navigation = useNavigation();
  const { platform, linkOpener } = useServices();
  const termsUrl =
    platform === 'android' ? PLAY_TERMS_URL : APP_STORE_TERMS_URL;
  return (
    <View>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        style={styles.renewal}
      >
        {t('renewal')}
      </AppText>
      <View style={styles.links}>
        <LegalLink
          label={t('terms')}
          onPress={() => void linkOpener.openUrl(termsUrl)}
        />
        <LegalLink
          label={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  renewal: { textAlign: 'center' },
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.lg,
  },
  link: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  linkText: { textDecorationLine: 'underline' },
});
