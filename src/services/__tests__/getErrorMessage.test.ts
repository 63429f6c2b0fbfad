import { createTranslate } from '@/i18n/createTranslate';

import { ApiError } from '../ApiError';
import { getErrorMessage } from '../getErrorMessage';

it.each([
  ['Needs connection.', new ApiError('network_error')],
  ['That took too long.', new ApiError('provider_timeout', { status: 504 })],
  [
    'Try again in 42 seconds.',
    new ApiError('rate_limited', { status: 429, retryAfterSeconds: 42 }),
  ],
  ['Try again in 2 minutes.', new ApiError('rate_limited', { status: 429, retryAfterSeconds: 61 })],
  ['Umbral could not answer', new ApiError('internal_error', { status: 502 })],
  ['storage is full', new Error('Error code 13: database or disk is full')],
  ['nothing was saved or changed', new Error('disk I/O error')],
])('says "%s" for %s', (expected, error) => {
  expect(getErrorMessage(error, createTranslate('en'))).toContain(expected);
});
