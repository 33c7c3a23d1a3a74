import { buildLucideSvg } from '@lucide/icons/build';
import calendarArrowUp from '@lucide/icons/icons/calendar-arrow-up';
import checkCheck from '@lucide/icons/icons/check-check';
import chevronsUpDown from '@lucide/icons/icons/chevrons-up-down';
import circleX from '@lucide/icons/icons/circle-x';
import clock from '@lucide/icons/icons/clock';
import fileText from '@lucide/icons/icons/file-text';
import folder from '@lucide/icons/icons/folder';
import layers from '@lucide/icons/icons/layers';
import lock from '@lucide/icons/icons/lock';
import plus from '@lucide/icons/icons/plus';
import refreshCw from '@lucide/icons/icons/refresh-cw';
import sun from '@lucide/icons/icons/sun';
import sunrise from '@lucide/icons/icons/sunrise';
import triangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import undo2 from '@lucide/icons/icons/undo-2';
import x from '@lucide/icons/icons/x';
import { SvgWidget, type HexColor } from 'react-native-android-widget';
import type { WidgetIcon } from '../../../widgets/WidgetModel';

/** The data of the icons in theme/icons.ts, whose components need React. */
const ICON_DATA = {
  add: plus,
  allDone: checkCheck,
  cancel: circleX,
  close: x,
  directory: folder,
  lock,
  nextWeek: calendarArrowUp,
  note: fileText,
  queued: clock,
  refresh: refreshCw,
  switchView: chevronsUpDown,
  today: sun,
  tomorrow: sunrise,
  undo: undo2,
  views: layers,
  warning: triangleExclamationPoint,
};

interface IconProps {
  name: WidgetIcon | 'switchView';
  color: HexColor;
  size: number;
}

export function Icon({ name, color, size }: IconProps) {
  const svg = buildLucideSvg(ICON_DATA[name], { color, strokeWidth: 2.2 });
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
