import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * Returns the modal props that call `onHidden` once the modal has left the
 * screen. iOS dismisses its view controller after `onModalHide`, and presents
 * no other until `onDismiss`.
 */
export function useHiddenCallback(onHidden: () => void) {
  const hasViewController = useRef(false);
  return {
    onShow: () => {
      hasViewController.current = Platform.OS === 'ios';
    },
    onModalHide: () => {
      if (!hasViewController.current) onHidden();
    },
    onDismiss: () => {
      if (hasViewController.current) onHidden();
      hasViewController.current = false;
    },
  };
}
