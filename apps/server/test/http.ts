import { Agent, request as httpRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Route, RouteRequest, RouteResponse } from '@td/core/api/route';
import { pathOf } from './client';

// node:http and not fetch, whose own overhead would flatter every ratio.
const agent = new Agent({ keepAlive: true });

export interface RawRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

export async function exchange(
  url: string,
  { body, ...options }: RawRequest,
): Promise<{ status: number; body: Buffer }> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    httpRequest(url, { agent, ...options }, resolve)
      .on('error', reject)
      .end(body);
  });
  return { status: response.statusCode ?? 0, body: await buffer(response) };
}

/** The body of an answer that must be a success. */
export async function succeed(url: string, request: RawRequest): Promise<Buffer> {
  const { status, body } = await exchange(url, request);
  if (status >= 300) throw new Error(`${request.path} answered ${status}: ${body.toString()}`);
  return body;
}

export function requestFor<R extends Route>(
  accessToken: string,
  route: R,
  request: Partial<RouteRequest<R>> = {},
): RawRequest {
  const parts = request as { params?: object; query?: unknown; body?: unknown };
  const body = parts.body === undefined ? undefined : JSON.stringify(parts.body);
  const json = body === undefined ? undefined : { 'content-type': 'application/json' };
  const headers = { authorization: `Bearer ${accessToken}`, ...json };
  return { method: route.method, path: pathOf(route, parts), headers, body };
}

/** A call over a real connection, which must succeed. */
export async function callOverHttp<R extends Route>(
  url: string,
  accessToken: string,
  route: R,
  request?: Partial<RouteRequest<R>>,
): Promise<RouteResponse<R>> {
  const body = await succeed(url, requestFor(accessToken, route, request));
  return (
    route.response && body.length > 0 ? JSON.parse(body.toString()) : undefined
  ) as RouteResponse<R>;
}

export function uploadRequest(accessToken: string, file: Buffer): RawRequest {
  const boundary = 'end-of-the-photo';
  const head = `--${boundary}\r\ncontent-disposition: form-data; name="photo"; filename="me.jpg"\r\n\r\n`;
  return {
    method: 'POST',
    path: '/photos',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': `multipart/form-data; boundary=${boundary}`,
    },
    body: Buffer.concat([Buffer.from(head), file, Buffer.from(`\r\n--${boundary}--\r\n`)]),
  };
}
