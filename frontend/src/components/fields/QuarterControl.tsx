import { useLocale } from '../../hooks/useLocale';
import { SegmentedControl } from './SegmentedControl';

const QUARTER_NUMBERS = [1, 2, 3, 4];

export function QuarterControl({ value, onChange }: { value: number; onChange: (quarterNumber: number) => void }) {
  const { t } = useLocale();
  const options = QUARTER_NUMBERS.map((quarterNumber) => ({
    value: quarterNumber,
    label: t('common.quarterShort', { quarterNumber }),
  }));
  return <SegmentedControl label={t('earnings.span.quarter')} options={options} value={value} onChange={onChange} />;
}
