import { ScrollView, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';
import { Row } from '../layout/Stack';
import type { ChoiceProps } from './OptionList';

/** A scrolling row of pills, one of which is chosen. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={label} gap="small" style={styles.row}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, option.value === value && styles.chosen]}>
              <AppText variant="label" color={option.value === value ? 'onPrimary' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The row scrolls through the screen's gutters.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  row: { paddingHorizontal: SPACING.gutter },
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
