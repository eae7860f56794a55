import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

interface FadingModalProps {
  title: string;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** The content fades, not the native modal: iOS drops a modal that is presented during another's transition. */
export function FadingModal({ title, onClose, onShow, children }: FadingModalProps) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>
    </Modal>
  );
}
