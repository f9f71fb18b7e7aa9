import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function OnboardingScreen(): ReactNode {
  return <Screen title="Onboarding" />;
}
