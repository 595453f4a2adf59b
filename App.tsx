import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import type { FC } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from './src/app/providers/ThemeProvider';
import { ErrorBoundary } from './src/app/recovery/ErrorBoundary';
import { StoredDataLoader } from './src/app/StoredDataLoader';
import { ToastHost } from './src/components/modals/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import type { AppServices } from './src/services/appServices';
import { createAppStore } from './src/state/store';

interface Props {
  services: AppServices;
}

export const App: FC<Props> = ({ services }) => {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    // Android's share targets read a file after sharing ends, so exports are deleted
    // only at launch. After a failure, the next launch tries again.
    services.files.deleteSharedFiles().catch(noop);
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <ErrorBoundary>
                <StoredDataLoader />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
