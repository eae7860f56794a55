import type { User } from '@hubmile/core/account/user';
import { use } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/account/openAccount';
import type { Services } from '../services/createServices';
import { AccountContext, AppContext } from '../store/appContext';

export function useApp() {
  const context = use(AppContext);
  if (!context) throw new Error('useApp was called outside AppContext');
  return context;
}

export function useServices(): Services {
  return useApp().services;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called on a signed-out screen');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().profile.store);
}

export function useDeviceId(): string {
  return useStore(useApp().stores.settings, (state) => state.settings?.deviceId ?? '');
}

export function useHasOpenShift(): boolean {
  return useStore(useApp().stores.settings, (state) => Boolean(state.settings?.recordingUserId));
}

export function useConfirmation() {
  return useStore(useApp().stores.overlays, (state) => state.requestConfirmation);
}

export function useToast() {
  return useStore(useApp().stores.overlays, (state) => state.showToast);
}
