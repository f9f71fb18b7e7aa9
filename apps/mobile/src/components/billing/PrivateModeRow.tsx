import type { ReactNode } from 'react';

export function PrivateModeRow(): ReactNode {
  return null;
}
