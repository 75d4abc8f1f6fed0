import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { useDrive } from '../../../store/drive';

/** The guiding voice, which says nothing while muted. */
export function useVoice() {
  const { voice } = useServices();
  const language = useLanguage();
  return {
    say(text: string): void {
      if (!useDrive.getState().drive?.session.muted) {
        voice.speak(text, language).catch(logFailure('Speaking'));
      }
    },
    hush(): void {
      voice.stop().catch(logFailure('Stopping the voice'));
    },
  };
}
