import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { SheetLockProvider, useSheetLock } from './SheetLock';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useCloseOnNavigation } from './useCloseOnNavigation';

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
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

export function Sheet({ isOpen, onHidden, ...panelProps }: SheetProps) {
  const colors = usePalette();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const lock = useSheetLock();
  useCloseOnNavigation(isOpen, panelProps.onClose);
  return (
    <Modal
      isVisible={isOpen && lock.isAvailable}
      aria-label={panelProps.title}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durations.medium}
      animationOutTiming={durations.short}
      backdropColor={colors.scrim}
      backdropOpacity={0.56}
      backdropTransitionInTiming={durations.medium}
      backdropTransitionOutTiming={durations.short}
      useNativeDriver
      deviceWidth={width}
      deviceHeight={height}
      supportedOrientations={['portrait', 'landscape']}
      onBackButtonPress={panelProps.onClose}
      onBackdropPress={panelProps.onClose}
      onModalWillShow={lock.acquire}
      onModalHide={() => {
        lock.release();
        onHidden?.();
      }}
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

const styles = StyleSheet.create({ modal: { margin: 0 } });
