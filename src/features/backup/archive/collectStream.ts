import type JSZip from 'jszip';

import type { ProgressListener } from '../progress';

const PROGRESS_STEP_PERCENT = 5;

/**
 * Reads all of `stream`, or stops and rejects once it exceeds `maxByteCount`. The chunks are not
 * joined: without compression they are views of the input, and take no memory of their own.
 */
export function collectStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  onProgress: ProgressListener,
  maxByteCount = Infinity,
): Promise<Uint8Array[]> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    let reportedPercent = 0;
    let resumeTimer: ReturnType<typeof setTimeout> | undefined;

    stream.on('data', (chunk, { percent }) => {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > maxByteCount) {
        stream.pause();
        clearTimeout(resumeTimer);
        reject(new RangeError(`The stream is longer than maxByteCount ${maxByteCount}.`));
      } else if (percent >= reportedPercent + PROGRESS_STEP_PERCENT) {
        reportedPercent = percent;
        onProgress(percent / 100);
        // JSZip continues by setImmediate, a microtask in React Native, so no frame would render.
        stream.pause();
        resumeTimer = setTimeout(() => stream.resume());
      }
    });
    stream.on('error', reject).on('end', () => resolve(chunks));
    stream.resume();
  });
}
