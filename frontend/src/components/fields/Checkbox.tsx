import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { SIZES } from '../../theme/tokens';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

export function Checkbox({ label, value, onToggle }: { label: string; value: boolean; onToggle: () => unknown }) {
  const { runAction } = useAction(onToggle);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      style={styles.target}
      onPress={() => runAction()}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={28} color={value ? 'success' : 'outline'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
