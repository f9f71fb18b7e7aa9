import type { ReactNode } from 'react';

export function FlirtsRow(): ReactNode {
  return null;
}
