import { leaveFleet } from '../../api/fleetApi';
import { Button } from '../../components/base/Button';
import { useFleetChange } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';

export function LeaveFleetButton() {
  const { t } = useLocale();
  const changeFleet = useFleetChange();
  const confirmation = {
    title: t('fleet.leave'),
    message: t('fleet.leaveWarning'),
    confirmLabel: t('fleet.leaveConfirm'),
  };
  return (
    <Button
      variant="dangerTinted"
      icon="exit-outline"
      label={t('fleet.leave')}
      onPress={() => changeFleet(leaveFleet, confirmation)}
    />
  );
}
