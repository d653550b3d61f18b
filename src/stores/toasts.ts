import { AccessibilityInfo } from 'react-native';

import { createAccountStore } from './accountStores';

const TOAST_DURATION_MS = 4_500;

type Toast = {
  message: string;
  kind?: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): void };
};

/** Each screen has its own `ToastHost`, so the expiry time is kept here. */
export const useToastStore = createAccountStore({
  toast: null as Toast | null,
  expiresAtMs: 0,
});

export function showToast(toast: Toast): void {
  useToastStore.setState({
    toast,
    expiresAtMs: Date.now() + TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
