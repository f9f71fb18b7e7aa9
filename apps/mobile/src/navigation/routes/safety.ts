import { ModerationLogScreen } from '../../screens/moderation/ModerationLogScreen';
import { ModerationReportScreen } from '../../screens/moderation/ModerationReportScreen';
import { ModerationScreen } from '../../screens/moderation/ModerationScreen';
import { SuspendedMembersScreen } from '../../screens/moderation/SuspendedMembersScreen';
import { BlockedMembersScreen } from '../../screens/safety/BlockedMembersScreen';
import { ContactUsScreen } from '../../screens/safety/ContactUsScreen';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import { useIsMember, useIsModerator, useIsSignedIn } from '../stages';

export const safetyRoutes = {
  Report: { screen: ReportScreen, if: useIsMember, linking: 'report/:memberId' },
  BlockedMembers: { screen: BlockedMembersScreen, if: useIsMember, linking: 'blocked' },
  ContactUs: { screen: ContactUsScreen, if: useIsSignedIn, linking: 'contact' },
  Moderation: { screen: ModerationScreen, if: useIsModerator, linking: 'moderation' },
  ModerationReport: {
    screen: ModerationReportScreen,
    if: useIsModerator,
    linking: 'moderation/reports/:reportId',
  },
  SuspendedMembers: {
    screen: SuspendedMembersScreen,
    if: useIsModerator,
    linking: 'moderation/suspended',
  },
  ModerationLog: { screen: ModerationLogScreen, if: useIsModerator, linking: 'moderation/log' },
};
