import type { ReactNode } from 'react';

export function ExportDataRow(): ReactNode {
  return null;
}
