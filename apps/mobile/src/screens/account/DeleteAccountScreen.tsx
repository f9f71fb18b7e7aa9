import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function DeleteAccountScreen(): ReactNode {
  return <Screen title="DeleteAccount" back />;
}
