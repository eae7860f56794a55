// Ionicons is imported by its own path, so that no other icon font is bundled.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { RADII, type ColorName, type Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

export function Icon({ name, size = 20, color = 'textMuted' }: { name: IconName; size?: number; color?: ColorName }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconSquare({ icon, tone, size = 40 }: TonedIcon & { size?: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.max(16, size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
});
