import type { ReactNode } from 'react';

export function NotificationsRow(): ReactNode {
  return null;
}
