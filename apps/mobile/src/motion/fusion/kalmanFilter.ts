import { mat3, vec3 } from 'gl-matrix';

import type { Vec3 } from '../types';
import { addProduct, createDiagonal, type Mat3 } from './algebra';

/** value = Σ matrix · state[name] + noise, with `variance` on each axis. */
export interface Measurement<Name> {
  terms: { name: Name; matrix: Mat3 }[];
  value: Vec3;
  variance: number;
}

/** What a measurement would do to the filter. */
export interface Innovation<Name extends string> {
  /** The squared Mahalanobis distance between the measurement and its prediction. */
  squaredDistance: number;
  /** Up to a constant. */
  logLikelihood: number;
  meanChange: Record<Name, Vec3>;
  /** H · P */
  crossCovariance: Record<Name, Mat3>;
  gain: Record<Name, Mat3>;
}

export function createRecord<Name extends string, Value>(
  names: readonly Name[],
  createValue: (name: Name) => Value,
): Record<Name, Value> {
  const record = {} as Record<Name, Value>;
  for (const name of names) {
    record[name] = createValue(name);
  }
  return record;
}

function transformVector(matrix: Mat3, vector: Vec3): Vec3 {
  return vec3.transformMat3([0, 0, 0], vector, matrix) as Vec3;
}

/** A linear Kalman filter whose state is a set of named 3-vectors. */
export class KalmanFilter<Name extends string> {
  readonly mean: Record<Name, Vec3>;
  private readonly covariance: Record<Name, Record<Name, Mat3>>;

  constructor(private readonly names: readonly Name[]) {
    this.mean = createRecord(names, (): Vec3 => [0, 0, 0]);
    this.covariance = createRecord(names, () => createRecord(names, () => createDiagonal(0)));
  }

  /** Makes `name` zero-mean and independent of the other states. */
  resetState(name: Name, covariance: Mat3): void {
    vec3.zero(this.mean[name]);
    for (const column of this.names) {
      this.covariance[name][column].fill(0);
    }
    mat3.copy(this.covariance[name][name], covariance);
    this.mirrorRow(name, this.names);
  }

  addNoise(name: Name, variance: number): void {
    const block = this.covariance[name][name];
    mat3.add(block, block, createDiagonal(variance));
  }

  /** Applies the transition `target += matrix · source`. The two states must differ. */
  propagateState(target: Name, matrix: Mat3, source: Name): void {
    const { covariance, mean } = this;
    vec3.add(mean[target], mean[target], transformVector(matrix, mean[source]));
    for (const column of this.names) {
      addProduct(covariance[target][column], matrix, covariance[source][column]);
    }
    const transposed = mat3.transpose(createDiagonal(0), matrix) as Mat3;
    addProduct(covariance[target][target], covariance[target][source], transposed);
    this.mirrorRow(target, this.names);
  }

  /** Leaves the filter unchanged. `variance` must be positive. */
  computeInnovation({ terms, value, variance }: Measurement<Name>): Innovation<Name> {
    const crossCovariance = createRecord(this.names, (column) => {
      const sum = createDiagonal(0);
      terms.forEach(({ name, matrix }) => addProduct(sum, matrix, this.covariance[name][column]));
      return sum;
    });
    const residual: Vec3 = [...value];
    const residualCovariance = createDiagonal(variance);
    for (const { name, matrix } of terms) {
      vec3.subtract(residual, residual, transformVector(matrix, this.mean[name]));
      const transposed = mat3.transpose(createDiagonal(0), matrix) as Mat3;
      addProduct(residualCovariance, crossCovariance[name], transposed);
    }
    const precision = createDiagonal(0);
    mat3.invert(precision, residualCovariance);
    const gain = createRecord(this.names, (name) => {
      const block = mat3.multiply(createDiagonal(0), precision, crossCovariance[name]);
      return mat3.transpose(block, block) as Mat3;
    });
    const squaredDistance = vec3.dot(residual, transformVector(precision, residual));
    return {
      squaredDistance,
      logLikelihood: -(squaredDistance + Math.log(mat3.determinant(residualCovariance))) / 2,
      meanChange: createRecord(this.names, (name) => transformVector(gain[name], residual)),
      crossCovariance,
      gain,
    };
  }

  /** The filter must not have changed since the innovation was computed. */
  applyInnovation({ meanChange, crossCovariance, gain }: Innovation<Name>): void {
    this.names.forEach((row, rowIndex) => {
      vec3.add(this.mean[row], this.mean[row], meanChange[row]);
      const upperColumns = this.names.slice(rowIndex);
      for (const column of upperColumns) {
        addProduct(this.covariance[row][column], gain[row], crossCovariance[column], -1);
      }
      this.mirrorRow(row, upperColumns);
    });
  }

  /** Keeps the covariance exactly symmetric, since rounding errors in its skew part grow. */
  private mirrorRow(row: Name, columns: readonly Name[]): void {
    for (const column of columns) {
      mat3.transpose(this.covariance[column][row], this.covariance[row][column]);
    }
    const diagonalBlock = this.covariance[row][row];
    diagonalBlock[3] = diagonalBlock[1];
    diagonalBlock[6] = diagonalBlock[2];
    diagonalBlock[7] = diagonalBlock[5];
  }
}
