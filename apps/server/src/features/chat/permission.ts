import { chatRight } from '@td/core/rules/chat';
import type { Database } from '../../platform/database/database';
import type { Member } from '../../platform/http/caller';
import { Refusal, unavailable } from '../../platform/refusal';
import { requireVisibleMember } from '../members/queries';
import { findReadableSide, findTies, type Side } from './conversation-queries';

/** Answers for somebody else's conversation exactly as for one that never existed. */
export async function requireSide(
  db: Database,
  reader: Pick<Member, 'id'>,
  conversationId: string,
): Promise<Side> {
  const side = await findReadableSide(db, reader.id, conversationId);
  if (!side) throw unavailable();
  return side;
}

/** `withoutVip` is the code for a free member: the socket and the HTTP API name it differently. */
export async function requireRightToWrite(
  db: Database,
  sender: Member,
  recipientId: string,
  now: Date,
  withoutVip: 'forbidden' | 'vip_required' = 'forbidden',
): Promise<void> {
  await requireVisibleMember(db, sender, recipientId, now);
  const { vip } = sender.entitlement;
  if (!vip) throw new Refusal(withoutVip, 'Writing needs a VIP membership.');
  if (chatRight(await findTies(db, sender.id, recipientId), vip) !== 'open') {
    throw new Refusal(
      'forbidden',
      'You can write to a match, or to a member who flirted with you.',
    );
  }
}
