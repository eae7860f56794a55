import { View } from 'react-native';
import { RADII, SIZES } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';
import type { ChoiceProps } from './OptionList';

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" align="center" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.input, padding: TRACK_PADDING },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: RADII.control - TRACK_PADDING },
  selected: { backgroundColor: colors.primary },
}));
