/** Returns the mean of `values` from `startIndex` up to `endIndex`, or 0 when there are none. */
export function computeMean(
  values: Float32Array,
  startIndex = 0,
  endIndex = values.length,
): number {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) sum += values[index]!;
  return endIndex === startIndex ? 0 : sum / (endIndex - startIndex);
}

export function computeRootMeanSquare(values: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]! * values[index]!;
  return values.length === 0 ? 0 : Math.sqrt(sum / values.length);
}

/** Returns `values` with mean 0 and variance 1, or zeros when they are constant. */
export function computeZScores(values: Float32Array): Float32Array {
  const mean = computeMean(values);
  const deviations = values.map((value) => value - mean);
  const standardDeviation = computeRootMeanSquare(deviations);
  return standardDeviation === 0
    ? deviations
    : deviations.map((value) => value / standardDeviation);
}

/** Returns the mean of the values within `radius` of each index. */
export function computeMovingMean(values: Float32Array, radius: number): Float32Array {
  const { length } = values;
  const means = new Float32Array(length);
  let sum = 0;
  let startIndex = 0;
  let endIndex = 0;
  for (let index = 0; index < length; index++) {
    while (endIndex < length && endIndex <= index + radius) sum += values[endIndex++]!;
    if (startIndex < index - radius) sum -= values[startIndex++]!;
    means[index] = sum / (endIndex - startIndex);
  }
  return means;
}

/** Returns the index of the first highest value. */
export function findMaximumIndex(values: ArrayLike<number>): number {
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index]! > values[maximumIndex]!) maximumIndex = index;
  }
  return maximumIndex;
}
