import { flirtsApi } from '@td/core/api/flirts';
import type { FlirtKind } from '@td/core/rules/flirts';
import type { TestMember } from './members';
import type { TestServer } from './server';

export function flirt(from: TestMember, to: { id: string }, kind?: FlirtKind) {
  return from.call(flirtsApi.send, { body: { toUser: to.id, kind } });
}

export function refusedFlirt(from: TestMember, to: { id: string }) {
  return from.refusal(flirtsApi.send, { body: { toUser: to.id } });
}

export async function addMembers(server: TestServer, count: number) {
  const members: TestMember[] = [];
  while (members.length < count) members.push(await server.addMember());
  return members;
}

/** Flirts with this many new members, and gives them. */
export async function spendFlirts(server: TestServer, sender: TestMember, count: number) {
  const recipients = await addMembers(server, count);
  for (const recipient of recipients) await flirt(sender, recipient);
  return recipients;
}
