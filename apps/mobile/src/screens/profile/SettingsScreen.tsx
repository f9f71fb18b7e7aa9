import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function SettingsScreen(): ReactNode {
  return <Screen title="Settings" back />;
}
