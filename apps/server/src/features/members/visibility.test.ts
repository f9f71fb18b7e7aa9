import { randomUUID } from 'node:crypto';
import { billingApi } from '@td/core/api/billing';
import { discoveryApi } from '@td/core/api/discovery';
import { flirtsApi } from '@td/core/api/flirts';
import { profilesApi } from '@td/core/api/profiles';
import { millisecondsInWeek } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { addMessages } from '../../../test/chat';
import { block, like, pass, undo, unmatch } from '../../../test/likes';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();

type Step = (member: TestMember, viewer: TestMember) => unknown;

const edits =
  (body: object): Step =>
  (member) =>
    member.call(profilesApi.update, { body });
const becomes =
  (status: 'active' | 'suspended' | 'deleted'): Step =>
  ({ id }) =>
    server.db.updateTable('users').set({ status }).where('id', '=', id).execute();
const reversed =
  (step: Step): Step =>
  (member, viewer) =>
    step(viewer, member);
const goesPrivate = edits({ isPrivate: true });
const wantsOthers = edits({ interestedIn: ['man'] });
const flirts: Step = (member, { id }) => member.call(flirtsApi.send, { body: { toUser: id } });
const writes: Step = (member, viewer) => addMessages(server, member, viewer, 'Hello');
const undoes: Step = (member) => undo(member);
const isDismissed: Step = async (member, viewer) => {
  await viewer.call(billingApi.purchase, { body: { plan: 'week' } });
  await pass(viewer, member);
};
const vipEnds: Step = (member) => {
  server.clock.advance(millisecondsInWeek);
  return member.call(profilesApi.heartbeat);
};

const EVERYWHERE = ['profile', 'matches', 'online'];

it.each<[string, Step[], string[]]>([
  ['is interested and public', [], EVERYWHERE],
  [
    'is interested in women, trans women included',
    [edits({ interestedIn: ['woman'] })],
    EVERYWHERE,
  ],
  ['is not interested', [wantsOthers], []],
  ['liked, then lost interest', [like, wantsOthers], ['profile']],
  ['flirted, then lost interest', [flirts, wantsOthers], ['profile']],
  ['is private', [goesPrivate], []],
  ['is private and liked', [goesPrivate, like], EVERYWHERE],
  [
    'is private and liked, and was liked back',
    [goesPrivate, like, reversed(like)],
    ['profile', 'online'],
  ],
  [
    'liked, was liked back, then went private',
    [like, reversed(like), goesPrivate],
    ['profile', 'online'],
  ],
  [
    'is private and liked, and was dismissed',
    [goesPrivate, like, isDismissed],
    ['profile', 'online'],
  ],
  ['is private and undid a returned like', [goesPrivate, like, reversed(like), undoes], []],
  ['is private and undid a like', [goesPrivate, like, undoes], []],
  ['is private and passed', [goesPrivate, pass], []],
  ['is private and flirted', [goesPrivate, flirts], ['profile']],
  ['is private and wrote', [goesPrivate, writes], ['profile']],
  [
    'is private and was liked, flirted with and written to',
    [...[like, flirts, writes].map(reversed), goesPrivate],
    [],
  ],
  ['was private until VIP ended', [goesPrivate, vipEnds], EVERYWHERE],
  ['passed on the viewer', [pass], EVERYWHERE],
  ['was passed', [reversed(pass)], ['profile', 'online']],
  ['liked, then blocked', [like, block], []],
  ['flirted and was blocked', [flirts, reversed(block)], []],
  ['unmatched', [like, reversed(like), unmatch], []],
  ['was unmatched', [like, reversed(like), reversed(unmatch)], []],
  ['liked and is suspended', [like, becomes('suspended')], []],
  ['is reinstated', [becomes('suspended'), becomes('active')], EVERYWHERE],
  ['liked and is deleted', [like, becomes('deleted')], []],
])('shows a member who %s only where the rule says', async (_, steps, expected) => {
  const viewer = await server.addMember({ genderIdentity: 'trans_woman' });
  const member = await server.addMember({ plan: 'week', online: true });
  for (const step of steps) await step(member, viewer);

  const profile = await viewer.send(discoveryApi.member, { params: { id: member.id } });
  const shown = [
    profile.statusCode === 200 && 'profile',
    (await viewer.call(discoveryApi.members)).items.length > 0 && 'matches',
    (await viewer.call(discoveryApi.online)).items.length > 0 && 'online',
  ];
  expect(shown.filter(Boolean)).toEqual(expected);
});

it('answers for a hidden or unfinished member exactly as for an unknown id', async () => {
  const viewer = await server.addMember();
  const hidden = await server.addMember({ plan: 'week', isPrivate: true });
  const unfinished = await server.addMember({ photos: 0, online: true });
  const open = (id: string) => viewer.refusal(discoveryApi.member, { params: { id } });

  const unknown = await open(randomUUID());
  expect(unknown).toMatchObject({ status: 404, code: 'unavailable' });
  expect([await open(hidden.id), await open(unfinished.id)]).toEqual([unknown, unknown]);
  expect((await viewer.call(discoveryApi.members)).items).toEqual([]);
  expect((await viewer.call(discoveryApi.online)).items).toEqual([]);
});
