import { toCalendarDate, toLocalDateTime } from '@hubmile/core/calendar/calendarDate';
import { parseISO } from 'date-fns/parseISO';
import type { DatePickerProps } from '../../device/views';
import { useApp } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  mode?: DatePickerProps['mode'];
  /** A `CalendarDate`, or a `LocalDateTime` in `datetime` mode. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ mode = 'date', value, onChange, ...fieldProps }: DateFieldProps) {
  const { formatDate, formatDateAndTime } = useLocale();
  const { DatePicker } = useApp().views;
  return (
    <PickerField
      {...fieldProps}
      icon="calendar-outline"
      hasChevron={false}
      valueText={mode === 'date' ? formatDate(value) : formatDateAndTime(value)}
      renderPicker={(closePicker) => (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          value={parseISO(value)}
          onCancel={closePicker}
          onConfirm={(picked) => {
            closePicker();
            onChange(mode === 'date' ? toCalendarDate(picked) : toLocalDateTime(picked));
          }}
        />
      )}
    />
  );
}
