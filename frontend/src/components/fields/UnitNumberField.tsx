import type { FieldValues } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import { FormTextField, type FormTextFieldProps } from './TextField';

export function UnitNumberField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useLocale();
  return (
    <FormTextField
      label={t('common.unit')}
      placeholder={t('common.optional')}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
