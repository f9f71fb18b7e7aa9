import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';

export function FlirtButton(_props: { member: Card; look: 'bar' | 'wide' | 'icon' }): ReactNode {
  return null;
}
