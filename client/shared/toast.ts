import { create } from 'zustand';
import { toRequestFailure } from './api/RequestFailure';
import { useLanguage } from './i18n/i18n';

interface Toast {
  text: string;
  action?: { label: 'retry' | 'open'; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null; toastCount: number }>(() => ({
  toast: null,
  toastCount: 0,
}));

export function showToast(text: string, action?: Toast['action']): void {
  useToastStore.setState(({ toastCount }) => ({
    toast: { text, action },
    toastCount: toastCount + 1,
  }));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showFailureToast(error: unknown, retry: () => void): void {
  const { text, isRetryable } = toRequestFailure(error);
  showToast(
    text[useLanguage.getState()],
    isRetryable ? { label: 'retry', onPress: retry } : undefined,
  );
}
