import { documentSchema } from '@hubmile/core/records/document';
import { useState } from 'react';
import { Button } from '../../components/base/Button';
import { ImportFields } from '../../components/documents/ImportFields';
import { useDocumentImport } from '../../components/documents/useDocumentImport';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { RowGroup } from '../../components/layout/Card';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { LoadField } from '../../components/records/LoadField';
import {
  addAttachment,
  listAttachments,
  saveAttachments,
  selectReceipt,
  type DocumentParent,
} from '../../db/repositories/documentRepository';
import { reviseExpense } from '../../db/repositories/requestRepository';
import { useAccount, useConfirmation, useToast } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { useStagedFileCleanup } from '../../hooks/useStagedFileCleanup';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useWithdrawalWarning } from '../../hooks/useWithdrawalWarning';
import { ExpenseField } from './ExpenseField';

export function ImportDocumentScreen() {
  const { t } = useLocale();
  const { database, records } = useAccount();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const confirmEdit = useWithdrawalWarning();
  const documentImport = useDocumentImport();
  const { attachment } = documentImport;
  const [{ parentType, parentId }, setParent] = useState<{
    parentType: DocumentParent['parentType'];
    parentId: string | null;
  }>({ parentType: 'load', parentId: null });
  const [usesAsReceipt, setUsesAsReceipt] = useState(false);
  const leaveScreen = useUnsavedChangesGuard(attachment !== null);
  useStagedFileCleanup(attachment ? [attachment] : []);
  const ParentField = parentType === 'load' ? LoadField : ExpenseField;

  async function confirmNewReceipt(expenseId: string): Promise<boolean> {
    const currentReceipt = selectReceipt(await database.read((db) => listAttachments(db, [expenseId])));
    const replacement = {
      title: t('documents.replaceTitle'),
      message: t('documents.removeWarning'),
      confirmLabel: t('documents.replace'),
      isDestructive: true,
    };
    if (currentReceipt && !(await requestConfirmation(replacement))) return false;
    return confirmEdit(expenseId);
  }

  async function attachDocument(): Promise<void> {
    const isReceipt = parentType === 'expense' && usesAsReceipt;
    if (!attachment || !parentId || (isReceipt && !(await confirmNewReceipt(parentId)))) return;
    await database.write(async (db) => {
      const previous = await listAttachments(db, [parentId]);
      const next = addAttachment(previous, { ...attachment, role: isReceipt ? 'receipt' : 'attachment' });
      await saveAttachments(db, records, { parentType, parentId }, { previous, next });
      if (isReceipt) await reviseExpense(db, records, parentId);
    });
    showToast({ tone: 'success', message: t('documents.attached') });
    documentImport.sendIfRequested();
    leaveScreen();
  }

  return (
    <Screen title={t('documents.importTitle')}>
      <ScrollBody>
        <ImportFields documentImport={documentImport} />
        <SectionHeader title={t('documents.attachTo')} />
        <SegmentedControl
          label={t('documents.attachTo')}
          options={documentSchema.shape.parentType.options.map((value) => ({
            value,
            label: t(`sync.recordType.${value}`),
          }))}
          value={parentType}
          onChange={(type) => setParent({ parentType: type, parentId: null })}
        />
        <ParentField value={parentId} onChange={(id) => setParent({ parentType, parentId: id })} />
        {parentType === 'expense' && (
          <RowGroup>
            <SwitchRow title={t('documents.useAsReceipt')} value={usesAsReceipt} onChange={setUsesAsReceipt} />
          </RowGroup>
        )}
      </ScrollBody>
      <Footer>
        <Button
          isLarge
          grows
          label={t('documents.attach')}
          isDisabled={!attachment || !parentId}
          onPress={attachDocument}
        />
      </Footer>
    </Screen>
  );
}
