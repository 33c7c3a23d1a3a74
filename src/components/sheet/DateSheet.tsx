import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { Calendar, type CalendarProps } from '../calendar/Calendar';
import { Sheet, type SheetProps } from './Sheet';

type DateSheetProps = Omit<CalendarProps, 'today'> &
  Pick<
    SheetProps,
    'isOpen' | 'title' | 'onClose' | 'onHidden' | 'children' | 'footer'
  >;

/** `children` appear above the calendar. A selection calls `onClose`, then `onSelect`. */
export function DateSheet({
  value,
  onSelect,
  children,
  ...sheetProps
}: DateSheetProps) {
  const today = useAppSelector(selectToday);
  return (
    <Sheet {...sheetProps}>
      {children}
      <Calendar
        value={value}
        today={today}
        onSelect={date => {
          sheetProps.onClose();
          onSelect(date);
        }}
      />
    </Sheet>
  );
}
