import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { addMonths, getDateParts } from '../../core/dates/isoDate';
import type { IsoDate } from '../../core/dates/types';
import {
  formatLongDate,
  formatMonthAndYear,
  getWeekdayNames,
} from '../../i18n/dateLabels';
import { radius, sizes, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { getMonthGrid, getStartOfMonth } from './monthGrid';

export interface CalendarProps {
  value: IsoDate | null;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function Calendar({ value, today, onSelect }: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A past `value` would open a month whose days are all overdue.
  const [monthStart, setMonthStart] = useState(() =>
    getStartOfMonth(value !== null && value > today ? value : today),
  );

  function changeMonth(monthOffset: number) {
    const nextMonthStart = addMonths(monthStart, monthOffset);
    setMonthStart(nextMonthStart);
    AccessibilityInfo.announceForAccessibility(
      formatMonthAndYear(nextMonthStart),
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.month}
        >
          {formatMonthAndYear(monthStart)}
        </AppText>
        <IconButton
          icon="chevronLeft"
          label={t('common.calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevronRight"
          label={t('common.calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {getWeekdayNames('short').map(name => (
          <AppText
            key={name}
            variant="badge"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {name}
          </AppText>
        ))}
      </View>
      {getMonthGrid(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} style={styles.cell} />
            ) : (
              <CalendarDay
                key={date}
                date={date}
                value={value}
                today={today}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function CalendarDay({
  date,
  value,
  today,
  onSelect,
}: CalendarProps & { date: IsoDate }) {
  const styles = useStyles();
  const isSelected = date === value;
  const unselectedColor = date < today ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLongDate(date, today)}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant={isSelected || date === today ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {getDateParts(date).day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs, textAlign: 'center' },
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
