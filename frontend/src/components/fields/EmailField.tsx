import type { FieldValues } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import { FormTextField, type FormTextFieldProps } from './TextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useLocale();
  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
