import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { createStyleHook } from '../../theme/useTheme';
import { Touchable } from '../base/Touchable';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'hint' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const { runAction } = useAction(onChange);
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => runAction(!value)}>
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onPrimary },
}));
