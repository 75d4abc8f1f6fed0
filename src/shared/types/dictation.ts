import type { Language } from '@kervan/domain/language';

export interface DictationListener {
  /** All that has been heard so far. */
  onText(text: string): void;
  /** The speaker has finished, or never began. */
  onSilence(): void;
  onError(error: unknown): void;
}

export interface DictationService {
  /** Asks the driver, unless they have answered before. */
  requestPermission(): Promise<boolean>;
  /** The microphone is on until the returned function is called. */
  listen(language: Language, listener: DictationListener): () => void;
}
