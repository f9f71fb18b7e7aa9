import type { ReactNode } from 'react';

export function FlirtSheet(): ReactNode {
  return null;
}
