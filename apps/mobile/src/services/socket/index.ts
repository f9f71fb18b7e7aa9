import { SOCKET_PATH, type ServerFrame } from '@td/core/api/socket';
import { API_URL } from '../api/address';
import { accessToken } from '../api/credentials';
import { Link } from './link';

/** The app's one socket. */
export const link = new Link({
  openSocket: () => new WebSocket(API_URL.replace(/^http/, 'ws') + SOCKET_PATH),
  accessToken,
});

export function onFrame(listener: (frame: ServerFrame) => void): () => void {
  return link.onFrame(listener);
}
