import { MAX_NAME_LENGTH } from '@hubmile/core/records/limits';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../base/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
}

export function SearchField({ value, onChange, placeholder }: SearchFieldProps) {
  const { t } = useLocale();
  return (
    <TextField
      label={t('common.search')}
      hidesLabel
      icon="search"
      placeholder={placeholder ?? t('common.search')}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" color="textMuted" label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
