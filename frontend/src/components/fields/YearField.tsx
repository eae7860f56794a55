import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useRecordYears } from '../../hooks/useRecordYears';
import { SelectField } from './SelectField';

export function YearField({ value, onChange }: { value: number; onChange: (year: number) => void }) {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const options = useRecordYears().map((year) => ({ value: year, label: String(year) }));
  return (
    <View style={{ width: 54 + 38 * fontScale }}>
      <SelectField label={t('common.year')} hidesLabel options={options} value={value} onChange={onChange} />
    </View>
  );
}
