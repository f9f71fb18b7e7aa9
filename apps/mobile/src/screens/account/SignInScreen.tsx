import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function SignInScreen(): ReactNode {
  return <Screen title="SignIn" back />;
}
