import type { Locale } from '@/types/api';
import type {
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '@/types/speechRecognizer';

const WORD_INTERVAL_MS = 250;

export class FakeSpeechRecognizer implements SpeechRecognizer {
  languageTags: Partial<Record<Locale, string>> = {
    en: 'en-US',
    mk: 'mk-MK',
    it: 'it-IT',
    es: 'es-ES',
    de: 'de-DE',
  };
  isPermissionGranted = true;
  /** The language being recorded, or null while the microphone is off. */
  activeLanguageTag: string | null = null;
  private listener: SpeechListener | null = null;
  private wordTimers: ReturnType<typeof setTimeout>[] = [];

  /** Each session recognizes `script`, a word at a time. Without one, call `emitResult`. */
  constructor(private readonly script?: string) {}

  async findLanguageTag(locale: Locale): Promise<string | null> {
    return this.languageTags[locale] ?? null;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  startSession(languageTag: string, listener: SpeechListener): SpeechSession {
    this.activeLanguageTag = languageTag;
    this.listener = listener;
    this.wordTimers = (this.script?.split(' ') ?? []).map((_word, index, words) =>
      setTimeout(
        () => this.emitResult(words.slice(0, index + 1).join(' ')),
        (index + 1) * WORD_INTERVAL_MS,
      ),
    );
    return { stop: () => this.endSession(null), abort: () => this.abortSession() };
  }

  emitResult(transcript: string, { isFinal = false } = {}): void {
    this.listener?.onResult({ transcript, isFinal });
  }

  endSession(failure: SpeechFailure | null): void {
    this.listener?.onEnd(failure);
    this.abortSession();
  }

  private abortSession(): void {
    this.wordTimers.forEach((timer) => clearTimeout(timer));
    this.activeLanguageTag = null;
    this.listener = null;
  }
}
