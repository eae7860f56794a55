import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { SIZES, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** A unit shown before the text. */
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  icon,
  errorCode,
  prefix,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldProps = { label, hidesLabel, hint, icon, errorCode };
  return (
    <FieldFrame {...fieldProps}>
      <FieldBox {...fieldProps} isFocused={isFocused}>
        {prefix !== undefined && (
          <AppText aria-hidden variant="cardTitle">
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return <TextField ref={ref} value={value} onChangeText={onChange} errorCode={fieldState.error?.message} {...props} />;
}

const useStyles = createStyleHook((colors) => ({
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, paddingVertical: SPACING.gap, verticalAlign: 'top' },
}));
