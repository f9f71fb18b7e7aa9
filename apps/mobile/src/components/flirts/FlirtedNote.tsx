import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';

export function FlirtedNote(_props: { member: Card }): ReactNode {
  return null;
}
