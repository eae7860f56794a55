import { languageSchema } from '@hubmile/core/account/user';
import { roundDecimal } from '@hubmile/core/numbers/decimals';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import { memoize, upperFirst } from 'es-toolkit';

const LOCALES = {
  en: { numberLocale: 'en-US', dateLocale: enUS, weekday: 'EEE', day: 'MMM d', date: 'MMM d, yyyy', time: 'h:mm a' },
  es: { numberLocale: 'es-US', dateLocale: es, weekday: 'EEE', day: 'd MMM', date: 'd MMM yyyy', time: 'h:mm a' },
  ru: { numberLocale: 'ru-RU', dateLocale: ru, weekday: 'EEEEEE', day: 'd MMM', date: 'd MMM yyyy', time: 'H:mm' },
};

/** Milliseconds since 1970, or ISO text without a zone, which is shown as written. */
type DateValue = number | string;

function createFormatters(language: string) {
  const { numberLocale, dateLocale, ...patterns } = LOCALES[languageSchema.parse(language)];
  const getMoneyFormat = memoize(
    (digits: number) =>
      new Intl.NumberFormat(numberLocale, {
        style: 'currency',
        currency: 'USD',
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(numberLocale, { maximumFractionDigits }),
  );
  const getFixedFormat = memoize(
    (digits: number) =>
      new Intl.NumberFormat(numberLocale, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const createDateFormatter = (pattern: string) => (value: DateValue) =>
    upperFirst(format(typeof value === 'string' ? parseISO(value) : value, pattern, { locale: dateLocale }));

  return {
    formatMoney: (cents: number) => getMoneyFormat(2).format(cents / 100),
    /** Omits zero cents: $2,400. */
    formatShortMoney: (cents: number) => getMoneyFormat(cents % 100 === 0 ? 0 : 2).format(cents / 100),
    // Rounded first, because Intl on iOS rounds halves to even.
    formatNumber: (value: number, maxDecimals = 0) =>
      getNumberFormat(maxDecimals).format(roundDecimal(value, maxDecimals)),
    formatFixed: (value: number, decimals: number) => getFixedFormat(decimals).format(roundDecimal(value, decimals)),
    formatDay: createDateFormatter(patterns.day),
    formatWeekday: createDateFormatter(`${patterns.weekday}, ${patterns.day}`),
    formatDate: createDateFormatter(patterns.date),
    formatTime: createDateFormatter(patterns.time),
    formatDayAndTime: createDateFormatter(`${patterns.day}, ${patterns.time}`),
    formatDateAndTime: createDateFormatter(`${patterns.date}, ${patterns.time}`),
    formatMonth: createDateFormatter('LLLL yyyy'),
    formatMonthName: createDateFormatter('LLLL'),
    formatMonthInitial: createDateFormatter('LLLLL'),
  };
}

/** Memoized, because constructing an Intl.NumberFormat is slow on Hermes. */
export const getFormatters = memoize(createFormatters);

/** Shown in place of a figure that does not exist. */
export const NO_VALUE = '—';

/** Hours, minutes and seconds, such as 26:04:09. */
export function formatElapsed(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const padNumber = (value: number) => String(value % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${padNumber(Math.floor(totalSeconds / 60))}:${padNumber(totalSeconds)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
