import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function MeScreen(): ReactNode {
  return <Screen title="Me" />;
}
