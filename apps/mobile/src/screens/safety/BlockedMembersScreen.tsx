import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function BlockedMembersScreen(): ReactNode {
  return <Screen title="BlockedMembers" back />;
}
