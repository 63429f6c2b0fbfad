import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import fc from 'fast-check';
import { Agent } from 'node:http';
import timers from 'node:timers';
import { format } from 'node:util';

import { resetDeviceState } from './deviceState';

configure({ asyncUtilTimeout: 15_000 });
fc.configureGlobal({ seed: 1875 });
// Node's global agent would keep one socket, and its listeners, alive across test files.
axios.defaults.httpAgent = new Agent();
// TanStack Query's garbage collection timers outlive a test, and Jest kills a worker that is still
// running 500 ms after its last file.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

let consoleWarnings: string[] = [];

function recordWarning(...values: unknown[]) {
  consoleWarnings.push(format(...values));
}

console.warn = recordWarning;
console.error = recordWarning;

beforeEach(() => {
  // Screens update from real I/O at times that a test cannot wrap in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  consoleWarnings = [];
  jest.clearAllMocks();
  resetDeviceState();
});

afterEach(() => {
  jest.useRealTimers();
  expect(consoleWarnings).toEqual([]);
});
