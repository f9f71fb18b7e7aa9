import { create } from 'zustand';
import { failureText } from '../services/api/failure';
import { resetOnSignOut } from './session';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'error' | 'flirt';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast?: Toast }>(() => ({}));
resetOnSignOut(useToast);

/** Replaces the toast that is showing, if any. */
export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function showFailure(error: unknown): void {
  showToast({ message: failureText(error), tone: 'error' });
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}
