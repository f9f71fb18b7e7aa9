import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function ContactUsScreen(
  _props: StaticScreenProps<
    { topic?: 'help' | 'safety' | 'billing' | 'bug' | 'idea' | 'appeal' } | undefined
  >,
): ReactNode {
  return <Screen title="ContactUs" back />;
}
