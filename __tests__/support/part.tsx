// One component with the app's providers, for a test that must choose its props.
import { QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { testStack } from '../../dev/stack/stacks';
import { emulatedBackend } from '../../dev/standIns/emulatedBackend';
import { createStandIns } from '../../dev/standIns/standIns';
import { i18n } from '../../src/i18n';
import { lightTheme } from '../../src/shared/constants/theme';
import { createQueryClient } from '../../src/shared/services/queryClient';
import { ServicesContext } from '../../src/shared/services/ServicesContext';
import type { Services } from '../../src/shared/types/services';

const queryClient = createQueryClient();
const services: Services = {
  ...createStandIns(),
  backend: emulatedBackend(testStack, inMemoryPersistence),
  phoneLanguage: 'en',
};

function Providers({ children }: PropsWithChildren) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={lightTheme}>{children}</PaperProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function showPart(part: ReactElement): void {
  render(part, { wrapper: Providers });
}

afterEach(() => {
  cleanup();
  queryClient.clear();
});

afterAll(() => deleteApp(services.backend.auth.app));
