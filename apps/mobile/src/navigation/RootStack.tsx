import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SuspendedScreen } from '../screens/account/SuspendedScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { OnboardingScreen } from '../screens/profile/OnboardingScreen';
import { accountRoutes } from './routes/account';
import { billingRoutes } from './routes/billing';
import { chatRoutes } from './routes/chat';
import { discoveryRoutes } from './routes/discovery';
import { flirtsRoutes } from './routes/flirts';
import { profileRoutes } from './routes/profile';
import { safetyRoutes } from './routes/safety';
import { sceneLayout, STACK_OPTIONS } from './scenes';
import { Shell } from './Shell';
import { useIsMember, useIsOnboarding, useIsSignedOut, useIsSuspended } from './stages';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <Shell>{children}</Shell>,
  screenOptions: STACK_OPTIONS,
  screenLayout: sceneLayout,
  screens: {
    // The first screen that a stage allows is the one it starts on, so these lead.
    Welcome: { screen: WelcomeScreen, if: useIsSignedOut, linking: 'welcome' },
    Suspended: { screen: SuspendedScreen, if: useIsSuspended, linking: 'suspended' },
    Onboarding: { screen: OnboardingScreen, if: useIsOnboarding, linking: 'onboarding' },
    Tabs: { screen: Tabs, if: useIsMember },
    ...accountRoutes,
    ...profileRoutes,
    ...discoveryRoutes,
    ...billingRoutes,
    ...flirtsRoutes,
    ...chatRoutes,
    ...safetyRoutes,
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation()` everywhere, with no import of this folder.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
