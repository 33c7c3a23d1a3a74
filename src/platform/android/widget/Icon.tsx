import { __iconData as calendarArrowUp } from 'lucide-react-native/icons/calendar-arrow-up';
import { __iconData as checkCheck } from 'lucide-react-native/icons/check-check';
import { __iconData as chevronsUpDown } from 'lucide-react-native/icons/chevrons-up-down';
import { __iconData as circleX } from 'lucide-react-native/icons/circle-x';
import { __iconData as clock } from 'lucide-react-native/icons/clock';
import { __iconData as fileText } from 'lucide-react-native/icons/file-text';
import { __iconData as folder } from 'lucide-react-native/icons/folder';
import { __iconData as layers } from 'lucide-react-native/icons/layers';
import { __iconData as lock } from 'lucide-react-native/icons/lock';
import { __iconData as plus } from 'lucide-react-native/icons/plus';
import { __iconData as refreshCw } from 'lucide-react-native/icons/refresh-cw';
import { __iconData as sun } from 'lucide-react-native/icons/sun';
import { __iconData as sunrise } from 'lucide-react-native/icons/sunrise';
import { __iconData as triangleExclamationPoint } from 'lucide-react-native/icons/triangle-exclamation-point';
import { __iconData as undo2 } from 'lucide-react-native/icons/undo-2';
import { __iconData as x } from 'lucide-react-native/icons/x';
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
  const shapes = ICON_DATA[name].node.map(([tagName, attributes]) => {
    const pairs = Object.entries(attributes).map(
      ([key, value]) => `${key}="${String(value)}"`,
    );
    return `<${tagName} ${pairs.join(' ')}/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" color="${color}" fill="none" stroke="${color}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">${shapes.join('')}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
