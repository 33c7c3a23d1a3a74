import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { AppServices, SystemServices } from '../services/AppServices';
import { storeBilling } from './billing/storeBilling';

export function createNativeServices(
  systemServices: SystemServices,
): AppServices {
  return {
    ...systemServices,
    billing: storeBilling,
    deviceStorage: AsyncStorage,
    clock: { getTime: Date.now },
    clipboard: {
      readText: () => Clipboard.getString(),
      writeText: text => Promise.resolve(Clipboard.setString(text)),
    },
    shareSheet: {
      async shareText(message) {
        await Share.open({ message, failOnCancel: false });
      },
    },
    linkOpener: {
      openUrl: url =>
        Linking.openURL(url).then(
          () => true,
          () => false,
        ),
    },
  };
}
