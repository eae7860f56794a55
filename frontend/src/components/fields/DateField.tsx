import { toCalendarDate, toLocalDateTime } from '@hubmile/core/calendar/calendarDate';
import { parseISO } from 'date-fns/parseISO';
import type { DatePickerProps } from '../../device/views';
import { useApp, useServices, useToast } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  mode?: DatePickerProps['mode'];
  /** A `CalendarDate`, or a `LocalDateTime` in `datetime` mode. */
  value: string;
  onChange: (value: string) => void;
  /** A slip in the year would put a record in the wrong quarter. */
  refusesFuture?: boolean;
}

export function DateField({ mode = 'date', value, onChange, refusesFuture, ...fieldProps }: DateFieldProps) {
  const { t, formatDate, formatDateAndTime } = useLocale();
  const { DatePicker } = useApp().views;
  const { trackingClock } = useServices().device;
  const showToast = useToast();

  function applyDate(picked: Date): void {
    const date = toCalendarDate(picked);
    if (refusesFuture && date > toCalendarDate(trackingClock.now())) {
      showToast({ tone: 'danger', message: t('common.futureDate', { date: formatDate(date) }) });
    } else {
      onChange(mode === 'date' ? date : toLocalDateTime(picked));
    }
  }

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
            applyDate(picked);
          }}
        />
      )}
    />
  );
}
