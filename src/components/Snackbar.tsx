import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, shadows, sizes, spacing } from '../theme/metrics';
import {
  COMPACT_MAX_FONT_SCALE,
  PINNED_MAX_FONT_SCALE,
} from '../theme/typography';
import { useIsStackedLayout } from '../theme/useLayout';
import { createStyleHook } from '../theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface SnackbarProps {
  message: string;
  actions?: readonly { label: string; onPress: () => void }[];
  onDismiss: () => void;
}

const MAX_INLINE_MESSAGE_LENGTH = 64;

export function Snackbar({ message, actions = [], onDismiss }: SnackbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const hasOwnLine =
    actions.length > 0 &&
    (isStacked || message.length > MAX_INLINE_MESSAGE_LENGTH);
  useAnnouncement(message);
  return (
    <View style={styles.bar}>
      <AppText
        role="status"
        variant="secondary"
        color="inverseOnSurface"
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
        style={[styles.message, hasOwnLine && styles.fullWidthMessage]}
      >
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map(action => (
          <Touchable
            key={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText
              variant="label"
              color="inversePrimary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color="inverseOnSurface"
          size={18}
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.button,
    paddingLeft: 18,
    borderRadius: radius.tile,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: 15 },
  fullWidthMessage: {
    flexBasis: '100%',
    paddingRight: spacing.lg,
    paddingBottom: 0,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
}));
