import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { DOUBLE_TAP_MS, RADII, SIZES, SPACING, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'solid' | 'outline' | 'tinted' | 'ghost' | 'neutral' | 'success' | 'danger' | 'dangerTinted';

const VARIANTS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  solid: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'brand' },
  tinted: { foreground: 'brand', background: 'brandTint' },
  ghost: { foreground: 'brand' },
  neutral: { foreground: 'neutral', background: 'neutralTint' },
  success: { foreground: 'onPrimary', background: 'successSolid' },
  danger: { foreground: 'onPrimary', background: 'dangerSolid' },
  dangerTinted: { foreground: 'danger', background: 'dangerTint' },
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. A rejection is shown. */
  onPress: () => unknown;
  variant?: Variant;
  icon?: IconName;
  isLarge?: boolean;
  isDisabled?: boolean;
  /** For an action that can also start elsewhere, such as from the keyboard's return key. */
  isBusy?: boolean;
  /** Shares a row equally with its siblings. */
  grows?: boolean;
}

export function Button({ label, onPress, variant = 'solid', icon, isLarge, isDisabled, isBusy, grows }: ButtonProps) {
  const { colors } = useTheme();
  const action = useAction(onPress);
  const showsSpinner = isBusy ?? action.isBusy;
  const { foreground, background } = VARIANTS[variant];
  const lastPressRef = useRef({ label, at: 0 });

  /** A double tap on Pause must not also press the Resume that takes its position. */
  function handlePress(): void {
    const lastPress = lastPressRef.current;
    if (lastPress.label !== label && Math.abs(Date.now() - lastPress.at) < DOUBLE_TAP_MS) return;
    lastPressRef.current = { label, at: Date.now() };
    action.runAction();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'outline' && { borderColor: colors[foreground] },
        isLarge && styles.large,
        isDisabled && styles.disabled,
        grows && styles.growing,
      ]}
    >
      <View style={[styles.content, showsSpinner && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <AppText variant={isLarge ? 'cardTitle' : 'label'} color={foreground} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  large: { minHeight: SIZES.primaryButton },
  disabled: { opacity: 0.45 },
  growing: { flex: 1, paddingHorizontal: SPACING.tiny },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
