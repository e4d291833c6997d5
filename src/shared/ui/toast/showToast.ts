import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { announceMessage } from '../../lib';

const VISIBILITY_MS = { success: 3000, error: 5000, errorWithRetry: 12_000 };

export interface ToastProps {
  onRetry?: () => void;
}

let currentToast: { params: ToastShowParams; expiryTime: number } | null = null;

function presentToast(type: string, message: string, duration: number, props: ToastProps): void {
  const params: ToastShowParams = {
    type,
    text1: message,
    props,
    onHide: () => {
      currentToast = null;
    },
  };
  currentToast = { params, expiryTime: Date.now() + duration };
  Toast.show({ ...params, visibilityTime: duration });
  announceMessage(message);
}

export function showToast(message: string): void {
  presentToast('success', message, VISIBILITY_MS.success, {});
}

export function showErrorToast(message: string, onRetry?: () => void): void {
  const duration = onRetry ? VISIBILITY_MS.errorWithRetry : VISIBILITY_MS.error;
  presentToast('error', message, duration, { onRetry });
}

/** Shows the current toast, for its remaining time, in the host that is now on top. */
export function resumeToast(): void {
  if (!currentToast) return;
  const visibilityTime = currentToast.expiryTime - Date.now();
  if (visibilityTime > 0) Toast.show({ ...currentToast.params, visibilityTime });
}
