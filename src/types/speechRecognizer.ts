import type { Locale } from './api';

/** `unavailable` means that the system's dictation is turned off, or its model is missing. */
export type SpeechFailure = 'unavailable' | 'interrupted';

export interface SpeechResult {
  /** The whole current phrase. It replaces the previous result, unless that one was final. */
  transcript: string;
  isFinal: boolean;
}

export interface SpeechListener {
  onResult(result: SpeechResult): void;
  /** The session's last call. `failure` is null after `stop` or silence. */
  onEnd(failure: SpeechFailure | null): void;
}

export interface SpeechSession {
  /** Stops recording, and still delivers the words spoken so far. */
  stop(): void;
  /** Stops recording, and never calls the listener again. */
  abort(): void;
}

/** Speech recognition that runs on the phone, never over the network. */
export interface SpeechRecognizer {
  /** Returns a tag such as `en-GB`, or null unless on-device recognition is confirmed. */
  findLanguageTag(locale: Locale): Promise<string | null>;
  /** Returns whether the microphone may be used, after prompting if the system still allows it. */
  requestPermission(): Promise<boolean>;
  startSession(languageTag: string, listener: SpeechListener): SpeechSession;
}
