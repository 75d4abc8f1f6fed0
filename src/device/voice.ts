import Speech from '@mhpdev/react-native-speech';
import type { Language } from '@kervan/domain/language';
import type { VoiceService } from '../shared/types/services';

export const voiceLocales: Record<Language, string> = {
  tr: 'tr-TR',
  en: 'en-GB',
  de: 'de-DE',
};

export const voice: VoiceService = {
  async speak(text, language) {
    await Speech.speak(text, {
      language: voiceLocales[language],
      ducking: true,
    });
  },
  stop: () => Speech.stop(),
};
