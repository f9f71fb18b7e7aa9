import { TOPICS, type ServerFrame, type Topic } from '@td/core/api/socket';
import { useEffect } from 'react';
import { link, onFrame } from '../services/socket';
import { refetchChanged } from '../services/socket/refetch';
import { useIsInFront } from './useIsInFront';
import { useIsOnline } from './useIsOnline';

function outdatedBy(frame: ServerFrame, hasBeenReady: boolean): readonly Topic[] {
  switch (frame.type) {
    case 'stale':
      return frame.topics;
    // Anything may have happened meanwhile. At the start, the grid has only just been asked for.
    case 'ready':
      return hasBeenReady ? TOPICS : TOPICS.filter((topic) => topic !== 'members');
    case 'error':
      return frame.code === 'suspended' || frame.code === 'forbidden' ? ['me'] : [];
    default:
      return [];
  }
}

/** Keeps the socket open while the server can be reached, and refetches what it says is outdated. */
export function useLiveUpdates(): void {
  const online = useIsOnline();
  const inFront = useIsInFront();

  useEffect(() => {
    let hasBeenReady = false;
    return onFrame((frame) => {
      for (const topic of outdatedBy(frame, hasBeenReady)) refetchChanged([topic]);
      if (frame.type === 'ready') hasBeenReady = true;
    });
  }, []);

  useEffect(() => {
    if (!online) return;
    link.start();
    return () => link.stop();
  }, [online]);

  useEffect(() => {
    if (inFront) link.check();
  }, [inFront]);
}
