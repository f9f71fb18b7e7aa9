import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function MatchesScreen(): ReactNode {
  return <Screen title="Matches" />;
}
