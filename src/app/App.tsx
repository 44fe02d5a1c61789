import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { ToastHost } from '../components/toast/ToastHost';
import type { AppServices } from '../services/appServices';
import { ServicesContext } from '../state/contexts';
import { ReminderProvider } from '../state/ReminderProvider';
import { createAppStore } from '../state/store';
import { CrashScreen } from './FailureScreens';
import { RootNavigator } from './navigation/RootNavigator';
import { TodayProvider } from './providers/TodayProvider';
import { Startup } from './Startup';

export function App({ services }: { services: AppServices }) {
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ReduxProvider store={store}>
            <Startup>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <TodayProvider>
                  <ReminderProvider>
                    <RootNavigator />
                  </ReminderProvider>
                </TodayProvider>
              </ErrorBoundary>
              <ToastHost />
            </Startup>
          </ReduxProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
