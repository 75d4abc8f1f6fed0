import type { Language } from '@kervan/domain/language';

export interface Look {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  /** As the phone's setting for larger text. */
  textScale: number;
}

const usualPhone = { viewport: { width: 390, height: 844 }, textScale: 1 };
const smallPhoneLargeText = {
  viewport: { width: 360, height: 640 },
  textScale: 1.3,
};

/** Between them, each language in both themes and at both sizes. */
export const LOOKS: Record<string, Look> = {
  en: { language: 'en', colorScheme: 'dark', ...usualPhone },
  tr: { language: 'tr', colorScheme: 'light', ...usualPhone },
  de: { language: 'de', colorScheme: 'dark', ...usualPhone },
  'en-small': { language: 'en', colorScheme: 'light', ...smallPhoneLargeText },
  'tr-small': { language: 'tr', colorScheme: 'dark', ...smallPhoneLargeText },
  'de-small': { language: 'de', colorScheme: 'light', ...smallPhoneLargeText },
};
