import { leaveFleet } from '../../api/fleetApi';
import type { SendRequest } from '../../api/httpClient';
import { Button } from '../../components/base/Button';
import { useAccount } from '../../hooks/useApp';
import { useFleetChange } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';
import { AppError } from '../../utils/appError';

export function LeaveFleetButton() {
  const { t } = useLocale();
  const changeFleet = useFleetChange();
  const confirmation = {
    title: t('fleet.leave'),
    message: t('fleet.leaveWarning'),
    confirmLabel: t('fleet.leaveConfirm'),
  };
  const { sync } = useAccount();

  /** An unshared load or a waiting request must reach the fleet while the driver is still a member. */
  async function syncAndLeave(send: SendRequest): Promise<void> {
    if (!(await sync.syncNow())) throw new AppError('network');
    await leaveFleet(send);
  }

  return (
    <Button
      variant="dangerTinted"
      icon="exit-outline"
      label={t('fleet.leave')}
      onPress={() => changeFleet(syncAndLeave, confirmation)}
    />
  );
}
