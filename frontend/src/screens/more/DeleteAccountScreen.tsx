import { DELETION_KEYWORDS, isDeletionConfirmed } from '@hubmile/core/account/deletion';
import { useState } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { TextField } from '../../components/fields/TextField';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { useAccount, useServices, useUser } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t, language } = useLocale();
  const { session } = useServices();
  const account = useAccount();
  const isManager = useUser().fleetRole === 'manager';
  const [confirmationText, setConfirmationText] = useState('');

  return (
    <Screen title={t('settings.deleteAccount')}>
      <ScrollBody>
        <Banner tone="warning" message={t('settings.deleteWarning')} />
        <RowGroup>
          <ListRow
            icon="archive"
            title={t('export.title')}
            hint={t('export.retention')}
            onPress={() => navigation.navigate('ExportRecords', {})}
          />
        </RowGroup>
        {isManager ? (
          <Banner
            tone="danger"
            message={t('errors.manager_cannot_delete_account')}
            action={{ label: t('fleet.title'), onPress: () => navigation.navigate('Fleet') }}
          />
        ) : (
          <TextField
            label={t('settings.typeToConfirm', { keyword: DELETION_KEYWORDS[language] })}
            autoCapitalize="characters"
            autoCorrect={false}
            value={confirmationText}
            onChangeText={setConfirmationText}
          />
        )}
      </ScrollBody>
      <Footer>
        <Button
          variant="danger"
          isLarge
          grows
          label={t('settings.deleteForever')}
          isDisabled={isManager || !isDeletionConfirmed(confirmationText)}
          onPress={() => session.deleteAccount(account)}
        />
      </Footer>
    </Screen>
  );
}
