import { Platform } from 'react-native';
import type {
  LoginItem,
  LoginItemStatus,
  SystemServices,
} from '../services/AppServices';
import { appGroupStore } from './apple/appGroupStore';
import { incomingLinks } from './apple/incomingLinks';
import { vaultPicker } from './apple/vaultPicker';
import NativeSystem from './specs/NativeSystemIOS';

const loginItem: LoginItem = {
  getStatus: () =>
    NativeSystem.getLoginItemStatus() as Promise<LoginItemStatus>,
  setEnabled: isEnabled =>
    NativeSystem.setLoginItemEnabled(isEnabled) as Promise<LoginItemStatus>,
};

export function createSystemServices(): SystemServices {
  const isMac = Platform.OS === 'ios' && Platform.isMacCatalyst === true;
  return {
    platform: isMac ? 'mac' : 'ios',
    vaultPicker,
    appGroupStore,
    widgetReloader: {
      reloadWidgets: () => Promise.resolve(NativeSystem.reloadWidgets()),
    },
    incomingLinks,
    externalChanges: {
      subscribe(listener) {
        const subscription = NativeSystem.onExternalChange(listener);
        return () => subscription.remove();
      },
    },
    loginItem: isMac ? loginItem : null,
  };
}

/** Apple widgets run the engine, so React Native has no background task. */
export function registerSystemTasks(): void {}
