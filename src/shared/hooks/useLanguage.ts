import type { Language } from '@kervan/domain/language';
import { useSettings } from '../../store/settings';
import { useServices } from '../services/ServicesContext';

/** The driver's choice, or else the phone's language. */
export function useLanguage(): Language {
  const { phoneLanguage } = useServices();
  return useSettings(({ language }) => language) ?? phoneLanguage;
}
