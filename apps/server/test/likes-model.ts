import type { Decision, LikeSegment } from '@td/core/rules/likes';

interface ModelSwipe {
  from: number;
  to: number;
  decision: Decision;
  at: number;
  asVip: boolean;
  undone?: boolean;
  voided?: boolean;
}

const WEEK_MS = 7 * 24 * 60 * 60_000;

/**
 * The rules of Likes in their plainest form, sharing no code with the server. Members are numbers,
 * and each action returns the error code that it should get, or 'ok'.
 */
export function createLikesModel(size: number, now: () => number) {
  const members = Array.from({ length: size }, () => ({
    vipUntil: 0,
    privateUntil: 0,
    suspended: false,
    interested: true,
  }));
  const swipes: ModelSwipe[] = [];
  const blocks = new Set<string>();
  const unmatched = new Set<string>();

  const member = (index: number) => members[index] as (typeof members)[number];
  const isVip = (a: number) => now() < member(a).vipUntil;
  const eitherWay = (pairs: Set<string>, a: number, b: number) =>
    pairs.has(`${a}>${b}`) || pairs.has(`${b}>${a}`);
  const between = (a: number, b: number) =>
    swipes.filter(({ from, to, undone }) => from === a && to === b && !undone);
  const inForce = (a: number, b: number) => {
    const newest = between(a, b).at(-1);
    return newest?.voided ? undefined : newest;
  };
  const likes = (a: number, b: number) => inForce(a, b)?.decision === 'like';
  const isMatch = (a: number, b: number) => likes(a, b) && likes(b, a);
  const canSee = (a: number, b: number) =>
    a !== b &&
    !member(b).suspended &&
    !eitherWay(blocks, a, b) &&
    !eitherWay(unmatched, a, b) &&
    (likes(b, a) || (member(b).interested && member(b).privateUntil <= now()));

  function voidLikes(a: number, b: number) {
    if (likes(a, b)) between(a, b).forEach((swipe) => (swipe.voided = true));
    if (likes(b, a)) between(b, a).forEach((swipe) => (swipe.voided = true));
  }

  const isIn = {
    liked_me: (a: number, b: number) => likes(b, a) && !likes(a, b) && !inForce(a, b)?.asVip,
    i_liked: likes,
    mutual: isMatch,
  };

  return {
    member,
    isVip,
    segment: (a: number, segment: LikeSegment) =>
      [...members.keys()].filter((b) => canSee(a, b) && isIn[segment](a, b)),

    swipe(a: number, b: number, decision: Decision) {
      if (!canSee(a, b)) return 'unavailable';
      if (likes(a, b)) return decision === 'pass' ? 'conflict' : 'ok';
      const passed = inForce(a, b);
      const isRepeat = decision === 'pass' && passed && (passed.asVip || !isVip(a));
      if (!isRepeat) swipes.push({ from: a, to: b, decision, at: now(), asVip: isVip(a) });
      return 'ok';
    },
    undo(a: number) {
      if (!isVip(a)) return 'vip_required';
      const latest = swipes.findLast(({ from, undone }) => from === a && !undone);
      if (!latest || now() - latest.at > 10 * 60_000) return 'nothing_to_undo';
      latest.undone = true;
      return 'ok';
    },
    unmatch(a: number, b: number) {
      if (!canSee(a, b) || !isMatch(a, b)) return 'unavailable';
      unmatched.add(`${a}>${b}`);
      voidLikes(a, b);
      return 'ok';
    },
    block(a: number, b: number) {
      blocks.add(`${a}>${b}`);
      voidLikes(a, b);
      return 'ok';
    },
    unblock(a: number, b: number) {
      blocks.delete(`${a}>${b}`);
      return 'ok';
    },
    buyWeek(a: number) {
      const buyer = member(a);
      buyer.vipUntil = Math.max(buyer.vipUntil, now()) + WEEK_MS;
      if (buyer.privateUntil > now()) buyer.privateUntil = buyer.vipUntil;
      return 'ok';
    },
    goPrivate(a: number) {
      if (!isVip(a)) return 'vip_required';
      member(a).privateUntil = member(a).vipUntil;
      return 'ok';
    },
  };
}
