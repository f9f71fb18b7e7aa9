import { randomUUID } from 'node:crypto';
import { flirtsApi } from '@td/core/api/flirts';
import { expect, test } from 'vitest';
import { addMembers } from '../../../test/flirts';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();

async function sendAtOnce(sender: TestMember, bodies: object[]) {
  const responses = await Promise.all(bodies.map((body) => sender.send(flirtsApi.send, { body })));
  const outcomes: Record<string, number> = {};
  for (const response of responses) {
    const outcome = response.json().error?.code ?? 'sent';
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  }
  const stored = await server.db.selectFrom('flirts').select('id').execute();
  return { ...outcomes, stored: stored.length };
}

test("a free member's 50 simultaneous flirts to 50 members send exactly 3", async () => {
  const bodies = (await addMembers(server, 50)).map(({ id }) => ({ toUser: id }));
  expect(await sendAtOnce(await server.addMember(), bodies)).toEqual({
    sent: 3,
    flirt_quota: 47,
    stored: 3,
  });
});

test('50 simultaneous flirts to one member send exactly 1', async () => {
  const bodies = Array(50).fill({ toUser: (await server.addMember()).id });
  expect(await sendAtOnce(await server.addMember(), bodies)).toEqual({
    sent: 1,
    flirt_repeat: 49,
    stored: 1,
  });
});

test('50 simultaneous retries of one flirt all succeed and send 1', async () => {
  const recipient = await server.addMember();
  const bodies = Array(50).fill({ toUser: recipient.id, clientId: randomUUID() });
  expect(await sendAtOnce(await server.addMember(), bodies)).toEqual({ sent: 50, stored: 1 });
  expect(server.eventsFor(recipient.id)).toHaveLength(1);
});
