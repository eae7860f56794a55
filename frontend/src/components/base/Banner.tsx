import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { RADII, SIZES, SPACING, type Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

const MAX_INLINE_MESSAGE_LENGTH = 80;

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ tone, message, icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { runAction } = useAction(() => action?.onPress());
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={[styles.message, message.length > MAX_INLINE_MESSAGE_LENGTH && styles.fullWidth]}>
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={tone} />
        <AppText variant="hint" color={tone} grows>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" color={tone} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.control,
  },
  // A long action wraps below the message instead of squeezing it.
  message: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.gap,
  },
  fullWidth: { flexBasis: '100%' },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
