import { configure } from '@testing-library/react-native';
import axios from 'axios';
import fc from 'fast-check';
import { Agent } from 'node:http';
import { format } from 'node:util';

import { resetDeviceState } from './deviceState';

configure({ asyncUtilTimeout: 15_000 });
fc.configureGlobal({ seed: 1875 });
// Node's global agent would keep one socket, and its listeners, alive across test files.
axios.defaults.httpAgent = new Agent();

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
