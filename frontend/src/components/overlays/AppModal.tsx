import { useEffect, useId, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useApp } from '../../hooks/useApp';
import { FadingModal } from './FadingModal';
import { OverlayHost } from './OverlayHost';

export interface AppModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted, and that can show dialogs and toasts above itself. */
export function AppModal({ title, onClose, children }: AppModalProps) {
  const modalId = useId();
  const { overlays } = useApp().stores;
  useEffect(() => overlays.getState().registerModal(modalId), [overlays, modalId]);

  return (
    <FadingModal title={title} onClose={onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        {children}
        <OverlayHost modalId={modalId} />
      </GestureHandlerRootView>
    </FadingModal>
  );
}
