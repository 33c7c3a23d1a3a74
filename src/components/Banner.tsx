import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/metrics';
import { PINNED_MAX_FONT_SCALE } from '../theme/typography';
import { useIsStackedLayout } from '../theme/useLayout';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type BannerTone = Exclude<Tone, 'inverse'>;

const TONE_ICONS: Record<BannerTone, IconName> = {
  neutral: 'info',
  primary: 'info',
  success: 'complete',
  warning: 'warning',
  error: 'error',
};

interface BannerProps {
  tone: BannerTone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  message,
  icon = TONE_ICONS[tone],
  action,
}: BannerProps) {
  const colors = usePalette();
  const isStacked = useIsStackedLayout();
  const { foreground, container } = TONE_COLORS[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={foreground} size={20} />
      <View style={[styles.body, !isStacked && styles.row]}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant="message"
          color={foreground}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={[styles.action, isStacked && styles.stackedAction]}
          >
            <AppText
              maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
              variant="label"
              color={foreground}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    borderRadius: radius.tile,
  },
  body: { flex: 1, alignItems: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 14,
  },
  stackedAction: {
    alignItems: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
});
