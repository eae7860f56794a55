import type { Member } from '@hubmile/core/fleet/schemas';
import { removeMember, setMemberRole, transferFleet } from '../../api/fleetApi';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useFleetChange } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';

interface MemberSheetProps {
  member: Member;
  isViewerOwner: boolean;
  onClose: () => void;
}

export function MemberSheet({ member: { id, displayName: name, role }, isViewerOwner, onClose }: MemberSheetProps) {
  const { t } = useLocale();
  const changeFleet = useFleetChange();
  const otherRole = role === 'manager' ? 'driver' : 'manager';

  async function applyChange(...change: Parameters<typeof changeFleet>): Promise<void> {
    if (await changeFleet(...change)) onClose();
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        {isViewerOwner && (
          <ListRow
            icon="ribbon"
            title={t(`fleet.makeRole.${otherRole}`)}
            onPress={() => applyChange((send) => setMemberRole(send, id, otherRole))}
          />
        )}
        {isViewerOwner && (
          <ListRow
            icon="swap-horizontal"
            tone="warning"
            title={t('fleet.transfer')}
            onPress={() =>
              applyChange((send) => transferFleet(send, id), {
                title: t('fleet.transfer'),
                message: t('fleet.transferWarning', { name }),
                confirmLabel: t('fleet.transferConfirm'),
              })
            }
          />
        )}
        <ListRow
          icon="person-remove"
          tone="danger"
          title={t('fleet.removeMember')}
          onPress={() =>
            applyChange((send) => removeMember(send, id), {
              title: t('fleet.removeMember'),
              message: t('fleet.removeWarning', { name }),
              confirmLabel: t('common.remove'),
            })
          }
        />
      </RowGroup>
    </Sheet>
  );
}
