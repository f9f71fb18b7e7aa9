/** `vip_required` means that VIP is all that is missing; `closed`, that it would not help. */
export const CHAT_RIGHTS = ['open', 'vip_required', 'closed'] as const;
export type ChatRight = (typeof CHAT_RIGHTS)[number];

/** What lies between a sender and a recipient. */
export interface ChatTies {
  matched: boolean;
  /** The recipient has flirted with the sender. */
  flirtedWith: boolean;
  /** The sender flirted, and the recipient has written since. */
  flirtAnswered: boolean;
}

export function chatRight(
  { matched, flirtedWith, flirtAnswered }: ChatTies,
  senderIsVip: boolean,
): ChatRight {
  if (!matched && !flirtedWith && !flirtAnswered) return 'closed';
  return senderIsVip ? 'open' : 'vip_required';
}
