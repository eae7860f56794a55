import { View } from 'react-native';
import { SIZES } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from './AppText';

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  const initials = name
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('');
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="cardTitle" color="onPrimary" allowFontScaling={false}>
        {initials.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.primary,
  },
}));
