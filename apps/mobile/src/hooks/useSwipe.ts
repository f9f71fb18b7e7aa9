import { likesApi } from '@td/core/api/likes';
import type { Card } from '@td/core/api/shapes';
import type { Decision } from '@td/core/rules/likes';
import { t } from '../i18n';
import { call } from '../services/api/client';
import { Failure, failureText, isFailure } from '../services/api/failure';
import { celebrate, tick } from '../services/haptics';
import { invalidate, queryClient } from '../services/queryClient';
import { enqueue } from '../store/swipeQueue';
import { addMatch, dismissMatch, returnCard, setDecision, useSwipes } from '../store/swipes';
import { showFailure, showToast } from '../store/toast';
import { openUpgrade } from '../store/upgrade';
import { forgetMember } from './forgetMember';
import { useEntitlement } from './useEntitlement';
import { useIsOnline } from './useIsOnline';
import { memberKey } from './useMember';
import { NEARBY_KEY } from './useNearbyMembers';

function refreshAfterSwipe(memberId: string): void {
  invalidate('likes', 'flirts');
  void queryClient.invalidateQueries({ queryKey: memberKey(memberId) });
}

function takeBack(member: Card, earlier: Decision | undefined, error: unknown): void {
  // They have signed out since, and the next person to look must not read the name.
  if (isFailure(error, 'unauthorized')) return;

  if (isFailure(error, 'unavailable')) forgetMember(member.id);
  else if (isFailure(error, 'conflict')) setDecision(member.id, 'like');
  else if (earlier) setDecision(member.id, earlier);
  else returnCard(member);

  const words = { name: member.displayName, reason: failureText(error) };
  showToast({ message: t('discovery.swipe.notSaved', words), tone: 'error' });
}

function swipe(member: Card, decision: Decision): Promise<boolean> {
  const earlier = useSwipes.getState().decisions[member.id];
  setDecision(member.id, decision);
  tick();

  return enqueue(async () => {
    try {
      const { matched } = await call(likesApi.swipe, { body: { toUser: member.id, decision } });
      if (matched) {
        addMatch(member);
        celebrate();
      }
      return true;
    } catch (error) {
      takeBack(member, earlier, error);
      return false;
    } finally {
      refreshAfterSwipe(member.id);
    }
  });
}

function undo(): void {
  void enqueue(async (previousSucceeded) => {
    // The swipe that this was meant for failed and is back already; going on would undo another.
    if (!previousSucceeded) return true;
    try {
      const { member } = await call(likesApi.undo);
      if (member) {
        returnCard(member);
        dismissMatch(member.id);
        refreshAfterSwipe(member.id);
        void queryClient.invalidateQueries({ queryKey: NEARBY_KEY });
      } else showToast({ message: t('discovery.swipe.undoneAndGone') });
      return true;
    } catch (error) {
      if (isFailure(error, 'vip_required')) {
        invalidate('me');
        openUpgrade('undo', undo);
      } else showFailure(error);
      return false;
    }
  });
}

function refuseOffline(): Promise<boolean> {
  showFailure(new Failure('offline'));
  return Promise.resolve(false);
}

/**
 * Likes or passes at once, and saves behind the scenes. It resolves to whether the swipe was
 * saved and never rejects: a failure is shown, and the member comes back.
 */
export function useSwipe(): typeof swipe {
  return useIsOnline() ? swipe : refuseOffline;
}

/** Takes back the latest swipe. A free member is offered VIP, and the undo follows a purchase. */
export function useUndo(): () => void {
  return useEntitlement().vip ? undo : () => openUpgrade('undo', undo);
}
