import type { InjectionToken } from 'tsyringe';
import type { StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const TOASTS: InjectionToken<StoreApi<{ toast?: Toast }>> =
  Symbol('Toasts');
