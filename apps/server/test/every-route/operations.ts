import type { InjectOptions } from 'fastify';
import type { TestServer } from '../server';

export interface JsonSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
}

interface Described {
  security: unknown[];
  parameters?: { in: string; name: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Request {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  raw?: { type: string; payload: string | Buffer };
}

function parametersIn(place: string, { parameters = [] }: Described): JsonSchema {
  const found = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(found.map(({ name, schema }) => [name, schema])),
    required: found.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every route as the served OpenAPI document describes it, under names like `GET /photos/{key}`. */
export async function readOperations({ app }: TestServer) {
  const { paths } = (await app.inject('/openapi.json')).json<{
    paths: Record<string, Record<string, Described>>;
  }>();
  const entries = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, described]) => {
      const operation = {
        needsToken: described.security.length > 0,
        params: parametersIn('path', described),
        query: parametersIn('query', described),
        body: described.requestBody?.content['application/json']?.schema,
      };
      return [`${method.toUpperCase()} ${path}`, operation] as const;
    }),
  );
  return new Map(entries);
}

// By way of bytes, since encodeURIComponent throws on a lone surrogate.
const encode = (value: unknown) =>
  encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString(),
  );

export function send({ app }: TestServer, name: string, request: Request, token?: string) {
  const [method, path = ''] = name.split(' ');
  const { params = {}, query = {}, body } = request;
  const search = Object.entries(query).map(([key, value]) => `${key}=${encode(value)}`);
  const raw =
    request.raw ??
    (body === undefined ? undefined : { type: 'application/json', payload: JSON.stringify(body) });
  return app.inject({
    method: method as InjectOptions['method'],
    url: `${path.replace(/\{(\w+)\}/g, (_, key: string) => encode(params[key]))}?${search.join('&')}`,
    payload: raw?.payload,
    headers: {
      ...(raw && { 'content-type': raw.type }),
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
    },
  });
}

export function multipart(field: string, file: Buffer) {
  const head = `--edge\r\nContent-Disposition: form-data; name="${field}"; filename="a.jpg"\r\n\r\n`;
  return {
    type: 'multipart/form-data; boundary=edge',
    payload: Buffer.concat([Buffer.from(head), file, Buffer.from('\r\n--edge--\r\n')]),
  };
}
