import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
  type PathConfigMap,
} from '@react-navigation/native';
import type { RootStackParamList } from './types';

const URL_PREFIX = 'checkline://';

/** `OpenNote` has no screen: the app forwards that link to the notes app. */
type LinkParamList = RootStackParamList & { OpenNote: undefined };

const LINK_CONFIG: { screens: PathConfigMap<LinkParamList> } = {
  screens: {
    Home: {
      screens: { Views: 'views', Capture: 'capture', Settings: 'settings' },
    },
    TaskList: 'views/:viewId',
    ViewEditor: 'view-editor/:viewId?',
    ImportViews: 'import',
    Search: 'search',
    Scope: 'settings/scope',
    CaptureDestination: 'settings/capture',
    Privacy: 'settings/privacy',
    About: 'settings/about',
    AddWidget: 'widgets',
    Paywall: 'paywall',
    OpenNote: 'open-note',
  },
};

export type Link =
  | { kind: 'navigate'; action: NavigationAction }
  | { kind: 'openNote'; path: string; heading: string | null };

/** Returns `null` if `url` names no screen, or repeats a query parameter. */
export function parseLink(url: string): Link | null {
  const state = url.startsWith(URL_PREFIX)
    ? getStateFromPath(url.slice(URL_PREFIX.length), LINK_CONFIG)
    : undefined;
  const rootRoute = state?.routes[0];
  if (!state || !rootRoute) {
    return null;
  }
  const route = rootRoute.state?.routes[0] ?? rootRoute;
  const params: Record<string, string | null | undefined> = { ...route.params };
  if (Object.values(params).some(Array.isArray)) {
    return null;
  }
  if (route.name === 'OpenNote') {
    return params.path
      ? { kind: 'openNote', path: params.path, heading: params.heading ?? null }
      : null;
  }
  const action = getActionFromState(state, LINK_CONFIG);
  return action ? { kind: 'navigate', action } : null;
}
