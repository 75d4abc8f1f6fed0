import type { Language } from '@kervan/domain/language';
import type {
  DictationListener,
  DictationService,
} from '../../src/shared/types/dictation';

export class FakeDictation implements DictationService {
  /** How the driver answers when asked. */
  allowed = true;
  timesAsked = 0;
  /** Null while the microphone is off. */
  listeningIn: Language | null = null;
  private listener: DictationListener | null = null;

  async requestPermission() {
    this.timesAsked++;
    return this.allowed;
  }

  listen(language: Language, listener: DictationListener) {
    this.listeningIn = language;
    this.listener = listener;
    return () => {
      this.listeningIn = null;
      this.listener = null;
    };
  }

  /** Says the text, and falls silent. */
  say(text: string): void {
    this.listener?.onText(text);
    this.listener?.onSilence();
  }
}
