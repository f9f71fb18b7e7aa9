import type { ErrorCode } from '@td/core/api/errors';
import { PASSWORD } from '../members';
import { multipart, type Request } from './operations';
import type { CallerKind, Scene } from './scene';

const OK = 'ok';
const ANON = 'unauthorized';
const SUSP = 'suspended';
const NEW = 'onboarding_required';
const GONE = 'unavailable';
const DENY = 'forbidden';
const BAD = 'invalid';
const CLASH = 'conflict';

type Outcome = typeof OK | ErrorCode;
type Build = (scene: Scene, me: Scene['callers'][CallerKind]) => Request;
type Row = [Outcome, Outcome, Outcome, Outcome, Outcome, Outcome, Outcome, Build?];

const body = (value: object) => () => ({ body: value });
const credentials: Build = (_, { email }) => ({ body: { email, password: PASSWORD } });
const wrongCode: Build = (_, { email }) => ({
  body: { email, password: PASSWORD, code: '000000' },
});
const refreshToken: Build = (_, me) => ({ body: { refreshToken: me.refreshToken } });
const hostAs =
  (part: 'params' | 'body', field: string, rest = {}): Build =>
  ({ host }) => ({ [part]: { [field]: host.id, ...rest } });
const hostPhoto: Build = ({ host }) => ({ params: { key: host.photoKeys[0] } });
const ownPhoto: Build = ({ host }, me) => ({
  params: { key: me.photoKeys[0] ?? host.photoKeys[0] },
});
const conversation: Build = (_, me) => ({ params: { id: me.conversationId } });
const report: Build = ({ reportId }) => ({ params: { id: reportId } });

/** What each kind of caller must get from each route. The host has blocked `blocked`. */
// prettier-ignore
export const ROUTES: Record<string, Row> = {
  //                                          stranger blocked suspended deleted newcomer member moderator
  'GET /health':                              [OK,   OK,    OK,    OK,   OK,    OK,    OK],
  'GET /pages/rules':                         [OK,   OK,    OK,    OK,   OK,    OK,    OK],
  'GET /pages/privacy':                       [OK,   OK,    OK,    OK,   OK,    OK,    OK],
  'GET /pages/delete-account':                [OK,   OK,    OK,    OK,   OK,    OK,    OK],

  'POST /auth/signup':                        [OK,   CLASH, CLASH, OK,   CLASH, CLASH, CLASH, credentials],
  'POST /auth/confirm':                       [BAD,  BAD,   BAD,   BAD,  BAD,   BAD,   BAD, wrongCode],
  'POST /auth/login':                         [ANON, OK,    OK,    ANON, OK,    OK,    OK, credentials],
  'POST /auth/refresh':                       [ANON, OK,    OK,    ANON, OK,    OK,    OK, refreshToken],
  'POST /auth/logout':                        [OK,   OK,    OK,    OK,   OK,    OK,    OK, refreshToken],
  'POST /auth/reset':                         [OK,   OK,    OK,    OK,   OK,    OK,    OK, (_, { email }) => ({ body: { email } })],
  'POST /auth/reset/confirm':                 [BAD,  BAD,   BAD,   BAD,  BAD,   BAD,   BAD, wrongCode],
  'GET /auth/providers':                      [OK,   OK,    OK,    OK,   OK,    OK,    OK],
  'POST /auth/nonce':                         [OK,   OK,    OK,    OK,   OK,    OK,    OK],
  'POST /auth/platform':                      [BAD,  BAD,   BAD,   BAD,  BAD,   BAD,   BAD, body({ provider: 'google', idToken: 'a.b.c', nonce: 'n' })],

  'GET /me':                                  [ANON, OK,    OK,    ANON, OK,    OK,    OK],
  'GET /me/export':                           [ANON, OK,    OK,    ANON, OK,    OK,    OK],
  'DELETE /me':                               [ANON, OK,    OK,    ANON, OK,    OK,    OK],
  'PUT /me/birthdate':                        [ANON, CLASH, SUSP,  ANON, OK,    CLASH, CLASH, body({ birthdate: '1990-05-17' })],
  'PATCH /me/profile':                        [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, body({ about: 'Hello' })],
  'PUT /me/location':                         [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, body({ lat: 48.85, lng: 2.35 })],
  'POST /me/heartbeat':                       [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /cities':                              [ANON, OK,    SUSP,  ANON, OK,    OK,    OK, () => ({ query: { q: 'Berlin' } })],
  'POST /devices':                            [ANON, OK,    SUSP,  ANON, OK,    OK,    OK, body({ token: 'phone', platform: 'ios' })],
  'DELETE /devices':                          [ANON, OK,    OK,    ANON, OK,    OK,    OK],

  'POST /photos':                             [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, ({ jpeg }) => ({ raw: multipart('photo', jpeg) })],
  'PUT /me/photos/order':                     [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, (_, me) => ({ body: { keys: me.photoKeys } })],
  'DELETE /photos/{key}':                     [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, ownPhoto],
  'GET /photos/{key}':                        [ANON, GONE,  SUSP,  ANON, GONE,  OK,    OK, hostPhoto],
  'GET /photos/{key}/thumb':                  [ANON, GONE,  SUSP,  ANON, GONE,  OK,    OK, hostPhoto],

  'GET /members':                             [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /members/count':                       [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /members/widen':                       [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /members/{id}':                        [ANON, GONE,  SUSP,  ANON, NEW,   OK,    OK, hostAs('params', 'id')],
  'GET /online':                              [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],

  'POST /swipes':                             [ANON, GONE,  SUSP,  ANON, NEW,   OK,    OK, hostAs('body', 'toUser', { decision: 'like' })],
  'POST /swipes/undo':                        [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /likes':                               [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, () => ({ query: { segment: 'mutual' } })],
  'GET /likes/summary':                       [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'POST /likes/seen':                         [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, body({ segment: 'mutual' })],
  'DELETE /matches/{memberId}':               [ANON, GONE,  SUSP,  ANON, NEW,   OK,    OK, hostAs('params', 'memberId')],

  'POST /flirts':                             [ANON, GONE,  SUSP,  ANON, NEW,   OK,    OK, hostAs('body', 'toUser')],
  'GET /flirts':                              [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /flirts/quota':                        [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /flirts/summary':                      [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /flirts/recent':                       [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'POST /flirts/seen':                        [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, ({ host, now }) => ({ body: { memberIds: [host.id], upTo: now } })],
  'PATCH /flirts/received/{memberId}':        [ANON, GONE,  SUSP,  ANON, NEW,   OK,    OK, ({ host }) => ({ params: { memberId: host.id }, body: { dismissed: true } })],

  'GET /billing/plans':                       [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /billing/entitlement':                 [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'POST /billing/purchase':                   [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, body({ plan: 'week' })],
  'POST /billing/restore':                    [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'POST /billing/cancel':                     [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],

  'POST /conversations':                      [ANON, GONE,  SUSP,  ANON, NEW,   OK,    OK, hostAs('body', 'memberId')],
  'GET /conversations':                       [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /conversations/unread':                [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'GET /conversations/{id}':                  [ANON, GONE,  SUSP,  ANON, NEW,   OK,    OK, conversation],
  'GET /conversations/{id}/messages':         [ANON, GONE,  SUSP,  ANON, NEW,   OK,    OK, conversation],

  'POST /blocks':                             [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, hostAs('body', 'userId')],
  'GET /blocks':                              [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK],
  'DELETE /blocks/{userId}':                  [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, hostAs('params', 'userId')],
  'POST /reports':                            [ANON, OK,    SUSP,  ANON, NEW,   OK,    OK, hostAs('body', 'userId', { reason: 'fake' })],
  'POST /feedback':                           [ANON, OK,    OK,    ANON, OK,    OK,    OK, body({ topic: 'appeal', body: 'Please look again.' })],

  'GET /moderation/workload':                 [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK],
  'GET /moderation/reports':                  [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK],
  'GET /moderation/reports/{id}':             [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK, report],
  'POST /moderation/reports/{id}/dismiss':    [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK, report],
  'POST /moderation/reports/{id}/suspend':    [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK, ({ reportId }) => ({ params: { id: reportId }, body: { reason: 'Spam' } })],
  'GET /moderation/suspensions':              [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK],
  'DELETE /moderation/suspensions/{userId}':  [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK, ({ callers }) => ({ params: { userId: callers.suspended.id } })],
  'GET /moderation/photos':                   [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK],
  'POST /moderation/photos/{key}/review':     [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK, ({ host }) => ({ params: { key: host.photoKeys[0] }, body: { status: 'rejected' } })],
  'GET /moderation/messages':                 [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK],
  'POST /moderation/messages/{id}/close':     [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK, ({ ticketId }) => ({ params: { id: ticketId } })],
  'GET /moderation/log':                      [ANON, DENY,  SUSP,  ANON, DENY,  DENY,  OK],
};

/** The well-formed request that this caller sends to this route. */
export function requestFor(name: string, scene: Scene, kind: CallerKind) {
  return ROUTES[name]?.[7]?.(scene, scene.callers[kind]) ?? {};
}
