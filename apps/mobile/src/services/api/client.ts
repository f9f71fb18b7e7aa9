import type { Route, RouteRequest, RouteResponse } from '@td/core/api/route';
import type { AxiosRequestConfig } from 'axios';
import { accessToken, currentSignIn } from './credentials';
import { Failure, isFailure } from './failure';
import { send } from './http';

const TRANSFER_TIMEOUT_MS = 120_000;

async function sendSignedIn<Data>(config: AxiosRequestConfig): Promise<Data> {
  const signIn = currentSignIn();
  const sendWith = async (token: string): Promise<Data> => {
    const headers = { Authorization: `Bearer ${token}` };
    const data = await send<Data>({ ...config, headers });
    // An answer meant for a member who has signed out must not reach the next one's cache.
    if (currentSignIn() !== signIn) throw new Failure('unauthorized');
    return data;
  };

  const token = await accessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (!isFailure(error, 'unauthorized') || currentSignIn() !== signIn) throw error;
    return sendWith(await accessToken(token));
  }
}

interface Parts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
}

type Request<R extends Route> = RouteRequest<R> & Pick<Parts, 'signal'>;

/** Calls one of core's routes. The request may be left out where the route takes nothing. */
export async function call<R extends Route>(
  route: R,
  ...[request]: keyof RouteRequest<R> extends never ? [Request<R>?] : [Request<R>]
): Promise<RouteResponse<R>> {
  const { params = {}, query, body, signal } = (request ?? {}) as Parts;
  const data = await (route.access === 'public' ? send : sendSignedIn)<unknown>({
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    params: query,
    // Without a body Android still names a form content type, which the server would refuse.
    data: body ?? (route.method === 'GET' || route.method === 'DELETE' ? undefined : {}),
    signal,
  });
  return (data === '' ? undefined : data) as RouteResponse<R>;
}

/** A blob in a browser; on a phone, a file that React Native reads from its `uri`. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export function upload<R extends Route & { upload: string }>(
  route: R,
  file: UploadFile,
  onProgress?: (fraction: number) => void,
): Promise<RouteResponse<R>> {
  const form = new FormData();
  form.append(route.upload, file as Blob);
  return sendSignedIn({
    method: route.method,
    url: route.path,
    data: form,
    timeout: TRANSFER_TIMEOUT_MS,
    // Left alone, so that the platform writes the multipart boundary itself.
    transformRequest: (data: unknown, headers) => {
      headers.setContentType('multipart/form-data');
      return data;
    },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}

/** A file that needs the bearer header, such as a photo. */
export function download(path: string, signal?: AbortSignal): Promise<Blob> {
  return sendSignedIn({ url: path, responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS, signal });
}
