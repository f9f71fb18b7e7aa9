import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function EditProfileScreen(): ReactNode {
  return <Screen title="EditProfile" back />;
}
