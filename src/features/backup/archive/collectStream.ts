import type JSZip from 'jszip';

import type { ProgressListener } from '../progress';

const PROGRESS_STEP_PERCENT = 5;

/** Reads all of `stream`. Stops reading and rejects once it exceeds `maxByteCount`. */
export function collectStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  onProgress: ProgressListener,
  maxByteCount = Infinity,
): Promise<Uint8Array<ArrayBuffer>> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    let reportedPercent = 0;
    let resumeTimer: ReturnType<typeof setTimeout> | undefined;

    stream.on('data', (chunk, { percent }) => {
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
    stream.accumulate().then((bytes) => resolve(bytes as Uint8Array<ArrayBuffer>), reject);
  });
}
