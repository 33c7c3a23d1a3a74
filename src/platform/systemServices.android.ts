import { createElement, useState, type ComponentType } from 'react';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';
import type { SystemServices } from '../services/AppServices';
import type { WidgetConfigurator } from '../widgets/WidgetConfigurator';
import type { WidgetEnvironment } from '../widgets/WidgetEnvironment';
import { appGroupStore } from './android/appGroupStore';
import { createWidgetConfigurator } from './android/createWidgetConfigurator';
import { createWidgetController } from './android/createWidgetController';
import { incomingLinks } from './android/incomingLinks';
import { vaultPicker } from './android/vaultPicker';
import { widgetHost } from './android/widgetHost';
import { storeBilling } from './billing/storeBilling';

const environment: WidgetEnvironment = {
  appGroupStore,
  clock: { getTime: Date.now },
  getVaultAccess: () => vaultPicker.restoreVault(),
};
const { reloadWidgets, handleTask, externalChanges } = createWidgetController(
  environment,
  widgetHost,
  storeBilling,
);

export function createSystemServices(): SystemServices {
  return {
    platform: 'android',
    vaultPicker,
    appGroupStore,
    widgetReloader: { reloadWidgets },
    incomingLinks,
    externalChanges,
    loginItem: null,
  };
}

export function registerSystemTasks(
  ConfigurationScreen: ComponentType<{ configurator: WidgetConfigurator }>,
): void {
  registerWidgetTaskHandler(handleTask);
  registerWidgetConfigurationScreen(function ConfigurationRoot({
    widgetInfo: widget,
    setResult,
  }) {
    const [configurator] = useState(() =>
      createWidgetConfigurator({
        environment,
        widget,
        reloadWidgets,
        setResult,
      }),
    );
    return createElement(ConfigurationScreen, { configurator });
  });
}
