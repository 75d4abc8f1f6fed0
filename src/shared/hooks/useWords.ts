import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../utils/format';

/** Texts and formats in the app's present language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({ t, format: createFormat(t, language) }),
    [t, language],
  );
}
export type Words = ReturnType<typeof useWords>;
