import type { AppServices, LoginItem } from '../../src/services/AppServices';
import { browserAppGroupStore } from './browserAppGroupStore';
import { fakeBilling } from './fakeBilling';
import { emitEvent, subscribeToEvent } from './previewEvents';
import { getScenarioValue } from './scenario';
import { serverVaultPicker } from './serverVaultPicker';

const fakeLoginItem: LoginItem = {
  getStatus() {
    return Promise.resolve(
      localStorage.getItem('loginItem') === 'true' ? 'enabled' : 'disabled',
    );
  },
  setEnabled(isEnabled) {
    localStorage.setItem('loginItem', String(isEnabled));
    return fakeLoginItem.getStatus();
  },
};

/** One browser profile stands for one device. */
export function createPreviewServices(): AppServices {
  const platform = getScenarioValue('platform');
  return {
    platform,
    vaultPicker: serverVaultPicker,
    appGroupStore: browserAppGroupStore,
    billing: fakeBilling,
    loginItem: platform === 'mac' ? fakeLoginItem : null,
    clock: { getTime: Date.now },
    deviceStorage: {
      getItem: key => Promise.resolve(localStorage.getItem(`device.${key}`)),
      setItem: (key, value) =>
        Promise.resolve(localStorage.setItem(`device.${key}`, value)),
    },
    widgetReloader: {
      reloadWidgets: () => Promise.resolve(emitEvent('widgetReload', null)),
    },
    incomingLinks: {
      getInitialURL: () =>
        Promise.resolve(new URLSearchParams(location.search).get('link')),
      subscribe: listener => subscribeToEvent('link', listener),
    },
    externalChanges: {
      subscribe: listener => subscribeToEvent('widgetTap', listener),
    },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    shareSheet: {
      shareText: text =>
        Promise.resolve(window.alert(`A phone shares this text:\n\n${text}`)),
    },
    linkOpener: {
      openUrl(url) {
        const hasHandler =
          url.startsWith('http') ||
          getScenarioValue('notesApp') === 'installed';
        if (hasHandler) window.open(url, '_blank', 'noopener');
        return Promise.resolve(hasHandler);
      },
    },
  };
}
