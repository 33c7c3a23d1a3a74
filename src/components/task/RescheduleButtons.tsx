import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRescheduleDate } from '../../core/dates/rescheduleDate';
import type { RescheduleTarget } from '../../core/tasks/types';
import { formatDayAndMonth, formatShortDate } from '../../i18n/dateLabels';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { radius, spacing } from '../../theme/metrics';
import { useIsStackedLayout } from '../../theme/useLayout';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const BUTTONS = [
  { target: 'today', icon: 'today', formatDate: formatDayAndMonth },
  { target: 'tomorrow', icon: 'tomorrow', formatDate: formatDayAndMonth },
  { target: 'next_week', icon: 'nextWeek', formatDate: formatShortDate },
] as const;

interface RescheduleButtonsProps {
  onSelect: (target: RescheduleTarget) => void;
}

export function RescheduleButtons({ onSelect }: RescheduleButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const today = useAppSelector(selectToday);
  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      {BUTTONS.map(({ target, icon, formatDate }) => {
        const label = t(`tasks.actions.${target}`);
        const dateLabel = formatDate(getRescheduleDate(target, today));
        return (
          <Touchable
            key={target}
            aria-label={label}
            accessibilityHint={dateLabel}
            onPress={() => onSelect(target)}
            style={[
              styles.button,
              isStacked ? styles.stackedButton : styles.equalWidth,
            ]}
          >
            <Icon name={icon} color="onPrimaryContainer" />
            <AppText variant="label" color="onPrimaryContainer">
              {label}
            </AppText>
            <AppText variant="caption" color="onPrimaryContainer">
              {dateLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.primaryContainer,
  },
  stackedButton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  equalWidth: { flex: 1 },
}));
