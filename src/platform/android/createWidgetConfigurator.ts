import { Linking } from 'react-native';
import { hasWidgetAccess } from '../../billing/entitlement';
import { readCachedConfig } from '../../vault/settings/vaultConfig';
import { getTimeline } from '../../widgets/getTimeline';
import { getPaneIndexes } from '../../widgets/model/createModel';
import { getPaneKey, updatePaneState } from '../../widgets/paneState';
import type { WidgetConfigurator } from '../../widgets/WidgetConfigurator';
import { readWidgetEntitlement } from '../../widgets/widgetEntitlement';
import type { WidgetEnvironment } from '../../widgets/WidgetEnvironment';
import {
  getViewIdsKey,
  readWidgetRequest,
  type WidgetInstance,
} from './widgetRequest';

interface ConfiguratorOptions {
  environment: WidgetEnvironment;
  widget: WidgetInstance;
  reloadWidgets: () => Promise<void>;
  setResult: (result: 'ok' | 'cancel') => void;
}

export function createWidgetConfigurator({
  environment,
  widget,
  reloadWidgets,
  setResult,
}: ConfiguratorOptions): WidgetConfigurator {
  const { appGroupStore, clock } = environment;

  /** Otherwise a view that the user once stepped to would hide the chosen one. */
  async function resetPanes(): Promise<void> {
    const request = await readWidgetRequest(appGroupStore, widget);
    const config = await readCachedConfig(appGroupStore);
    if (config === null) return;
    for (const paneIndex of getPaneIndexes(request.family)) {
      const origin = {
        vaultId: config.vaultId,
        paneKey: getPaneKey(request, paneIndex),
      };
      await updatePaneState(appGroupStore, origin, {
        viewId: null,
        panel: null,
      });
    }
  }

  return {
    async loadConfiguration() {
      const request = await readWidgetRequest(appGroupStore, widget);
      const config = await readCachedConfig(appGroupStore);
      const entitlement = await readWidgetEntitlement(appGroupStore);
      const views = config?.settings.views ?? [];
      const viewIds = getPaneIndexes(request.family).flatMap(paneIndex => {
        const savedView = views.find(
          ({ id }) => id === request.viewIds[paneIndex],
        );
        return (savedView ?? views[paneIndex % views.length])?.id ?? [];
      });
      return {
        views,
        viewIds,
        hasWidgetAccess: hasWidgetAccess(entitlement, clock.getTime()),
      };
    },
    async loadPreview(viewId, height) {
      const { entries } = await getTimeline(environment, {
        widgetKey: 'preview',
        family: 'medium',
        viewIds: [viewId],
        height,
      });
      return entries[0]?.model ?? null;
    },
    async saveConfiguration(viewIds, url) {
      await appGroupStore.writeEntry(
        getViewIdsKey(widget.widgetId),
        JSON.stringify(viewIds),
      );
      await resetPanes();
      await reloadWidgets();
      setResult('ok');
      if (url) await Linking.openURL(url);
    },
    cancelConfiguration: () => setResult('cancel'),
  };
}
