import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function ModerationScreen(): ReactNode {
  return <Screen title="Moderation" back />;
}
