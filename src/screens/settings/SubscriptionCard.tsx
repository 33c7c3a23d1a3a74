import { View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/usePalette';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSubscriptionStatus } from '../../components/subscription/useSubscriptionStatus';

export function SubscriptionCard({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { title, detail } = useSubscriptionStatus();
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={styles.card}
    >
      <AppLogo size={44} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onPrimaryContainer">
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimaryContainer">
          {detail}
        </AppText>
      </View>
      <Icon name="chevronRight" color="onPrimaryContainer" size={18} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
