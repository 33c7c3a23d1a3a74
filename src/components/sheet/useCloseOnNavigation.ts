import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** An open sheet would cover the screen that a link or a vault change navigates to. */
export function useCloseOnNavigation(
  isOpen: boolean,
  onClose: () => void,
): void {
  const navigation = use(NavigationContainerRefContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen || navigation === undefined) return;
    const routeKey = navigation.getCurrentRoute()?.key;
    return navigation.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) closeSheet();
    });
  }, [isOpen, navigation]);
}
