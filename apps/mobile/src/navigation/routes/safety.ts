import { BlockedMembersScreen } from '../../screens/safety/BlockedMembersScreen';
import { ContactUsScreen } from '../../screens/safety/ContactUsScreen';
import { ModerationScreen } from '../../screens/moderation/ModerationScreen';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import { useIsMember, useIsModerator, useIsSignedIn } from '../stages';

export const safetyRoutes = {
  Report: { screen: ReportScreen, if: useIsMember, linking: 'report/:memberId' },
  BlockedMembers: { screen: BlockedMembersScreen, if: useIsMember, linking: 'blocked' },
  ContactUs: { screen: ContactUsScreen, if: useIsSignedIn, linking: 'contact' },
  Moderation: { screen: ModerationScreen, if: useIsModerator, linking: 'moderation' },
};
