import type { View } from '../../core/views/types';
import type { TapOrigin } from '../intents';
import type { PaneState } from '../paneState';
import type { PendingAction } from '../queue/PendingAction';
import type { ViewContent } from '../snapshots/ViewContent';

type VaultStatus = 'ready' | 'unreachable' | 'delegated';

/** All that a pane's model depends on besides its layout and the time. */
export interface PaneSource {
  origin: TapOrigin;
  views: View[];
  /** `null` if the configured view was deleted. */
  selection: { view: View; content: ViewContent } | null;
  panel: PaneState['panel'];
  /** The vault's actions from every pane, oldest first. */
  actions: PendingAction[];
  vaultStatus: VaultStatus;
}

/** A state that replaces the content of the whole widget. */
export type BlockingState =
  'notSubscribed' | 'noVault' | 'vaultUnreachable' | 'loading' | 'noViews';
