import type { JurisdictionMiles } from '@hubmile/core/records/shift';
import { RankedBars } from '../../components/figures/Bars';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';

export function MilesBars({ rows }: { rows: JurisdictionMiles[] }) {
  const { t, formatFixed, getJurisdictionName } = useLocale();
  const items = rows.map(({ jurisdiction, miles }) => ({
    label: joinDetails(jurisdiction, getJurisdictionName(jurisdiction)),
    value: miles,
    valueText: formatFixed(miles, 1),
  }));
  return <RankedBars title={t('shift.milesByJurisdiction')} items={items} />;
}
