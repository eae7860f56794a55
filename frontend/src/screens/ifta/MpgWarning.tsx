import type { Filing } from '@hubmile/core/ifta/filing';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/base/Banner';
import { useLocale } from '../../hooks/useLocale';

export function MpgWarning({ filing: { taxReturn, isMpgImplausible } }: { filing: Filing }) {
  const { t, formatFixed } = useLocale();
  const navigation = useNavigation();
  const { mpg, lines } = taxReturn;
  const action = {
    label: t('expenses.title'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Expenses' }, { pop: true }),
  };

  if (mpg === null) return lines.length > 0 && <Banner tone="warning" message={t('checks.noMpg')} action={action} />;
  return (
    isMpgImplausible && (
      <Banner tone="warning" message={t('checks.implausibleMpg', { mpg: formatFixed(mpg, 2) })} action={action} />
    )
  );
}
