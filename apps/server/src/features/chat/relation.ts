import { chatRight, type ChatRight } from '@td/core/rules/chat';
import type { Database } from '../../platform/database/database';
import type { Member } from '../../platform/http/caller';
import { findSideTowards, findTies } from './conversation-queries';

/** For a member whom the viewer can see. */
export async function chatRelation(
  db: Database,
  viewer: Pick<Member, 'id' | 'entitlement'>,
  memberId: string,
): Promise<{ chat: ChatRight; conversationId: string | null }> {
  const ties = await findTies(db, viewer.id, memberId);
  const side = await findSideTowards(db, viewer.id, memberId);
  return {
    chat: chatRight(ties, viewer.entitlement.vip),
    // That the other member opened a conversation and wrote nothing is their own business.
    conversationId: side?.activeAt ? side.conversationId : null,
  };
}
