import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import type { Me } from '@td/core/api/profiles';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from '../src/components/common/DialogHost';
import { ToastHost } from '../src/components/common/ToastHost';
import { setMe } from '../src/hooks/useMe';
import { SessionGate } from '../src/navigation/SessionGate';
import { queryClient } from '../src/services/queryClient';
import { restoreSession, startSession } from '../src/store/session';
import { anAccount } from './fixtures';

const Stack = createNativeStackNavigator();

export async function signIn(me = anAccount()) {
  await startSession({ userId: me.id, accessToken: 'access', refreshToken: 'refresh' });
  setMe(me);
}

/**
 * Renders inside the app's providers, signed in as `me`, or signed out if that is null.
 * `navigated` records each attempt to go to another screen.
 */
export async function renderApp(ui: ReactNode, { me = anAccount() }: { me?: Me | null } = {}) {
  await (me ? signIn(me) : restoreSession());
  const navigated = jest.fn();
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <SessionGate>
          <NavigationContainer onUnhandledAction={(action) => navigated(action.payload ?? action)}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => ui}</Stack.Screen>
            </Stack.Navigator>
            <DialogHost />
            <ToastHost />
          </NavigationContainer>
        </SessionGate>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  return { navigated };
}
