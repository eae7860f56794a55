import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './useApp';
import { useLocale } from './useLocale';

/** Asks before unsaved input is left. Returns a function that leaves without asking, for use after saving. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isFinishedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isFinishedRef.current) return navigation.dispatch(action);
    void requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return (navigate = () => navigation.goBack()) => {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    navigate();
  };
}
