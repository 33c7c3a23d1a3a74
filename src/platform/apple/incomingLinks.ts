import type { IncomingLinks } from '../../services/AppServices';
import NativeSystem from '../specs/NativeSystemIOS';

async function takePendingLink(): Promise<string | null> {
  return (await NativeSystem.takePendingLink()) ?? null;
}

/** Native code holds a link until it is taken, so each one is delivered once. */
export const incomingLinks: IncomingLinks = {
  getInitialURL: takePendingLink,
  subscribe(listener) {
    async function deliverPendingLink(): Promise<void> {
      const url = await takePendingLink();
      if (url !== null) listener(url);
    }
    const subscription = NativeSystem.onLinkRequested(deliverPendingLink);
    // An intent that launched the app can request its link before this call.
    void deliverPendingLink();
    return () => subscription.remove();
  },
};
