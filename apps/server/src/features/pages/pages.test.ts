import { pagesApi } from '@td/core/api/pages';
import { expect, it } from 'vitest';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();

it.each([
  [pagesApi.rules, 'Never out anyone'],
  [pagesApi.privacy, 'about 1 km across'],
  [pagesApi.privacy, 'GeoNames'],
  [pagesApi.deletion, 'After 30 days'],
])('serves $0.path without sign-in, saying "$1"', async (page, words) => {
  const { statusCode, headers, body } = await server.stranger.send(page);
  expect([statusCode, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
  expect(body).toContain(words);
});
