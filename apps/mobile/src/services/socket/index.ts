import type { ServerFrame } from '@td/core/api/socket';

export function onFrame(_listener: (frame: ServerFrame) => void): () => void {
  return () => undefined;
}
