import type Ionicons from '@expo/vector-icons/Ionicons';
import { create } from 'zustand';
import { onSignOut } from './session';

interface Question {
  title: string;
  message?: string;
  icon?: keyof typeof Ionicons.glyphMap;
  confirmLabel: string;
  /** Null leaves only the confirming button, for something that just has to be read. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface DialogState {
  /** Stays after the answer, so that the dialog keeps its words while it closes. */
  question?: Question;
  resolve?: (confirmed: boolean) => void;
}

export const useDialog = create<DialogState>(() => ({}));

export function answerDialog(confirmed: boolean): void {
  useDialog.getState().resolve?.(confirmed);
  useDialog.setState({ resolve: undefined });
}
onSignOut(() => answerDialog(false));

/** Asks in a dialog. Closing it in any other way than by confirming gives false. */
export function confirm(question: Question): Promise<boolean> {
  answerDialog(false);
  return new Promise((resolve) => useDialog.setState({ question, resolve }));
}
