import type { LikeItem, LikesPage } from '@td/core/api/likes';
import type { Card } from '@td/core/api/shapes';
import type { Decision } from '@td/core/rules/likes';
import { useState } from 'react';
import { t } from '../i18n';
import { serverNow } from '../services/api/clock';
import { useSwipes } from '../store/swipes';
import { hideToast, showToast, useToast } from '../store/toast';
import { segmentKey } from './useLikes';
import { editPages } from './usePagedQuery';
import { useSwipe, useUndo } from './useSwipe';

function leaveLikedMe(member: Card): void {
  editPages<LikesPage>(segmentKey('liked_me'), (page) => ({
    ...page,
    items: page.items.filter((item) => item.member.id !== member.id),
  }));
}

function joinMutual(member: Card): void {
  const match: LikeItem = { member, at: serverNow().toISOString(), mutual: true, passed: false };
  for (const segment of ['mutual', 'i_liked'] as const) {
    editPages<LikesPage>(segmentKey(segment), (page, index) =>
      index === 0 ? { ...page, items: [match, ...page.items] } : page,
    );
  }
}

/** Undo takes back the latest swipe, whichever that is, so the offer ends with the next one. */
function offerUndo(member: Card, undo: () => void): void {
  const toast = {
    message: t('likes.tile.dismissed', { name: member.displayName }),
    action: { label: t('likes.tile.undo'), onPress: undo },
  };
  showToast(toast);
  const stopWatching = useSwipes.subscribe(({ unsent }) => {
    if (unsent === 0) return;
    stopWatching();
    if (useToast.getState().toast === toast) hideToast();
  });
}

interface LikeAnswers {
  answer: (member: Card, decision: Decision) => void;
  /** Members whose answer is on its way. They leave the list at once, and return if it fails. */
  answering: readonly string[];
}

export function useAnswerLike(): LikeAnswers {
  const swipe = useSwipe();
  const undo = useUndo();
  const [answering, setAnswering] = useState<string[]>([]);

  async function answer(member: Card, decision: Decision): Promise<void> {
    setAnswering((ids) => [...ids, member.id]);
    if (await swipe(member, decision)) {
      const { matches, unsent } = useSwipes.getState();
      leaveLikedMe(member);
      if (matches.some(({ id }) => id === member.id)) joinMutual(member);
      if (decision === 'pass' && unsent === 0) offerUndo(member, undo);
    }
    setAnswering((ids) => ids.filter((id) => id !== member.id));
  }
  return { answering, answer: (member, decision) => void answer(member, decision) };
}
