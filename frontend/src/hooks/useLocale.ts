import { languageSchema } from '@hubmile/core/account/user';
import { splitQuarter, type Quarter } from '@hubmile/core/calendar/quarter';
import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import { useTranslation } from 'react-i18next';
import { getFormatters } from '../i18n/formatters';

export function useLocale() {
  const { t, i18n } = useTranslation();
  const formatters = getFormatters(i18n.language);
  return {
    t,
    language: languageSchema.parse(i18n.language),
    ...formatters,
    formatDistance: (miles: number) => t('common.milesValue', { value: formatters.formatNumber(miles, 1) }),
    formatVolume: (gallons: number) => t('common.gallonsValue', { value: formatters.formatNumber(gallons, 3) }),
    formatQuarter: (quarter: Quarter) => t('common.quarterOfYear', splitQuarter(quarter)),
    /** `null` is Pending. */
    getJurisdictionName: (jurisdiction: Jurisdiction | null) =>
      jurisdiction ? t(`jurisdictions.${jurisdiction}`) : t('common.pending'),
    describeErrorCode: (code: string) => t(`errors.${code}`, { defaultValue: t('errors.unknown') }),
    describeValidationCode: (code: string) => t(`validation.${code}`, { defaultValue: t('validation.invalid') }),
  };
}
