import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale';
import { RADII, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

const PULSE_DURATION_MS = 800;

export function Skeleton() {
  const { t } = useLocale();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);

  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.container, pulseStyle]}>
      <View style={styles.block} />
      <View style={styles.block} />
      <View style={styles.block} />
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: SPACING.gap },
  block: { height: 96, borderRadius: RADII.card, backgroundColor: colors.sunken },
}));
