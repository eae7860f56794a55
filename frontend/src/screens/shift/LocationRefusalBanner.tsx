import { Banner } from '../../components/base/Banner';
import type { LocationRefusal } from '../../device/location';
import { useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';

export function LocationRefusalBanner({ refusal }: { refusal: LocationRefusal }) {
  const { t } = useLocale();
  const { links } = useServices().device;
  return (
    <Banner
      tone="danger"
      icon="location"
      message={t(`shift.refusal.${refusal}`)}
      action={{
        label: t('shift.openSettings'),
        onPress: () => links.openSettings(refusal === 'services_off' ? 'location' : 'app'),
      }}
    />
  );
}
