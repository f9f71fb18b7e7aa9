import { ProfileScreen } from '../../screens/discovery/ProfileScreen';
import { QuickMatchScreen } from '../../screens/discovery/QuickMatchScreen';
import { useIsMember } from '../stages';

export const discoveryRoutes = {
  QuickMatch: { screen: QuickMatchScreen, if: useIsMember, linking: 'quick-match' },
  Profile: { screen: ProfileScreen, if: useIsMember, linking: 'members/:memberId' },
};
