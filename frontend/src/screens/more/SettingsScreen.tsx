import { requiredNameSchema } from '@hubmile/core/records/fields';
import { useState } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { LanguagePills } from '../../components/fields/LanguagePills';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { Card, RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { TextPromptSheet } from '../../components/overlays/TextPromptSheet';
import { useAction } from '../../hooks/useAction';
import { useAccount, useApp, useUser } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { APPEARANCES } from '../../services/deviceSettings';
import { useSignOut } from './useSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useLocale();
  const { device, settings, updateProfile } = useAccount();
  const { displayName, analyticsEnabled } = useUser();
  const appearance = useStore(useApp().stores.settings, (state) => state.settings?.appearance);
  const { runAction: updateSettings } = useAction(settings.updateSettings);
  const signOut = useSignOut();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <Card>
          <FieldFrame label={t('settings.language')}>
            <LanguagePills onChange={(language) => updateProfile({ language })} />
          </FieldFrame>
          <FieldFrame label={t('settings.appearanceLabel')}>
            <SegmentedControl
              label={t('settings.appearanceLabel')}
              options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
              value={appearance}
              onChange={(value) => updateSettings({ appearance: value })}
            />
          </FieldFrame>
        </Card>
        <RowGroup>
          <ListRow icon="person" title={t('auth.name')} hint={displayName} onPress={() => setIsEditingName(true)} />
          <ListRow icon="speedometer" title={t('settings.units')} hint={t('settings.unitsValue')} />
          <SwitchRow
            icon="analytics"
            title={t('settings.analytics')}
            hint={t('settings.analyticsHint')}
            value={analyticsEnabled}
            onChange={(isEnabled) => updateProfile({ analyticsEnabled: isEnabled })}
          />
          <ListRow icon="archive" title={t('export.title')} onPress={() => navigation.navigate('ExportRecords', {})} />
        </RowGroup>
        <Button variant="outline" icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <AppText variant="label" color="textMuted" align="center">
          {t('settings.version', { version: device.info.getDescription().appVersion })}
        </AppText>
        <AppText variant="hint" color="textMuted" align="center">
          {t('settings.credits')}
        </AppText>
      </ScrollBody>
      {isEditingName && (
        <TextPromptSheet
          title={t('settings.changeName')}
          field={{ label: t('auth.name'), autoCapitalize: 'words' }}
          schema={requiredNameSchema}
          initialText={displayName}
          submitLabel={t('common.save')}
          onSubmit={(name) => updateProfile({ displayName: name })}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </Screen>
  );
}
