import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function ProfileScreen(_props: StaticScreenProps<{ memberId: string }>): ReactNode {
  return <Screen title="Profile" back />;
}
