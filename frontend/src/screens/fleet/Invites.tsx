import { formatInviteCode } from '@hubmile/core/fleet/inviteCode';
import type { Fleet } from '@hubmile/core/fleet/schemas';
import { createInvite, revokeInvite } from '../../api/fleetApi';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Row } from '../../components/layout/Stack';
import { useServices } from '../../hooks/useApp';
import { useFleetChange } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';

export function Invites({ fleet }: { fleet: Fleet }) {
  const { t, formatDayAndTime } = useLocale();
  const { sharing } = useServices().device;
  const changeFleet = useFleetChange();

  const revokeCode = (code: string) =>
    changeFleet((send) => revokeInvite(send, code), {
      title: t('fleet.revokeCode', { code: formatInviteCode(code) }),
      message: t('fleet.revokeWarning'),
      confirmLabel: t('fleet.revoke'),
    });

  return (
    <>
      <SectionHeader title={t('fleet.invites')}>
        <Button variant="tinted" icon="add" label={t('fleet.newCode')} onPress={() => changeFleet(createInvite)} />
      </SectionHeader>
      <AppText variant="hint" color="textMuted">
        {t('fleet.invitesHint')}
      </AppText>
      <RowGroup>
        {fleet.invites?.map(({ code, expiresAt }) => (
          <ListRow
            key={code}
            title={formatInviteCode(code)}
            hint={t('fleet.expires', { date: formatDayAndTime(expiresAt) })}
            trailing={
              <Row gap="none">
                <IconButton
                  icon="share-outline"
                  color="brand"
                  label={t('common.share')}
                  onPress={() =>
                    sharing.shareText(t('fleet.inviteMessage', { name: fleet.name, code: formatInviteCode(code) }))
                  }
                />
                <IconButton
                  icon="trash-outline"
                  color="textMuted"
                  label={t('fleet.revokeCode', { code: formatInviteCode(code) })}
                  onPress={() => revokeCode(code)}
                />
              </Row>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
