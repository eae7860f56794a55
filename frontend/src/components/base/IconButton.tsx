import { useAction } from '../../hooks/useAction';
import { RADII, SIZES, type ColorName } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  hasBorder?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', hasBorder, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={[styles.button, hasBorder && styles.bordered, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  bordered: { borderRadius: RADII.control, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  disabled: { opacity: 0.3 },
}));
