import type { ReactNode } from 'react';

export function PrivateModeWarning(): ReactNode {
  return null;
}
