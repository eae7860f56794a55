import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useTheme } from '../../theme/useTheme';
import type { DatePickerProps } from '../views';

/** Android has no combined mode, so the time dialog follows the date dialog. */
export function AndroidDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps) {
  const openDialogs = useEffectEvent(() => {
    function openDialog(dialogMode: 'date' | 'time', initialValue: Date, onPick: (picked: Date) => void): void {
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: initialValue,
        onValueChange: (_event, picked) => onPick(picked),
        onDismiss: onCancel,
        onError: onCancel,
      });
    }
    openDialog('date', value, mode === 'date' ? onConfirm : (date) => openDialog('time', date, onConfirm));
  });
  useEffect(() => openDialogs(), []);
  return null;
}

function IosDatePicker({ mode, title, value, onConfirm, onCancel }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <FormSheet
      title={title}
      submitLabel={t('common.done')}
      onSubmit={() => onConfirm(selectedValue)}
      onClose={onCancel}
    >
      <DateTimePicker
        mode={mode}
        display="inline"
        value={selectedValue}
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.brand}
        onValueChange={(_event, picked) => setSelectedValue(picked)}
      />
    </FormSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
