import type { ReactNode } from 'react';

export function MemberMenu(_props: {
  member: { id: string; displayName: string };
  matched?: boolean;
  onGone?: () => void;
}): ReactNode {
  return null;
}
