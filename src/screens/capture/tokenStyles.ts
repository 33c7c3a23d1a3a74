import type { IconName } from '../../components/Icon';
import type { TokenKind } from '../../core/capture/types';
import type { Tone } from '../../theme/colors';

/** In the order of the chips. A word's highlight has the tone of its chip. */
export const TOKEN_STYLES: Record<TokenKind, { icon: IconName; tone: Tone }> = {
  date: { icon: 'calendar', tone: 'primary' },
  tag: { icon: 'tag', tone: 'success' },
  priority: { icon: 'priority', tone: 'error' },
  repeat: { icon: 'repeat', tone: 'warning' },
};
