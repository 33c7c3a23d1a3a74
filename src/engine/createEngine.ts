import { native } from '../i18n/en/native';
import { readCachedConfig } from '../vault/settings/vaultConfig';
import { getMenuBarModel } from '../widgets/getMenuBarModel';
import { getPlaceholderModel } from '../widgets/getPlaceholderModel';
import { getTimeline } from '../widgets/getTimeline';
import { handleTap } from '../widgets/handleTap';
import { drainQueue } from '../widgets/queue/drainQueue';
import { refreshChangedPaths } from '../widgets/refreshChangedPaths';
import { updateWidgetEntitlement } from '../widgets/widgetEntitlement';
import type { WidgetEnvironment } from '../widgets/WidgetEnvironment';
import { getCapturePreviewModel, saveCapture } from './captureMethods';
import type { Engine, EngineHost, EngineMethods } from './contract';
import { createHostEnvironment } from './hostEnvironment';

function createMethods(environment: WidgetEnvironment): EngineMethods {
  const { appGroupStore } = environment;
  return {
    getTimeline: request => getTimeline(environment, request),
    getPlaceholder: request => Promise.resolve(getPlaceholderModel(request)),
    handleTap: ({ payload }) => handleTap(environment, payload),
    async drainQueue() {
      const { changedCount, queuedCount } = await drainQueue(environment);
      return { hasVisibleChange: changedCount > 0, queuedCount };
    },
    refreshIndex: ({ paths }) => refreshChangedPaths(environment, paths),
    async listViews() {
      const config = await readCachedConfig(appGroupStore);
      return (config?.settings.views ?? []).map(({ id, name }) => ({
        id,
        name,
      }));
    },
    getMenuBarModel: () => getMenuBarModel(environment),
    previewCapture: input => getCapturePreviewModel(environment, input),
    saveCapture: input => saveCapture(environment, input),
    updateEntitlement: async entitlement => ({
      hasVisibleChange: await updateWidgetEntitlement(
        appGroupStore,
        entitlement,
      ),
    }),
    getStrings: () => Promise.resolve(native),
  };
}

export function createEngine(host: EngineHost): Engine {
  const methods = createMethods(createHostEnvironment(host));

  async function runMethod(name: keyof EngineMethods, parametersJson: string) {
    if (!Object.hasOwn(methods, name)) {
      throw new Error(`Unknown engine method "${name}"`);
    }
    const result = await methods[name](JSON.parse(parametersJson) as never);
    return JSON.stringify(result);
  }

  return {
    call(name, parametersJson) {
      const outcome: ReturnType<Engine['call']> = {};
      runMethod(name, parametersJson).then(
        resultJson => (outcome.resultJson = resultJson),
        (error: unknown) => (outcome.errorMessage = String(error)),
      );
      return outcome;
    },
  };
}
