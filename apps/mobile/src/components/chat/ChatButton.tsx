import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';

export function ChatButton(_props: { member: Card; look: 'wide' | 'icon' }): ReactNode {
  return null;
}
