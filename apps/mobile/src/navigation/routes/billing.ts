import { MembershipScreen } from '../../screens/billing/MembershipScreen';
import { useIsMember } from '../stages';

export const billingRoutes = {
  Membership: { screen: MembershipScreen, if: useIsMember, linking: 'membership' },
};
