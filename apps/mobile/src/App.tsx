import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { colors } from './constants/theme';
import { Navigation } from './navigation/Navigation';
import { SessionGate } from './navigation/SessionGate';
import { blurInAppSwitcher } from './services/appSwitcher';
import { watchConnectionAndFocus } from './services/network';
import { queryClient } from './services/queryClient';
import { restoreSession } from './store/session';

export function App(): ReactNode {
  useEffect(() => {
    blurInAppSwitcher();
    watchConnectionAndFocus();
    void restoreSession();
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>
            <SessionGate>
              <Navigation />
            </SessionGate>
          </ErrorBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
