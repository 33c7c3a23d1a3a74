import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Code from 'lucide-react-native/icons/code';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  allDone: CheckCheck,
  arrowDown: ArrowDown,
  arrowUp: ArrowUp,
  back: ArrowLeft,
  calendar: Calendar,
  cancel: CircleX,
  capture: SquarePen,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  clock: Clock,
  close: X,
  code: Code,
  complete: CircleCheck,
  copy: Copy,
  dailyNote: CalendarDays,
  delete: Trash2,
  devices: MonitorSmartphone,
  directory: Folder,
  directoryOpen: FolderOpen,
  download: Download,
  drag: GripVertical,
  edit: SlidersHorizontal,
  error: CircleAlert,
  external: ArrowUpRight,
  filter: ListFilter,
  heading: Heading,
  inbox: Inbox,
  info: Info,
  link: Link,
  lock: Lock,
  mail: Mail,
  minus: Minus,
  more: Ellipsis,
  nextWeek: CalendarArrowUp,
  note: FileText,
  notes: Files,
  paste: ClipboardPaste,
  payment: CreditCard,
  power: Power,
  priority: Flag,
  privacy: ShieldCheck,
  queued: Clock,
  refresh: RefreshCw,
  repeat: Repeat,
  restore: RotateCcw,
  rows: Rows3,
  search: Search,
  settings: Settings2,
  share: Share,
  sort: ArrowDownUp,
  sparkles: Sparkles,
  switchView: ChevronsUpDown,
  tag: Hash,
  textSize: Type,
  today: Sun,
  tomorrow: Sunrise,
  undo: Undo2,
  views: Layers,
  warning: TriangleAlert,
  week: CalendarRange,
  widgets: LayoutGrid,
} as const;
