import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { MatchesScreen } from '../screens/discovery/MatchesScreen';
import { OnlineScreen } from '../screens/discovery/OnlineScreen';
import { LikesScreen } from '../screens/likes/LikesScreen';
import { MeScreen } from '../screens/profile/MeScreen';
import { sceneLayout } from './scenes';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  backBehavior: 'history',
  screenOptions: { headerShown: false },
  screenLayout: sceneLayout,
  screens: {
    Matches: { screen: MatchesScreen, linking: 'matches' },
    Likes: { screen: LikesScreen, linking: 'likes' },
    Online: { screen: OnlineScreen, linking: 'online' },
    Chats: { screen: ChatsScreen, linking: 'chats' },
    Me: { screen: MeScreen, linking: 'me' },
  },
});
