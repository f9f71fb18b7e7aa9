import type { Card } from '@td/core/api/shapes';
import type { Decision } from '@td/core/rules/likes';
import { create } from 'zustand';
import { resetOnSignOut } from './session';

interface SwipesState {
  /**
   * This run's decisions, saved or on their way. Lists are filtered by them instead of edited,
   * because a page that was asked for before a swipe can arrive after it.
   */
  decisions: Partial<Record<string, Decision>>;
  /** Cards that go back on top of Quick Match, the latest first. */
  returned: Card[];
  /** Matches whose overlay has yet to be dismissed, the earliest first. */
  matches: Card[];
  /** Swipes and undos that the server has not answered yet. */
  unsent: number;
}

export const useSwipes = create<SwipesState>(() => ({
  decisions: {},
  returned: [],
  matches: [],
  unsent: 0,
}));
resetOnSignOut(useSwipes);

const without = (cards: Card[], memberId: string): Card[] =>
  cards.filter(({ id }) => id !== memberId);

export function setDecision(memberId: string, decision: Decision | undefined): void {
  useSwipes.setState(({ decisions, returned }) => ({
    decisions: { ...decisions, [memberId]: decision },
    returned: without(returned, memberId),
  }));
}

export function returnCard(member: Card): void {
  useSwipes.setState(({ decisions, returned }) => ({
    decisions: { ...decisions, [member.id]: undefined },
    returned: [member, ...without(returned, member.id)],
  }));
}

export function clearReturnedCards(): void {
  useSwipes.setState({ returned: [] });
}

export function addMatch(member: Card): void {
  useSwipes.setState(({ matches }) => ({ matches: [...without(matches, member.id), member] }));
}

export function dismissMatch(memberId: string): void {
  useSwipes.setState(({ matches }) => ({ matches: without(matches, memberId) }));
}
