import { useCallback, useState } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { DeleteButton } from '../../components/base/DeleteButton';
import { DocumentsEditor } from '../../components/documents/DocumentsEditor';
import { FormTextField } from '../../components/fields/TextField';
import { UnitNumberField } from '../../components/fields/UnitNumberField';
import { Grid } from '../../components/layout/Grid';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { LoadField } from '../../components/records/LoadField';
import { AsyncContent } from '../../components/states/AsyncContent';
import type { Attachment } from '../../db/repositories/documentRepository';
import type { EditorSource } from '../../db/repositories/draftRepository';
import { findLatestRequest, type DriverRequest } from '../../db/repositories/requestRepository';
import { useAccount, useServices } from '../../hooks/useApp';
import { useLiveQuery, useSnapshotQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useWithdrawalWarning } from '../../hooks/useWithdrawalWarning';
import type { ScreenProps } from '../../navigation/routes';
import { ExpenseFields } from './ExpenseFields';
import { expenseFormSchema, readExpenseSource, saveExpense, type ExpenseFormValues } from './expenseForm';
import { ReceiptCard } from './ReceiptCard';
import { ReimbursementCard } from './ReimbursementCard';
import { useJurisdictionSuggestion } from './useJurisdictionSuggestion';

function useLatestRequest(expenseId: string): DriverRequest | undefined {
  return useLiveQuery(useCallback((db) => findLatestRequest(db, expenseId), [expenseId])).data;
}

function ExpenseEditor({ source }: { source: EditorSource<ExpenseFormValues> }) {
  const { t } = useLocale();
  const account = useAccount();
  const { notifier } = useServices();
  const confirmEdit = useWithdrawalWarning();
  const [initialJurisdiction, setInitialJurisdiction] = useState(source.savedValues.jurisdiction);
  const savedValues = { ...source.savedValues, jurisdiction: initialJurisdiction };
  const { id, form, values, hasChanges, leaveScreen, saveDraft, deleteRecord } = useRecordEditor(
    { ...source, savedValues },
    expenseFormSchema,
  );
  const { control, setValue } = form;
  const wasRestored = source.draftValues !== null;
  const isBlank = source.recordId === null && !wasRestored;
  const { clearSuggestion, waitForSuggestion } = useJurisdictionSuggestion(form, isBlank, setInitialJurisdiction);
  const latestRequest = useLatestRequest(id);
  const setAttachments = (attachments: Attachment[]) => setValue('attachments', attachments);

  const submitExpense = form.handleSubmit(async (output) => {
    if (!hasChanges) return leaveScreen();
    if (!(await confirmEdit(id))) return;
    const requestsReimbursement = output.requestsReimbursement && latestRequest?.status !== 'approved';
    await saveExpense(account, id, { ...output, requestsReimbursement }, savedValues);
    leaveScreen();
    if (requestsReimbursement) await notifier.register();
  });

  async function deleteExpense(): Promise<void> {
    await deleteRecord();
    leaveScreen();
  }

  return (
    <>
      <ScrollBody>
        {wasRestored && <Banner tone="info" message={t('common.draftRestored')} />}
        <ExpenseFields form={form} values={values} focusesAmount={isBlank} clearSuggestion={clearSuggestion} />
        <ReceiptCard
          attachments={values.attachments}
          onChange={setAttachments}
          wasRestored={wasRestored}
          saveDraft={saveDraft}
        />
        <ReimbursementCard
          latestRequest={latestRequest}
          hasChanges={hasChanges}
          value={values.requestsReimbursement}
          onChange={(isRequested) => setValue('requestsReimbursement', isRequested)}
        />
        <Grid>
          <LoadField value={values.loadId} onChange={(loadId) => setValue('loadId', loadId)} />
          {values.category === 'fuel' && <UnitNumberField control={control} name="unitNumber" />}
        </Grid>
        <FormTextField control={control} name="note" label={t('expenses.note')} multiline />
        <DocumentsEditor acceptsReceipt attachments={values.attachments} onChange={setAttachments} />
        {source.recordId !== null && (
          <DeleteButton
            label={t('expenses.delete')}
            message={latestRequest?.status === 'pending' ? t('requests.deleteWarning') : t('expenses.deleteWarning')}
            onDelete={deleteExpense}
          />
        )}
      </ScrollBody>
      <Footer>
        <Button
          isLarge
          grows
          label={t('expenses.save')}
          onPress={() => waitForSuggestion().then(() => submitExpense())}
        />
      </Footer>
    </>
  );
}

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>) {
  const { expenseId, loadId } = route.params;
  const { t } = useLocale();
  const account = useAccount();
  const source = useSnapshotQuery(
    useCallback((db) => readExpenseSource(db, account, { expenseId, loadId }), [account, expenseId, loadId]),
  );
  return (
    <Screen title={expenseId ? t('expenses.editTitle') : t('expenses.newTitle')}>
      <AsyncContent value={source}>
        {(loadedSource) => <ExpenseEditor key={loadedSource.recordId} source={loadedSource} />}
      </AsyncContent>
    </Screen>
  );
}
