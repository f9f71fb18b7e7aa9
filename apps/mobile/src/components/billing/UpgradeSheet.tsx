import type { ReactNode } from 'react';

export function UpgradeSheet(): ReactNode {
  return null;
}
