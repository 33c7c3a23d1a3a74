import { memo, useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { SheetLockProvider, useSheetLock } from './SheetLock';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useCloseOnNavigation } from './useCloseOnNavigation';
import { useHiddenCallback } from './useHiddenCallback';

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
  /** Runs after the opening animation, when a field can take the keyboard. */
  onShown?: () => void;
  /** Runs after the closing animation, when system UI can be presented. */
  onHidden?: () => void;
}

/** Keeps the last content on screen while the sheet slides out. */
const RetainedContent = memo(
  function RetainedContent(props: { isOpen: boolean; children: ReactNode }) {
    return props.children;
  },
  (_, nextProps) => !nextProps.isOpen,
);

export function Sheet({
  isOpen,
  onShown,
  onHidden,
  ...panelProps
}: SheetProps) {
  const colors = usePalette();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const lock = useSheetLock();
  const hiddenCallbackProps = useHiddenCallback(() => {
    lock.release();
    onHidden?.();
  });
  useCloseOnNavigation(isOpen, panelProps.onClose);

  // The panel avoids only a keyboard that opens after it has mounted.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      {...hiddenCallbackProps}
      isVisible={isOpen && lock.isAvailable}
      aria-label={panelProps.title}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durations.medium}
      animationOutTiming={durations.short}
      customBackdrop={
        // The default backdrop is an unlabelled stop for screen readers.
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={panelProps.onClose}
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        />
      }
      backdropOpacity={0.56}
      backdropTransitionInTiming={durations.medium}
      backdropTransitionOutTiming={durations.short}
      useNativeDriver
      deviceWidth={width}
      deviceHeight={height}
      supportedOrientations={['portrait', 'landscape']}
      onBackButtonPress={panelProps.onClose}
      onModalWillShow={lock.acquire}
      onModalShow={onShown}
      style={styles.modal}
    >
      <SheetLockProvider>
        <RetainedContent isOpen={isOpen}>
          <SheetPanel {...panelProps} />
        </RetainedContent>
      </SheetLockProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
});
