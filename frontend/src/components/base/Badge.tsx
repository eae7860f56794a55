import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type TonedIcon } from './Icon';

export function Badge({ icon, tone, label }: TonedIcon & { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={14} color={tone} />
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: 5,
    borderRadius: RADII.tag,
  },
});
