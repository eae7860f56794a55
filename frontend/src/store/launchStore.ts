import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/createServices';
import { getErrorCode, reportUnexpectedError } from '../services/failures';

interface LaunchState {
  isReady: boolean;
  errorCode: string | null;
  launchApp: () => Promise<void>;
}

export function createLaunchStore(services: Services) {
  return createStore<LaunchState>((set) => ({
    isReady: false,
    errorCode: null,

    async launchApp() {
      try {
        await services.launch();
        set({ isReady: true, errorCode: null });
      } catch (error) {
        reportUnexpectedError(services.device, error);
        set({ isReady: false, errorCode: getErrorCode(error) });
      }
    },
  }));
}
