import {
  getMean,
  getStandardDeviation,
} from '../../../src/domain/cry/statistics';

const ITERATION_COUNT = 12;
const L2_PENALTY = 10;

export type Observation = {
  values: number[];
  isPositive: boolean;
  /** How many times the observation counts in the loss. */
  cost: number;
};

function getDotProduct(left: number[], right: number[]): number {
  return left.reduce((sum, value, index) => sum + value * right[index]!, 0);
}

/** Adds `factor` times `source` to `target` in place. */
function addScaled(target: number[], source: number[], factor: number): void {
  for (let index = 0; index < source.length; index++) {
    target[index]! += factor * source[index]!;
  }
}

/** Gauss-Jordan elimination. `matrix` must be positive definite, since rows are never swapped. */
function solveLinearSystem(matrix: number[][], vector: number[]): number[] {
  const rows = matrix.map((row, index) => [...row, vector[index]!]);
  rows.forEach((pivotRow, column) => {
    for (const row of rows.filter(otherRow => otherRow !== pivotRow)) {
      addScaled(row, pivotRow, -row[column]! / pivotRow[column]!);
    }
  });
  return rows.map((row, index) => row.at(-1)! / row[index]!);
}

function computeNewtonStep(
  observations: Observation[],
  weights: number[],
): number[] {
  const gradient = weights.map(weight => L2_PENALTY * weight);
  const hessian = weights.map((_, index) =>
    weights.map(() => 0).with(index, L2_PENALTY),
  );
  for (const {values, isPositive, cost} of observations) {
    const probability = 1 / (1 + Math.exp(-getDotProduct(weights, values)));
    const curvature = cost * probability * (1 - probability);
    addScaled(gradient, values, cost * (probability - Number(isPositive)));
    hessian.forEach((row, index) =>
      addScaled(row, values, curvature * values[index]!),
    );
  }
  return solveLinearSystem(hessian, gradient);
}

/** The penalty applies to standardized values. The returned weights apply to the original ones. */
export function fitLogisticRegression(observations: Observation[]) {
  const columns = observations[0]!.values.map((_, index) =>
    observations.map(({values}) => values[index]!),
  );
  const means = columns.map(getMean);
  const deviations = columns.map(getStandardDeviation);
  const standardized = observations.map(({values, isPositive, cost}) => ({
    values: [
      1,
      ...values.map(
        (value, index) => (value - means[index]!) / deviations[index]!,
      ),
    ],
    isPositive,
    cost,
  }));

  const solution = [0, ...means.map(() => 0)];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    addScaled(solution, computeNewtonStep(standardized, solution), -1);
  }

  const weights = solution
    .slice(1)
    .map((weight, index) => weight / deviations[index]!);
  return {bias: solution[0]! - getDotProduct(weights, means), weights};
}
