import { zodResolver } from '@hookform/resolvers/zod';
import { joinFleetSchema } from '@hubmile/core/fleet/schemas';
import { requiredNameSchema } from '@hubmile/core/records/fields';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { createFleet, joinFleet } from '../../api/fleetApi';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { ServerForm } from '../../components/fields/ServerForm';
import { FormTextField } from '../../components/fields/TextField';
import { Card, RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollBody } from '../../components/layout/Screen';
import { TextPromptSheet } from '../../components/overlays/TextPromptSheet';
import { useFleetChange } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';
import { useSyncSummary } from '../../hooks/useSyncSummary';

export function NoFleet() {
  const { t } = useLocale();
  const changeFleet = useFleetChange();
  const { state } = useSyncSummary();
  const [isCreating, setIsCreating] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' }, resolver: zodResolver(joinFleetSchema) });
  const submitCode = handleSubmit(({ code }) => changeFleet((send) => joinFleet(send, code)));

  return (
    <ScrollBody>
      {state === 'offline' && <Banner tone="warning" icon="cloud-offline" message={t('fleet.offline')} />}
      <Card>
        <AppText variant="section">{t('fleet.joinTitle')}</AppText>
        <AppText color="textMuted">{t('fleet.joinHint')}</AppText>
        <ServerForm submitLabel={t('fleet.join')} onSubmit={submitCode}>
          {(submitForm) => (
            <FormTextField
              control={control}
              name="code"
              label={t('fleet.inviteCode')}
              icon="key"
              autoCapitalize="characters"
              autoCorrect={false}
              onSubmitEditing={submitForm}
            />
          )}
        </ServerForm>
      </Card>
      <RowGroup>
        <ListRow
          icon="business"
          title={t('fleet.create')}
          hint={t('fleet.createHint')}
          onPress={() => setIsCreating(true)}
        />
      </RowGroup>
      {isCreating && (
        <TextPromptSheet
          title={t('fleet.create')}
          field={{ label: t('fleet.name'), autoCapitalize: 'words' }}
          schema={requiredNameSchema}
          submitLabel={t('common.create')}
          onSubmit={(name) => changeFleet((send) => createFleet(send, name))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ScrollBody>
  );
}
