import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './src/i18n';
import { darkTheme, lightTheme } from './src/shared/constants/theme';
import { createQueryClient } from './src/shared/services/queryClient';
import { ServicesContext } from './src/shared/services/ServicesContext';
import type { Services } from './src/shared/types/services';
import { logFailure } from './src/shared/utils/log';
import { BackgroundWork } from './src/shell/BackgroundWork';
import { CrashScreen } from './src/shell/CrashScreen';
import { Navigator } from './src/shell/Navigator';
import { Startup } from './src/shell/Startup';
import { Toast } from './src/shell/Toast';

export function App({ services }: { services: Services }) {
  const dark = useColorScheme() === 'dark';
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <PaperProvider theme={dark ? darkTheme : lightTheme}>
                <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={logFailure('Drawing a screen')}
                >
                  <Startup>
                    <BackgroundWork />
                    <Navigator />
                    <Toast />
                  </Startup>
                </ErrorBoundary>
              </PaperProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
