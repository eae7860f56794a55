import { toCalendarDate, toLocalDateTime } from '@hubmile/core/calendar/calendarDate';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { FormSheet } from '../../frontend/src/components/overlays/FormSheet';
import type { DatePickerProps } from '../../frontend/src/device/views';
import { useLocale } from '../../frontend/src/hooks/useLocale';
import { RADII, SIZES } from '../../frontend/src/theme/tokens';
import { useTheme } from '../../frontend/src/theme/useTheme';

export function BrowserDatePicker({ mode, title, value, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useLocale();
  const { colors, scheme } = useTheme();
  const [text, setText] = useState(mode === 'date' ? toCalendarDate(value) : toLocalDateTime(value));
  const style = {
    height: SIZES.input,
    padding: '0 12px',
    border: `1px solid ${colors.outline}`,
    borderRadius: RADII.control,
    background: colors.card,
    color: colors.text,
    colorScheme: scheme,
    font: '16px Roboto, system-ui',
  };
  return (
    <FormSheet
      title={title}
      submitLabel={t('common.done')}
      isSubmitDisabled={!/^2\d{3}-/.test(text)}
      onSubmit={() => onConfirm(parseISO(text))}
      onClose={onCancel}
    >
      <input
        type={mode === 'date' ? 'date' : 'datetime-local'}
        aria-label={title}
        value={text}
        style={style}
        onChange={(event) => setText(event.target.value)}
      />
    </FormSheet>
  );
}
