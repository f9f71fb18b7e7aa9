import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function ReportScreen(_props: StaticScreenProps<{ memberId: string }>): ReactNode {
  return <Screen title="Report" back />;
}
