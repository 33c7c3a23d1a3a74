import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/**
 * Query of `checkline://capture`. `url` and `title` describe a web page,
 * `messageId` and `title` a mail message, and `text` shared words.
 */
export interface CaptureParams {
  text?: string;
  url?: string;
  title?: string;
  messageId?: string;
  /** Explains why a Mac command could not read the selected mail message. */
  notice?: 'mail_permission_denied';
}

export type HomeTabParamList = {
  Views: undefined;
  Capture: CaptureParams | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  /** The Scope form during setup. */
  Setup: undefined;
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Scope: undefined;
  TaskList: { viewId: string };
  /** Without `viewId`, the editor creates a view. */
  ViewEditor: { viewId?: string } | undefined;
  ImportViews: undefined;
  Search: undefined;
  CaptureDestination: undefined;
  AddWidget: undefined;
  Paywall: undefined;
  Privacy: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
