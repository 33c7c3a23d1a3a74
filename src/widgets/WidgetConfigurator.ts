import type { View } from '../core/views/types';
import type { WidgetModel } from './WidgetModel';

export interface WidgetConfiguration {
  /** Empty before the vault is set up. */
  views: View[];
  /** The selected view of each pane; empty if there are no views. */
  viewIds: string[];
  hasWidgetAccess: boolean;
}

/** Configures one Android widget. Apple's systems draw their own form. */
export interface WidgetConfigurator {
  loadConfiguration(): Promise<WidgetConfiguration>;
  loadPreview(viewId: string, height: number): Promise<WidgetModel | null>;
  /** Draws the widget and closes the screen, then opens `url` if given. */
  saveConfiguration(viewIds: string[], url?: string): Promise<void>;
  /** Closes the screen. The launcher removes a widget that is being added. */
  cancelConfiguration(): void;
}
