import type { ClickActionProps } from 'react-native-android-widget';
import type { WidgetTap } from '../../../widgets/WidgetModel';

export function getClickProps(
  tap: WidgetTap | null,
  accessibilityLabel: string,
): ClickActionProps {
  if (tap === null) return {};
  return tap.kind === 'link'
    ? {
        clickAction: 'OPEN_URI',
        clickActionData: { uri: tap.url },
        accessibilityLabel,
      }
    : {
        clickAction: 'HANDLE_TAP',
        clickActionData: { payload: tap.payload },
        accessibilityLabel,
      };
}
