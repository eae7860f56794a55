import { LOAD_STATUSES } from '@hubmile/core/records/load';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { DeleteButton } from '../../components/base/DeleteButton';
import { DocumentsEditor } from '../../components/documents/DocumentsEditor';
import { Chips } from '../../components/fields/Chips';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { FormTextField } from '../../components/fields/TextField';
import { RowGroup } from '../../components/layout/Card';
import { Grid } from '../../components/layout/Grid';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { AsyncContent } from '../../components/states/AsyncContent';
import type { EditorSource } from '../../db/repositories/draftRepository';
import { useAccount, useUser } from '../../hooks/useApp';
import { useSnapshotQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { BrokerSuggestions } from './BrokerSuggestions';
import { loadFormSchema, readLoadSource, saveLoad, type LoadFormValues } from './loadForm';
import { StopListError, StopsEditor } from './StopsEditor';

function LoadEditor({ source }: { source: EditorSource<LoadFormValues> }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const account = useAccount();
  const { fleetName } = useUser();
  const { id, form, values, hasChanges, leaveScreen, deleteRecord } = useRecordEditor(source, loadFormSchema);
  const { control, setValue } = form;

  const submitLoad = form.handleSubmit(async (output) => {
    if (hasChanges) await saveLoad(account, id, output, source.savedValues);
    leaveScreen();
  });

  async function deleteLoad(): Promise<void> {
    await deleteRecord();
    leaveScreen(() => navigation.dispatch(StackActions.popToTop()));
  }

  return (
    <>
      <StopListError form={form} />
      <ScrollBody>
        {source.draftValues && <Banner tone="info" message={t('common.draftRestored')} />}
        <FormTextField control={control} name="broker" label={t('loads.broker')} autoCapitalize="words" />
        <BrokerSuggestions typedText={values.broker} onSelect={(broker) => setValue('broker', broker)} />
        <Grid minColumnWidth={136}>
          <FormTextField
            control={control}
            name="loadNumber"
            label={t('loads.number')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="rate"
            label={t('loads.rate')}
            prefix="$"
            placeholder="0"
            inputMode="decimal"
          />
        </Grid>
        <Chips
          label={t('loads.statusLabel')}
          options={LOAD_STATUSES.map((value) => ({ value, label: t(`loads.status.${value}`) }))}
          value={values.status}
          onChange={(status) => setValue('status', status)}
        />
        <StopsEditor form={form} />
        <DocumentsEditor
          attachments={values.attachments}
          onChange={(attachments) => setValue('attachments', attachments)}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('loads.notes')}
          placeholder={t('loads.notesPlaceholder')}
          multiline
        />
        {fleetName !== null && (
          <RowGroup>
            <SwitchRow
              title={t('loads.shareWithFleet')}
              hint={fleetName}
              value={values.isShared}
              onChange={(isShared) => setValue('isShared', isShared)}
            />
          </RowGroup>
        )}
        {source.recordId !== null && (
          <DeleteButton label={t('loads.delete')} message={t('loads.deleteWarning')} onDelete={deleteLoad} />
        )}
      </ScrollBody>
      <Footer>
        <Button isLarge grows label={t('loads.save')} onPress={submitLoad} />
      </Footer>
    </>
  );
}

export function LoadEditorScreen({ route }: ScreenProps<'LoadEditor'>) {
  const { loadId = null } = route.params;
  const { t } = useLocale();
  const account = useAccount();
  const source = useSnapshotQuery(useCallback((db) => readLoadSource(db, account, loadId), [account, loadId]));
  return (
    <Screen title={loadId ? t('loads.editTitle') : t('loads.newTitle')}>
      <AsyncContent value={source}>{(loadedSource) => <LoadEditor source={loadedSource} />}</AsyncContent>
    </Screen>
  );
}
