import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { i18n } from '../i18n';
import { useLanguage } from '../shared/hooks/useLanguage';
import { followConnection } from '../shared/services/queryClient';
import { useServices } from '../shared/services/ServicesContext';
import { logFailure } from '../shared/utils/log';
import { loadStores } from '../store/stores';

/** Holds the app back for the moment that it takes to read the phone's stores. */
export function Startup({ children }: PropsWithChildren) {
  const services = useServices();
  const language = useLanguage();
  const { isSuccess } = useQuery({
    queryKey: ['stores'],
    queryFn: () => loadStores().then(() => true),
    staleTime: 'static',
    throwOnError: true,
    gcTime: 0,
  });

  useEffect(() => followConnection(services), [services]);
  useLayoutEffect(() => {
    i18n.changeLanguage(language).catch(logFailure('Changing the language'));
  }, [language]);

  return isSuccess ? children : null;
}
