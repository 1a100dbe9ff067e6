import { Matrix, solve } from 'ml-matrix';

/** Errors below these sizes weigh alike. Starting coarse keeps the many exactly repeated prices from pinning the fit at zero. */
const ERROR_FLOORS = [0.05, 0.01, 0.004, 0.004, 0.004, 0.004];

export interface Observation {
  signals: number[];
  move: number;
}

export function predictMove(weights: Float64Array, signals: number[]): number {
  let move = 0;
  for (let index = 0; index < weights.length; index++) move += (weights[index] as number) * (signals[index] as number);
  return move;
}

function reweightedStep(
  observations: Observation[],
  weights: Float64Array,
  floor: number,
  shrinkage: number[],
): Float64Array {
  const size = weights.length;
  const products = new Float64Array(size * size);
  const targets = new Float64Array(size);
  for (const { signals, move } of observations) {
    const trust = 1 / Math.max(Math.abs(move - predictMove(weights, signals)), floor);
    for (let row = 0; row < size; row++) {
      const weighted = trust * (signals[row] as number);
      (targets[row] as number) += weighted * move;
      for (let column = 0; column <= row; column++)
        (products[row * size + column] as number) += weighted * (signals[column] as number);
    }
  }

  const lower = Matrix.from1DArray(size, size, products);
  const normal = Matrix.add(lower, lower.transpose());
  // The small constant keeps the system solvable when a signal is always zero.
  shrinkage.forEach((share, index) => normal.set(index, index, lower.get(index, index) * (1 + share) + 1e-6));
  return new Float64Array(solve(normal, Matrix.columnVector(targets)).to1DArray());
}

/** Median regression by reweighted least squares, so that wild reports do not steer it. Each signal has its own ridge share. */
export function fitMedianRegression(observations: Observation[], shrinkage: number[]): Float64Array {
  return ERROR_FLOORS.reduce<Float64Array>(
    (weights, floor) => reweightedStep(observations, weights, floor, shrinkage),
    new Float64Array(shrinkage.length),
  );
}
