import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function WelcomeScreen(): ReactNode {
  return <Screen title="Welcome" />;
}
