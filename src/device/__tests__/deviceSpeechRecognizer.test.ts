import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { DeviceEventEmitter, Platform } from 'react-native';

import { setDeviceLocale } from '@tests/support/deviceState';

import { deviceSpeechRecognizer } from '../deviceSpeechRecognizer';

const ALL_TAGS = ['de-DE', 'en-AU', 'en-GB', 'en-US'];
const mockListLanguageTags = jest.fn();

jest.mock('../../../modules/on-device-speech', () => ({
  loadOnDeviceSpeechModule: () => ({ listLanguageTags: mockListLanguageTags }),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: jest.fn(),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
  },
}));

const recognition = jest.mocked(ExpoSpeechRecognitionModule);

/** As in its native code, the library reports every locale as installed on iOS. */
function setOnDeviceTags(tags: string[]) {
  const installedLocales = Platform.OS === 'ios' ? ALL_TAGS : tags;
  recognition.getSupportedLocales.mockResolvedValue({ locales: ALL_TAGS, installedLocales });
  mockListLanguageTags.mockImplementation(async (code) =>
    tags.filter((tag) => tag.startsWith(code)),
  );
}

function setSystemVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function startSession() {
  const listener = { onResult: jest.fn(), onEnd: jest.fn() };
  return { ...listener, session: deviceSpeechRecognizer.startSession('en-GB', listener) };
}

beforeEach(() => {
  jest.useFakeTimers();
  setSystemVersion('18.0');
  recognition.addListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
});

afterEach(() => DeviceEventEmitter.removeAllListeners());

it.each([
  [['en-AU', 'en-GB'], 'en-GB'],
  [['de-DE', 'en-US'], 'en-US'],
  [['de-DE'], null],
  [[], null],
])('with %j on a British phone, selects %j for English', async (tags, expected) => {
  setDeviceLocale('en', 'GB');
  setOnDeviceTags(tags);

  expect(await deviceSpeechRecognizer.findLanguageTag('en')).toBe(expected);
});

it('offers no language before iOS 18, where a pause can erase the transcript', async () => {
  setSystemVersion('17.6.1');
  setOnDeviceTags(['en-GB']);

  expect(await deviceSpeechRecognizer.findLanguageTag('en')).toBe(
    Platform.select({ ios: null, android: 'en-GB' }),
  );
});

it('requires on-device recognition', () => {
  startSession();

  expect(recognition.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
  );
});

it('ignores an empty result, which would erase the current phrase', () => {
  const { onResult } = startSession();

  DeviceEventEmitter.emit('result', { isFinal: true, results: [{ transcript: '' }] });

  expect(onResult).not.toHaveBeenCalled();
});

it('delivers the last words after a stop', () => {
  const { session, onResult } = startSession();
  session.stop();

  DeviceEventEmitter.emit('result', { isFinal: true, results: [{ transcript: 'The end.' }] });

  expect(onResult).toHaveBeenCalledWith({ isFinal: true, transcript: 'The end.' });
});

it('aborts if the service does not end after a stop', () => {
  startSession().session.stop();

  jest.runOnlyPendingTimers();

  expect(recognition.abort).toHaveBeenCalledTimes(1);
});

it('delivers nothing after an abort', () => {
  const { session, onResult } = startSession();
  session.abort();

  DeviceEventEmitter.emit('result', { isFinal: true, results: [{ transcript: 'Late' }] });

  expect(onResult).not.toHaveBeenCalled();
});

it('aborts again if the recording starts after the abort', () => {
  startSession().session.abort();

  DeviceEventEmitter.emit('start');

  expect(recognition.abort).toHaveBeenCalledTimes(2);
});

it('lets the next session start after an abort', () => {
  startSession().session.abort();
  startSession();

  DeviceEventEmitter.emit('start');

  expect(recognition.abort).toHaveBeenCalledTimes(1);
});

it('deactivates the iOS audio session once the recording has ended', () => {
  startSession().session.abort();

  DeviceEventEmitter.emit('end');

  expect(recognition.setAudioSessionActiveIOS.mock.calls).toEqual(
    Platform.select({ ios: [[false, { notifyOthersOnDeactivation: true }]], android: [] }),
  );
});

it('keeps the screen on while it records', () => {
  startSession();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('dictation');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('lets the screen turn off after the recording', () => {
  startSession();

  DeviceEventEmitter.emit('end');

  expect(deactivateKeepAwake).toHaveBeenCalledWith('dictation');
});

it.each([
  ['no-speech', null],
  ['service-not-allowed', 'unavailable'],
  ['audio-capture', 'interrupted'],
])('ends once on the error %s, with the failure %j', (error, expected) => {
  const { onEnd } = startSession();

  DeviceEventEmitter.emit('error', { error });
  DeviceEventEmitter.emit('end');

  expect(onEnd.mock.calls).toEqual([[expected]]);
});
