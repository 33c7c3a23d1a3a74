import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../components/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { openNote } from '../store/noteThunks';
import { parseLink } from './parseLink';
import type { RootStackParamList } from './types';

/**
 * Opens each incoming link. While `isReady` is false, the latest link is held:
 * the navigator's own `linking` option would drop it, as its screen is absent.
 */
export function useIncomingLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { incomingLinks } = useServices();
  const dispatch = useAppDispatch();
  const pendingUrl = useRef<string | null>(null);

  const openUrl = useEffectEvent((url: string | null) => {
    if (url === null) {
      return;
    }
    pendingUrl.current = isReady ? null : url;
    const link = isReady ? parseLink(url) : null;
    if (link?.kind === 'navigate') {
      navigation.dispatch(link.action);
    } else if (link?.kind === 'openNote') {
      void dispatch(openNote({ path: link.path, heading: link.heading }));
    }
  });

  useEffect(() => {
    void incomingLinks.getInitialURL().then(url => openUrl(url));
    return incomingLinks.subscribe(url => openUrl(url));
  }, [incomingLinks]);

  useEffect(() => {
    if (isReady) {
      openUrl(pendingUrl.current);
    }
  }, [isReady]);
}
