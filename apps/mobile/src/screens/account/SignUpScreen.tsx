import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function SignUpScreen(): ReactNode {
  return <Screen title="SignUp" back />;
}
