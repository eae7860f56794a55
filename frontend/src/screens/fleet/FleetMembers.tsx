import type { Fleet, Member } from '@hubmile/core/fleet/schemas';
import { useState } from 'react';
import { deleteFleet } from '../../api/fleetApi';
import { Avatar } from '../../components/base/Avatar';
import { DeleteButton } from '../../components/base/DeleteButton';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollBody } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { AsyncContent } from '../../components/states/AsyncContent';
import { useUser } from '../../hooks/useApp';
import { useFleetChange, useManagedFleet, useMembers } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { Invites } from './Invites';
import { LeaveFleetButton } from './LeaveFleetButton';
import { MemberSheet } from './MemberSheet';

function MemberList({ fleet, members }: { fleet: Fleet; members: Member[] }) {
  const { t } = useLocale();
  const viewerId = useUser().id;
  const changeFleet = useFleetChange();
  const [chosenMember, setChosenMember] = useState<Member | null>(null);
  const isViewerOwner = fleet.ownerId === viewerId;
  const canManage = (member: Member) => member.id !== viewerId && (isViewerOwner || member.role === 'driver');

  return (
    <ScrollBody>
      <Invites fleet={fleet} />
      <SectionHeader title={t('fleet.section.members')} />
      <RowGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            hint={joinDetails(t(`fleet.role.${member.id === fleet.ownerId ? 'owner' : member.role}`), member.email)}
            onPress={canManage(member) ? () => setChosenMember(member) : undefined}
          />
        ))}
      </RowGroup>
      {isViewerOwner ? (
        <DeleteButton
          label={t('fleet.delete')}
          message={t('fleet.deleteWarning')}
          onDelete={() => changeFleet(deleteFleet)}
        />
      ) : (
        <LeaveFleetButton />
      )}
      {chosenMember && (
        <MemberSheet member={chosenMember} isViewerOwner={isViewerOwner} onClose={() => setChosenMember(null)} />
      )}
    </ScrollBody>
  );
}

export function FleetMembers() {
  const fleet = useManagedFleet();
  const members = useMembers();
  const combined = {
    data: fleet.data && members.data && { fleet: fleet.data, members: members.data },
    error: fleet.error ?? members.error,
    refetch: () => Promise.all([fleet.refetch(), members.refetch()]),
  };
  return <AsyncContent value={combined}>{(loaded) => <MemberList {...loaded} />}</AsyncContent>;
}
