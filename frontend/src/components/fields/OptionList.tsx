import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { Column } from '../layout/Stack';

interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function OptionList<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { t } = useLocale();
  if (options.length === 0)
    return (
      <AppText color="textMuted" style={styles.option}>
        {t('common.noMatches')}
      </AppText>
    );
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          style={styles.option}
          onPress={() => onChange(option.value)}
        >
          <Column gap="none" grows>
            <AppText
              variant={option.value === value ? 'cardTitle' : 'input'}
              color={option.value === value ? 'brand' : 'text'}
              numberOfLines={2}
            >
              {option.label}
            </AppText>
            {Boolean(option.hint) && (
              <AppText variant="hint" color="textMuted" numberOfLines={2}>
                {option.hint}
              </AppText>
            )}
          </Column>
          {option.value === value && <Icon name="checkmark" color="brand" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.input, paddingVertical: SPACING.small },
});
