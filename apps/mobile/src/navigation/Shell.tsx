import type { ReactNode } from 'react';
import { UpgradeSheet } from '../components/billing/UpgradeSheet';
import { DialogHost } from '../components/common/DialogHost';
import { ToastHost } from '../components/common/ToastHost';
import { MatchOverlay } from '../components/discovery/MatchOverlay';
import { FlirtSheet } from '../components/flirts/FlirtSheet';
import { useChatSync } from '../hooks/useChatSync';
import { useFinishSignOut } from '../hooks/useFinishSignOut';
import { useFlirtNotices } from '../hooks/useFlirtNotices';
import { useHeartbeat } from '../hooks/useHeartbeat';
import { useLikeNotices } from '../hooks/useLikeNotices';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useLocationRefresh } from '../hooks/useLocationRefresh';
import { useMembershipEnd } from '../hooks/useMembershipEnd';
import { usePush } from '../hooks/usePush';
import { useSwipeSync } from '../hooks/useSwipeSync';
import { useIsMember } from './stages';

/** What runs, and what can open, on any screen of an onboarded member. */
function MemberServices(): ReactNode {
  useHeartbeat();
  useLocationRefresh();
  useLiveUpdates();
  useChatSync();
  useSwipeSync();
  usePush();
  useLikeNotices();
  useFlirtNotices();
  useMembershipEnd();

  return (
    <>
      <MatchOverlay />
      <FlirtSheet />
      <UpgradeSheet />
    </>
  );
}

/** Wraps the screens with everything that is mounted once. */
export function Shell({ children }: { children: ReactNode }): ReactNode {
  const isMember = useIsMember();
  useFinishSignOut();
  return (
    <>
      {children}
      {isMember && <MemberServices />}
      <DialogHost />
      <ToastHost />
    </>
  );
}
