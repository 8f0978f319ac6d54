import {sumValues} from '../../utils/sumValues';

// Each statistic of an empty list is 0, so that a feature is always a finite number.

export function getMean(values: number[]): number {
  return sumValues(values) / Math.max(1, values.length);
}

/** `quantile` is in [0, 1). */
export function getQuantile(values: number[], quantile: number): number {
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.floor(quantile * values.length)] ?? 0;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

export function getStandardDeviation(values: number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map(value => (value - mean) ** 2)));
}
