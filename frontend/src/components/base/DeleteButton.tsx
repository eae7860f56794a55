import { useConfirmation } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { Button } from './Button';

interface DeleteButtonProps {
  label: string;
  /** Says what will be lost. */
  message: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({ label, message, onDelete }: DeleteButtonProps) {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: label,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  }

  return <Button variant="dangerTinted" icon="trash-outline" label={label} onPress={confirmAndDelete} />;
}
