import { createStore } from 'zustand/vanilla';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Toast {
  tone: 'success' | 'info' | 'danger';
  message: string;
}

export type Dialog = ConfirmationOptions & { closeDialog: (isConfirmed: boolean) => void };

interface OverlayState {
  dialog: Dialog | null;
  toast: Toast | null;
  /** The open modals, innermost last. That one hosts dialogs and toasts: iOS shows nothing beside an open modal. */
  modalIds: string[];
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  showToast: (toast: Toast | null) => void;
  /** Returns a function that unregisters the modal. */
  registerModal: (id: string) => () => void;
  /** Runs `action` now, or when the last open modal closes. */
  runAfterModals: (action: () => void) => void;
}

export function createOverlayStore() {
  return createStore<OverlayState>((set, get, store) => ({
    dialog: null,
    toast: null,
    modalIds: [],

    requestConfirmation: (options) =>
      new Promise((resolve) => {
        get().dialog?.closeDialog(false);
        const closeDialog = (isConfirmed: boolean) => {
          set({ dialog: null });
          resolve(isConfirmed);
        };
        set({ dialog: { ...options, closeDialog } });
      }),

    showToast: (toast) => set({ toast }),

    runAfterModals(action) {
      if (get().modalIds.length === 0) return action();
      const unsubscribe = store.subscribe(({ modalIds }) => {
        if (modalIds.length > 0) return;
        unsubscribe();
        action();
      });
    },

    registerModal(id) {
      set({ modalIds: [...get().modalIds, id] });
      return () => set({ modalIds: get().modalIds.filter((modalId) => modalId !== id) });
    },
  }));
}
