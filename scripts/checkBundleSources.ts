// Fails if a bundle in the `expo export --source-maps` directory given contains development code.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/(dev|tests|e2e|benchmarks)\//;

const exportDirectory = process.argv[2] ?? '';

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const { sources } = readJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  assert(
    sources.includes('/src/App.tsx'),
    `The ${platform} source map does not list /src/App.tsx.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: none of ${sources.length} modules is development code`);
}
