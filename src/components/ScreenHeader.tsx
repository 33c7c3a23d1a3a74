import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleHeaderProps {
  title: string;
  /** A short line above the title. */
  overline?: string;
  actions?: ReactNode;
}

/** The large title of a tab. */
export function TitleHeader({ title, overline, actions }: TitleHeaderProps) {
  return (
    <View style={styles.titleHeader}>
      <View style={styles.titleText}>
        {!!overline && (
          <AppText
            variant="captionStrong"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

interface BarHeaderProps {
  title?: string;
  leadingIcon?: 'back' | 'close';
  /** Overrides the screen-reader label "Back" or "Close". */
  leadingLabel?: string;
  /** Defaults to `navigation.goBack`. */
  onLeadingPress?: () => void;
  /** Buttons with a label. */
  actions?: ReactNode;
  /** `IconButton`s, whose touch targets extend into the screen margin. */
  iconActions?: ReactNode;
}

/** The bar of a pushed screen. */
export function BarHeader({
  title,
  leadingIcon = 'back',
  leadingLabel,
  onLeadingPress,
  actions,
  iconActions,
}: BarHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.barHeader}>
      <IconButton
        icon={leadingIcon}
        label={leadingLabel ?? t(`common.${leadingIcon}`)}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={styles.barTitle}>
        {!!title && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {iconActions}
      {actions && <View style={styles.barActions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  titleHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 74,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titleText: { flex: 1, alignSelf: 'flex-end' },
  barHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  barTitle: { flex: 1 },
  barActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
});
