import { createAccountStore } from './accountStores';

export type Toast = {
  message: string;
  kind?: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): void };
};

export const useToastStore = createAccountStore<{ toast: Toast | null }>({
  toast: null,
});

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
