import { accountsApi } from '@td/core/api/accounts';
import { chatApi } from '@td/core/api/chat';
import { profilesApi } from '@td/core/api/profiles';
import { expect, onTestFinished, test } from 'vitest';
import { callOverHttp } from '../../test/http';
import { startPostgres } from '../../../../tooling/postgres';
import { newDeployment, startServer } from '../../test/deployment';
import { joinAsCouple } from '../../test/remote';
import { connect } from '../../test/socket';

test('two servers that start together share members, photos, events and limits', async () => {
  const env = await newDeployment('PostgreSQL');
  const [east, west] = await Promise.all([startServer(env), startServer(env)]);
  const { ada, kit, conversationId } = await joinAsCouple(east);
  expect((await kit.fetch(west, ada.photo.url)).status).toBe(200);

  const [sender, recipient] = [await connect(east, ada), await connect(west, kit)];
  const bodies = Array.from({ length: 20 }, (_, index) => `${index} ${'🏳️‍⚧️'.repeat(900)}`);
  await Promise.all(bodies.map((body) => sender.say(conversationId, body)));
  for (const body of bodies) expect((await recipient.next('message.new')).message.body).toBe(body);

  const wrongLogin = { body: { email: ada.email, password: 'not the password' } };
  for (let attempt = 0; attempt < 10; attempt++) {
    const { url } = attempt % 2 ? east : west;
    await expect(callOverHttp(url, '', accountsApi.login, wrongLogin)).rejects.toThrow('401');
  }
  await expect(callOverHttp(west.url, '', accountsApi.login, wrongLogin)).rejects.toThrow('429');

  await kit.fetch(east, '/me', 'DELETE');
  expect(await recipient.closed).toBeGreaterThan(0);
});

test('while PostgreSQL is down members are told to try later, and then all goes on', async () => {
  const cluster = await startPostgres();
  onTestFinished(cluster.remove);
  const env = { ...(await newDeployment('embedded')), DATABASE_URL: cluster.url };
  const [east, west] = await Promise.all([startServer(env), startServer(env)]);
  const { ada, kit, conversationId } = await joinAsCouple(east);
  const [sender, recipient] = [await connect(east, ada), await connect(west, kit)];
  await sender.say(conversationId, 'before');
  await recipient.next('message.new');

  await cluster.crash();
  await expect(ada.call(east, profilesApi.me)).rejects.toThrow('try_later');
  expect((await fetch(`${east.url}/health`)).status).toBe(503);
  expect(await sender.say(conversationId, 'during')).toMatchObject({ code: 'try_later' });

  const seenBefore = recipient.all('stale').length;
  await cluster.start();
  // Each server tells of the gap when its event connection is back.
  await expect
    .poll(() => recipient.all('stale').length, { timeout: 20_000 })
    .toBeGreaterThan(seenBefore);
  await expect.poll(() => sender.all('stale').length, { timeout: 20_000 }).toBeGreaterThan(0);
  await sender.say(conversationId, 'after');
  expect((await recipient.next('message.new')).message.body).toBe('after');
  const { items } = await kit.call(west, chatApi.messages, { params: { id: conversationId } });
  expect(items.map(({ body }) => body)).toEqual(['after', 'before']);
});
