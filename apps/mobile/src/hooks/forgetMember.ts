import type { Card, Page } from '@td/core/api/shapes';
import { setDecision } from '../store/swipes';
import { editPages } from './usePagedQuery';

/** Drops a member who was blocked, unmatched or has left from Matches, Quick Match and Who's Online. */
export function forgetMember(memberId: string): void {
  editPages<Page<Card>>(['members'], (page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== memberId),
  }));
  setDecision(memberId, undefined);
}
