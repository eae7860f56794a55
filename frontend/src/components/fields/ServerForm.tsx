import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { getErrorCode, reportUnexpectedError } from '../../services/failures';
import { Banner } from '../base/Banner';
import { Button } from '../base/Button';

interface ServerFormProps {
  submitLabel: string;
  onSubmit: () => Promise<unknown>;
  /** Receives a function that submits, for the last field's return key. */
  children: (submitForm: () => void) => ReactNode;
}

/** Fields, the server's refusal if there is one, and the submit button. */
export function ServerForm({ submitLabel, onSubmit, children }: ServerFormProps) {
  const { describeErrorCode } = useLocale();
  const { device } = useServices();
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const { runAction: submitForm, isBusy } = useAction(async () => {
    setErrorCode(null);
    await onSubmit().catch((error: unknown) => {
      reportUnexpectedError(device, error);
      setErrorCode(getErrorCode(error));
    });
  });

  return (
    <>
      {children(submitForm)}
      {errorCode !== null && <Banner tone="danger" message={describeErrorCode(errorCode)} />}
      <Button isLarge label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
