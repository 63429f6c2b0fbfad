import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Locale } from '@/types/api';
import type { SpeechFailure, SpeechRecognizer } from '@/types/speechRecognizer';

import { loadOnDeviceSpeechModule } from '../../modules/on-device-speech';

// After `stop`, Android keeps recording until the service sends a last result, which may not come.
const STOP_TIMEOUT_MS = 2000;
// Earlier versions can restart the transcript after a pause without a final result, which would
// replace everything dictated before the pause.
const MIN_IOS_VERSION = 18;
const KEEP_AWAKE_TAG = 'dictation';

type Subscription = ReturnType<typeof recognition.addListener>;

// The library has one recognizer, whose events do not name their session.
let subscriptions: Subscription[] = [];

function replaceSubscriptions(nextSubscriptions: Subscription[]): void {
  subscriptions.forEach((subscription) => subscription.remove());
  subscriptions = nextSubscriptions;
}

async function listLanguageTags(locale: Locale): Promise<string[]> {
  // On iOS the library reports every locale as installed, checks on-device support only for the
  // system's locale, and uses the network without notice for a locale that lacks it.
  if (Platform.OS === 'ios') {
    const isSupported = parseInt(Platform.Version, 10) >= MIN_IOS_VERSION;
    return isSupported ? loadOnDeviceSpeechModule().listLanguageTags(locale) : [];
  }
  // The list is empty before Android 13, where `requiresOnDeviceRecognition` is only a preference.
  const { installedLocales } = await recognition.getSupportedLocales({});
  return installedLocales.filter((tag) => tag.split('-')[0] === locale);
}

function getFailure(errorCode: ExpoSpeechRecognitionErrorCode): SpeechFailure | null {
  switch (errorCode) {
    case 'aborted':
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'language-not-supported':
    case 'not-allowed':
    case 'service-not-allowed':
      return 'unavailable';
    default:
      return 'interrupted';
  }
}

// Speaking does not reset the screen timeout, which would end the recording.
function setKeepAwake(isEnabled: boolean): void {
  const updateKeepAwake = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
  // It rejects only after Android has destroyed the activity, and the window flag with it.
  updateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
}

// The library leaves the iOS audio session active, which keeps other apps' audio paused.
function deactivateAudioSession(): void {
  if (Platform.OS === 'ios') {
    try {
      recognition.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // iOS also deactivates the session when it suspends the app.
    }
  }
}

function abortRecognition(): void {
  replaceSubscriptions([
    // iOS starts asynchronously, and an abort does not cancel a start that is still pending.
    recognition.addListener('start', () => recognition.abort()),
    recognition.addListener('end', deactivateAudioSession),
  ]);
  recognition.abort();
}

export const deviceSpeechRecognizer: SpeechRecognizer = {
  async findLanguageTag(locale) {
    const tags = await listLanguageTags(locale);
    const regionalTag = `${locale}-${getLocales()[0].regionCode}`;
    return tags.includes(regionalTag) ? regionalTag : (tags[0] ?? null);
  },

  // Only the microphone is requested. The other iOS permission allows sending audio to Apple.
  async requestPermission() {
    // On Android a request pauses the activity even when the permission is already granted.
    const { granted } = await recognition.getMicrophonePermissionsAsync();
    return granted || (await recognition.requestMicrophonePermissionsAsync()).granted;
  },

  startSession(languageTag, { onResult, onEnd }) {
    let stopTimer: ReturnType<typeof setTimeout> | undefined;
    let isActive = true;
    replaceSubscriptions([
      recognition.addListener('result', ({ results: [result], isFinal }) => {
        if (result?.transcript.trim()) {
          onResult({ transcript: result.transcript, isFinal });
        }
      }),
      recognition.addListener('error', ({ error }) =>
        endSession(stopTimer === undefined ? getFailure(error) : null),
      ),
      recognition.addListener('end', () => endSession(null)),
    ]);

    function abortSession(): void {
      if (isActive) {
        isActive = false;
        clearTimeout(stopTimer);
        abortRecognition();
        setKeepAwake(false);
      }
    }

    function endSession(failure: SpeechFailure | null): void {
      abortSession();
      onEnd(failure);
    }

    setKeepAwake(true);
    recognition.start({
      lang: languageTag,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
    });
    return {
      stop() {
        stopTimer ??= setTimeout(() => endSession(null), STOP_TIMEOUT_MS);
        recognition.stop();
      },
      abort: abortSession,
    };
  },
};
