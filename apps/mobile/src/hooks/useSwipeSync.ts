import type { Card, Page } from '@td/core/api/shapes';
import type { ServerFrame } from '@td/core/api/socket';
import { useEffect } from 'react';
import { onFrame } from '../services/socket';
import { refetchChanged } from '../services/socket/refetch';
import { dismissMatch, setDecision, useSwipes } from '../store/swipes';
import { memberKey } from './useMember';
import { NEARBY_KEY } from './useNearbyMembers';
import { editPages } from './usePagedQuery';

/** An undo may have been missed while the socket was down, so the server's list takes over. */
function handOverDecisions(): void {
  const { decisions, unsent } = useSwipes.getState();
  if (unsent > 0 || Object.keys(decisions).length === 0) return;
  editPages<Page<Card>>(NEARBY_KEY, (page) => ({
    ...page,
    items: page.items.filter(({ id }) => !decisions[id]),
  }));
  useSwipes.setState({ decisions: {} });
  refetchChanged(NEARBY_KEY);
}

// This device hears of its own swipes too, perhaps late, and that must change nothing.
function apply(frame: ServerFrame): void {
  const { decisions } = useSwipes.getState();
  switch (frame.type) {
    case 'swipe.made':
      if ([frame.decision, 'like'].includes(decisions[frame.memberId] ?? '')) return;
      setDecision(frame.memberId, frame.decision);
      refetchChanged(memberKey(frame.memberId));
      break;
    case 'swipe.undone':
      if (decisions[frame.memberId]) setDecision(frame.memberId, undefined);
      dismissMatch(frame.memberId);
      refetchChanged(memberKey(frame.memberId));
      refetchChanged(NEARBY_KEY);
      break;
    case 'ready':
      handOverDecisions();
  }
}

/** Follows the swipes and undos that the member makes on their other devices. Mounted once. */
export function useSwipeSync(): void {
  useEffect(() => onFrame(apply), []);
}
