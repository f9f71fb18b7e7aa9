import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function QuickMatchScreen(): ReactNode {
  return <Screen title="QuickMatch" back />;
}
