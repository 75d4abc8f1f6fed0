import type { Language } from '@kervan/domain/language';
import type { VoiceService } from '../../src/shared/types/services';

export class FakeVoice implements VoiceService {
  spoken: { text: string; language: Language }[] = [];
  timesStopped = 0;

  async speak(text: string, language: Language) {
    this.spoken.push({ text, language });
  }

  async stop() {
    this.timesStopped++;
  }
}
