import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function OnlineScreen(): ReactNode {
  return <Screen title="Online" />;
}
