import { NativeModules } from 'react-native';
import { createWidgetController } from '../src/platform/android/createWidgetController';
import { widgetHost } from '../src/platform/android/widgetHost';
import type { WidgetInstance } from '../src/platform/android/widgetRequest';
import { createTemplateView } from '../src/i18n/viewLabels';
import type { VaultAccess } from '../src/vault/VaultFs';
import { writeWidgetEntitlement } from '../src/widgets/widgetEntitlement';
import { TRIAL_ENTITLEMENT } from './createTestServices';
import { createTestVault } from './createTestVault';

interface WidgetNode {
  props: {
    text?: string;
    accessibilityLabel?: string;
    clickAction?: string;
    clickActionData?: Record<string, unknown>;
  };
  children?: WidgetNode[];
}

type WidgetTrees = Record<'light' | 'dark', WidgetNode>;

// The library binds to its native module on import, and only on Android.
jest.mock('react-native-android-widget', () => {
  const { NativeModules: modules, Platform } =
    jest.requireActual('react-native');
  Object.assign(modules, { AndroidWidget: {}, WidgetSchedulerAndroid: {} });
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const library = jest.requireActual('react-native-android-widget');
  platform.restore();
  return library;
});

export const MEDIUM_WIDGET = { widgetId: 1, width: 364, height: 170 };

function flattenTree(node: WidgetNode): WidgetNode[] {
  return [node, ...(node.children ?? []).flatMap(flattenTree)];
}

/** A launcher that holds the trees which the library sends to Java. */
export async function createAndroidLauncher(
  files: Record<string, string>,
  {
    widgets = [MEDIUM_WIDGET] as WidgetInstance[],
    entitlement = TRIAL_ENTITLEMENT,
  } = {},
) {
  const views = [
    { ...createTemplateView('today'), id: 'today' },
    { ...createTemplateView('thisWeek'), id: 'week' },
  ];
  const { vault, vaultFs, appGroupStore, clock, getConfig } = createTestVault(
    files,
    { views },
  );
  const environment = {
    appGroupStore,
    clock,
    getVaultAccess: jest.fn(async (): Promise<VaultAccess> => ({
      status: 'ready',
      vault,
    })),
  };
  const treesById = new Map<number, WidgetTrees>();
  Object.assign(NativeModules.AndroidWidget, {
    getWidgetInfo: async () => widgets,
    drawWidgetById: (trees: WidgetTrees, _name: string, widgetId: number) =>
      treesById.set(widgetId, trees),
  });
  const host = {
    listWidgets: widgetHost.listWidgets,
    drawWidget: jest.fn(widgetHost.drawWidget),
    scheduleUpdate: jest.fn(),
    showMessage: jest.fn(),
  };
  const billing = { currentEntitlement: jest.fn(async () => entitlement) };
  const controller = createWidgetController(environment, host, billing);
  const [widgetInfo] = widgets;

  function getNodes(widgetId = widgetInfo.widgetId) {
    return flattenTree(treesById.get(widgetId)!.light);
  }
  function getTexts(widgetId?: number) {
    return getNodes(widgetId).flatMap(node => node.props.text ?? []);
  }
  function getTapArea(labelPrefix: string) {
    const node = getNodes().find(
      ({ props }) =>
        props.clickAction && props.accessibilityLabel?.startsWith(labelPrefix),
    );
    if (!node) throw new Error(`No tap area has labelPrefix "${labelPrefix}"`);
    return node.props;
  }
  function tapArea(labelPrefix: string) {
    const { clickActionData } = getTapArea(labelPrefix);
    return controller.handleTask({
      widgetAction: 'WIDGET_CLICK',
      widgetInfo,
      clickActionData,
    });
  }
  function updateWidgets() {
    return controller.handleTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo });
  }

  // The app caches the settings during setup.
  await getConfig();
  await writeWidgetEntitlement(appGroupStore, entitlement);
  await controller.handleTask({ widgetAction: 'WIDGET_ADDED', widgetInfo });
  return {
    ...environment,
    environment,
    vaultFs,
    host,
    billing,
    controller,
    treesById,
    getTexts,
    getTapArea,
    tapArea,
    updateWidgets,
  };
}
