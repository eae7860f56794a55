import { JURISDICTION_CODES, type Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

const SORTED_CODES = [...JURISDICTION_CODES].sort();

interface JurisdictionFieldProps extends Partial<FieldProps> {
  value: Jurisdiction | null;
  onChange: (jurisdiction: Jurisdiction | null) => void;
}

export function JurisdictionField(props: JurisdictionFieldProps) {
  const { t, getJurisdictionName } = useLocale();
  const options = SORTED_CODES.map((code) => ({ value: code, label: joinDetails(code, getJurisdictionName(code)) }));
  return (
    <SelectField
      label={t('common.jurisdiction')}
      options={[{ value: null, label: t('common.notSet') }, ...options]}
      {...props}
    />
  );
}
