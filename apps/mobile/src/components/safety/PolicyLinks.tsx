import type { ReactNode } from 'react';

export function PolicyLinks(): ReactNode {
  return null;
}
