import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { SettingsScreen } from '../../screens/profile/SettingsScreen';
import { useIsMember } from '../stages';

export const profileRoutes = {
  EditProfile: { screen: EditProfileScreen, if: useIsMember, linking: 'edit-profile' },
  Settings: { screen: SettingsScreen, if: useIsMember, linking: 'settings' },
};
