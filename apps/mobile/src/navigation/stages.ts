import type { Me } from '@td/core/api/profiles';
import { use } from 'react';
import { MeContext } from '../hooks/useMe';

/** Each stage of an account has its own first screen, and its own set of screens behind that. */
export const HOMES = {
  signedOut: 'Welcome',
  suspended: 'Suspended',
  onboarding: 'Onboarding',
  member: 'Tabs',
} as const;

type Stage = keyof typeof HOMES;

function stageOf(me: Me | undefined): Stage {
  if (!me) return 'signedOut';
  if (me.status === 'suspended') return 'suspended';
  return me.onboarded ? 'member' : 'onboarding';
}

export const useStage = (): Stage => stageOf(use(MeContext));

export const useIsSignedOut = (): boolean => useStage() === 'signedOut';
export const useIsSignedIn = (): boolean => useStage() !== 'signedOut';
export const useIsSuspended = (): boolean => useStage() === 'suspended';
export const useIsOnboarding = (): boolean => useStage() === 'onboarding';
export const useIsMember = (): boolean => useStage() === 'member';

export function useIsModerator(): boolean {
  const me = use(MeContext);
  return me?.role === 'moderator' && me.status === 'active';
}
