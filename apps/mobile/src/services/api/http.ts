import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { checkConnection } from '../network';
import { API_URL } from './address';
import { noteServerTime } from './clock';
import { isFailure, toFailure } from './failure';
import { tokenStoreHeaders } from './refreshToken';

const TIMEOUT_MS = 15_000;

export const http = create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  headers: tokenStoreHeaders,
  transitional: { clarifyTimeoutError: true },
});

function readClock(response: AxiosResponse | undefined): void {
  noteServerTime(Number(response?.headers['x-server-time']));
}

/** One request, with no credentials added and no retry. */
export async function send<Data>(config: AxiosRequestConfig): Promise<Data> {
  try {
    const response = await http.request<Data>(config);
    readClock(response);
    return response.data;
  } catch (error) {
    if (isAxiosError(error)) readClock(error.response);
    const failure = toFailure(error);
    if (isFailure(failure, 'offline', 'timeout')) checkConnection();
    throw failure;
  }
}
