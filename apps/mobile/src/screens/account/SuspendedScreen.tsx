import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function SuspendedScreen(): ReactNode {
  return <Screen title="Suspended" />;
}
