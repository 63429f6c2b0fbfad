// Controls for the state that the operating system reports to the app.

import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { useSyncExternalStore } from 'react';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

const DEFAULT_LOCALE = { languageCode: 'en', regionCode: 'US' as string | null };

const events = new EventEmitter().setMaxListeners(0);
let isConnected = true;
let locales = [DEFAULT_LOCALE];

function addListener(eventName: string, listener: Parameters<EventEmitter['on']>[1]) {
  events.on(eventName, listener);
  return { remove: () => void events.off(eventName, listener) };
}

export function resetDeviceState() {
  isConnected = true;
  locales = [DEFAULT_LOCALE];
  AppState.currentState = 'active';
  AppState.addEventListener = addListener;
  BackHandler.addEventListener = addListener;
}

export function getDeviceLocales() {
  return locales;
}

/** Call before rendering. */
export function setDeviceLocale(languageCode: string, regionCode: string | null) {
  locales = [{ languageCode, regionCode }];
}

export function useFakeNetInfo() {
  return {
    isConnected: useSyncExternalStore(
      (listener) => addListener('network', listener).remove,
      () => isConnected,
    ),
  };
}

export function setNetworkConnected(nextIsConnected: boolean) {
  isConnected = nextIsConnected;
  act(() => void events.emit('network'));
}

export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => void events.emit('change', status));
}

/** Returns whether a handler consumed the press. */
export function pressAndroidBack() {
  let isHandled = false;
  act(() => {
    isHandled = events
      .listeners('hardwareBackPress')
      .reverse()
      .some((listener) => listener());
  });
  return isHandled;
}
