import { create } from 'zustand';
import { resetOnSignOut } from './session';

/** What is typed and not yet sent, by conversation, so that leaving the screen loses nothing. */
export const useDrafts = create<Partial<Record<string, string>>>(() => ({}));
resetOnSignOut(useDrafts);

export function setDraft(conversationId: string, text: string): void {
  useDrafts.setState({ [conversationId]: text });
}
