/** Receives the finished part of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns the listener for a step that takes a task from `startFraction` to `endFraction`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}

/** Lets a frame render between two steps of work that has no I/O to wait for. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
