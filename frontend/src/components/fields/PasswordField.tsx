import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../base/IconButton';
import { FormTextField, type FormTextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(props: FormTextFieldProps<Values, Output>) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off' : 'eye'}
      color="textMuted"
      label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormTextField
      icon="lock-closed"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={toggle}
      {...props}
    />
  );
}
