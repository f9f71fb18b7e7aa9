import type { ReactNode } from 'react';

export function PlaceSheet(_props: { visible: boolean; onClose: () => void }): ReactNode {
  return null;
}
