import type { Card } from '@td/core/api/shapes';
import { create } from 'zustand';
import { serverNow } from '../services/api/clock';
import { resetOnSignOut } from './session';

export interface FlirtDraft {
  member: Card;
  /** The same for every try at sending this draft, so that the server sends it only once. */
  clientId: string;
}

interface FlirtsState {
  /** Stays after closing, so that the sheet keeps its words while it slides away. */
  draft?: FlirtDraft;
  isOpen: boolean;
  reminderAt?: string;
}

export const useFlirtStore = create<FlirtsState>(() => ({ isOpen: false }));
resetOnSignOut(useFlirtStore);

export function openFlirt(member: Card): void {
  const clientId = serverNow().getTime().toString();
  useFlirtStore.setState({ draft: { member, clientId }, isOpen: true });
}

export function closeFlirt(): void {
  useFlirtStore.setState({ isOpen: false });
}

export function isBeingWritten(draft: FlirtDraft): boolean {
  const state = useFlirtStore.getState();
  return state.isOpen && state.draft === draft;
}

export function noteReminder(reminderAt: string): void {
  useFlirtStore.setState({ reminderAt });
}
