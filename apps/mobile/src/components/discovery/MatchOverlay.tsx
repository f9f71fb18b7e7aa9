import type { ReactNode } from 'react';

export function MatchOverlay(): ReactNode {
  return null;
}
