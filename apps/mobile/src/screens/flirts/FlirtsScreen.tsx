import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function FlirtsScreen(): ReactNode {
  return <Screen title="Flirts" back />;
}
