import type { AssociationItem } from '@/types/entities';

// Mean + 1 SD flags about three of 20 words even when nobody hesitates, so a second test
// against the median separates the pauses that stand out.
const MARKED_MEDIAN_RATIO = 1.5;

export interface LatencyStatistics {
  meanMs: number;
  /** The sample standard deviation. */
  standardDeviationMs: number;
  medianMs: number;
  /** A latency above this is slow. */
  thresholdMs: number;
}

export function isEmptyResponse(response: string): boolean {
  return response.trim() === '';
}

/** Covers the items that have a response. Null if fewer than two have one. */
export function computeLatencyStatistics(
  items: Pick<AssociationItem, 'response' | 'latencyMs'>[],
): LatencyStatistics | null {
  const latencies = items
    .filter(({ response }) => !isEmptyResponse(response))
    .map(({ latencyMs }) => latencyMs);
  if (latencies.length < 2) {
    return null;
  }
  const meanMs = sumValues(latencies) / latencies.length;
  const squaredDeviations = latencies.map((latencyMs) => (latencyMs - meanMs) ** 2);
  const standardDeviationMs = Math.sqrt(sumValues(squaredDeviations) / (latencies.length - 1));
  return {
    meanMs,
    standardDeviationMs,
    medianMs: computeMedian(latencies),
    thresholdMs: meanMs + standardDeviationMs,
  };
}

export function isMarkedPause(latencyMs: number, { medianMs }: LatencyStatistics): boolean {
  return latencyMs > MARKED_MEDIAN_RATIO * medianMs;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  const middleValues = sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return sumValues(middleValues) / middleValues.length;
}
