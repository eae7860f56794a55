import { useLocale } from '../../hooks/useLocale';
import { Button } from '../base/Button';
import type { AppModalProps } from './AppModal';
import { Sheet } from './Sheet';

interface FormSheetProps extends AppModalProps {
  submitLabel: string;
  onSubmit: () => unknown;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
}

export function FormSheet({ submitLabel, onSubmit, isDestructive, isSubmitDisabled, ...sheetProps }: FormSheetProps) {
  const { t } = useLocale();
  const footer = (
    <>
      <Button variant="neutral" isLarge grows label={t('common.cancel')} onPress={sheetProps.onClose} />
      <Button
        variant={isDestructive ? 'danger' : 'solid'}
        isLarge
        grows
        isDisabled={isSubmitDisabled}
        label={submitLabel}
        onPress={onSubmit}
      />
    </>
  );
  return <Sheet closesOnBackdrop={false} footer={footer} {...sheetProps} />;
}
