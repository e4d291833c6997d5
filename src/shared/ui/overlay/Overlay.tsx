import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS } from '../../theme';
import { ToastHost } from '../toast/ToastHost';

const PLACEMENTS = {
  bottom: {
    justifyContent: 'flex-end',
    animationIn: 'slideInUp',
    animationOut: 'slideOutDown',
    duration: DURATIONS.sheet,
  },
  center: {
    justifyContent: 'center',
    animationIn: 'fadeIn',
    animationOut: 'fadeOut',
    duration: DURATIONS.dialog,
  },
} as const;

/** react-native-animatable replaces a duration of 0 with its default of one second. */
const REDUCED_MOTION_DURATION = 1;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, alignItems: 'center' },
});

interface OverlayProps {
  label: string;
  isVisible: boolean;
  placement: keyof typeof PLACEMENTS;
  /** Called for Android Back, the VoiceOver escape gesture and a tap on a sheet's backdrop. */
  onRequestClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/**
 * The modal behind every sheet and dialog. iOS cannot present a modal while another is closing,
 * so a flow with several steps changes the children of one Overlay.
 */
export function Overlay(props: OverlayProps): ReactElement {
  const { label, isVisible, placement, onRequestClose, onHidden, children } = props;
  const { justifyContent, animationIn, animationOut, duration } = PLACEMENTS[placement];
  const timing = useReducedMotion() ? REDUCED_MOTION_DURATION : duration;
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      onBackButtonPress={onRequestClose}
      onModalHide={() => onHidden?.()}
      animationIn={animationIn}
      animationOut={animationOut}
      animationInTiming={timing}
      animationOutTiming={timing}
      backdropTransitionInTiming={timing}
      backdropTransitionOutTiming={timing}
      backdropOpacity={0.55}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          // A dialog ignores its backdrop, where the second tap of a double tap would land.
          onPress={placement === 'bottom' ? onRequestClose : undefined}
          className="flex-1 bg-black"
        />
      }
      useNativeDriver
      statusBarTranslucent
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        onAccessibilityEscape={onRequestClose}
        style={[styles.content, { justifyContent, paddingTop: insets.top }]}>
        {children}
      </KeyboardAvoidingView>
      {isVisible && <ToastHost />}
    </Modal>
  );
}
