import type { LikeItem } from '@td/core/api/likes';
import { bandText, joinFacts } from './members';
import { timeAgo } from './time';

/** "5 km · 10 min ago". */
export function likeFacts({ member, at }: LikeItem, now: Date): string {
  return joinFacts(bandText(member.distanceBand), timeAgo(at, now));
}
