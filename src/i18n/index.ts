import { createInstance } from 'i18next';
import { logFailure } from '../shared/utils/log';
import { de } from './de';
import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  resources: {
    tr: { translation: tr },
    en: { translation: en },
    de: { translation: de },
  },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // React Native draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
i18n.init().catch(logFailure('Loading the texts'));
