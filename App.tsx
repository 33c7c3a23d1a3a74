import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ServicesContext } from './src/components/ServicesContext';
import { SheetLockProvider } from './src/components/sheet/SheetLock';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/AppServices';
import { createAppStore } from './src/store/createStore';
import { useAppLifecycle } from './src/store/useAppLifecycle';
import { useIsDark } from './src/theme/usePalette';

export function App({ services }: { services: AppServices }) {
  const isDark = useIsDark();
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <AppContent services={services} />
            </StoreProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ services }: { services: AppServices }) {
  useAppLifecycle(services);
  return (
    <ErrorBoundary>
      <SheetLockProvider>
        <RootNavigator />
      </SheetLockProvider>
    </ErrorBoundary>
  );
}
