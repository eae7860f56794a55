import { requiredReasonSchema } from '@hubmile/core/fleet/schemas';
import { detectDocumentMimeType } from '@hubmile/core/records/fileSignature';
import type { ReimbursementRequest } from '@hubmile/core/records/request';
import { useState } from 'react';
import { fetchReceipt, postRequestAction } from '../../api/requestsApi';
import { Badge } from '../../components/base/Badge';
import { Button } from '../../components/base/Button';
import { FileViewer } from '../../components/documents/FileViewer';
import { TextPromptSheet } from '../../components/overlays/TextPromptSheet';
import { RequestCard } from '../../components/records/RequestCard';
import type { FileReference } from '../../device/files';
import { useAccount, useToast } from '../../hooks/useApp';
import { useFleetChange } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { runBestEffort } from '../../services/failures';
import { buildSafeFileName } from '../../services/files/fileNames';
import { writeTemporaryFile } from '../../services/files/temporaryFiles';
import { AppError } from '../../utils/appError';

function ReceiptButton({ request: { id, receiptDocumentId, receiptRemoteId } }: { request: ReimbursementRequest }) {
  const { t } = useLocale();
  const { device, send } = useAccount();
  const [file, setFile] = useState<FileReference | null>(null);
  if (!receiptRemoteId) {
    return receiptDocumentId ? (
      <Badge icon="cloud-upload" tone="info" label={t('fleet.receiptOutstanding')} />
    ) : (
      <Badge icon="remove-circle" tone="neutral" label={t('fleet.noReceipt')} />
    );
  }

  async function downloadReceipt(): Promise<void> {
    const bytes = await fetchReceipt(send, id);
    const mime = detectDocumentMimeType(bytes);
    if (!mime) throw new AppError('network');
    setFile(await writeTemporaryFile(device, { name: buildSafeFileName(`receipt-${id}`, mime), mime }, bytes));
  }

  /** A driver's receipt is not kept on the manager's phone. */
  function closeViewer({ uri }: FileReference): void {
    setFile(null);
    void runBestEffort(device, device.files.deleteTemporaryFile(uri));
  }

  return (
    <>
      <Button variant="tinted" icon="receipt-outline" label={t('fleet.viewReceipt')} onPress={downloadReceipt} />
      {file && <FileViewer title={t('expenses.receipt')} file={file} onClose={() => closeViewer(file)} />}
    </>
  );
}

export function FleetRequestCard({ request }: { request: ReimbursementRequest }) {
  const { t, formatMoney } = useLocale();
  const changeFleet = useFleetChange();
  const showToast = useToast();
  const [isRejecting, setIsRejecting] = useState(false);
  const description = joinDetails(formatMoney(request.amountCents), request.driverName);

  async function approveRequest(): Promise<void> {
    await changeFleet((send) => postRequestAction(send, request.id, 'approve'), {
      title: t('fleet.approveTitle'),
      message: joinDetails(description, t('fleet.decisionIsFinal')),
      confirmLabel: t('fleet.approve'),
      isDestructive: false,
    });
  }

  async function rejectRequest(reason: string): Promise<void> {
    await changeFleet((send) => postRequestAction(send, request.id, 'reject', reason));
    showToast({ tone: 'info', message: joinDetails(t('requests.status.rejected'), description) });
  }

  return (
    <>
      <RequestCard request={request} title={request.driverName} receipt={<ReceiptButton request={request} />}>
        {request.status === 'pending' && (
          <>
            <Button
              variant="dangerTinted"
              grows
              icon="close"
              label={t('fleet.reject')}
              onPress={() => setIsRejecting(true)}
            />
            <Button variant="success" grows icon="checkmark" label={t('fleet.approve')} onPress={approveRequest} />
          </>
        )}
      </RequestCard>
      {isRejecting && (
        <TextPromptSheet
          title={description}
          field={{ label: t('fleet.reason'), hint: t('fleet.reasonHint'), multiline: true }}
          schema={requiredReasonSchema.shape.reason}
          submitLabel={t('fleet.reject')}
          isDestructive
          onSubmit={rejectRequest}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
