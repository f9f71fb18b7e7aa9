import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function MembershipScreen(): ReactNode {
  return <Screen title="Membership" back />;
}
