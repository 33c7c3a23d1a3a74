import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/platform/createNativeServices';
import {
  createSystemServices,
  registerSystemTasks,
} from './src/platform/systemServices';

import { WidgetConfigurationScreen } from './src/screens/widgetConfiguration/WidgetConfigurationScreen';

const services = createNativeServices(createSystemServices());

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
registerSystemTasks(WidgetConfigurationScreen);
