import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label, onError }: { uri: string; label: string; onError: () => void }) {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function updateTransform(scaleFactor: number, changeX: number, changeY: number): void {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * scaleFactor, 1, MAX_SCALE);
    const [maxX, maxY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
    transform.set({ scale, x: clamp(current.x + changeX, -maxX, maxX), y: clamp(current.y + changeY, -maxY, maxY) });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => updateTransform(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => updateTransform(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => updateTransform(transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, 0, 0)),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            aria-label={label}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
