// These loops read `length` once: on Hermes it is a getter call that costs more than the arithmetic.

const BITS_PER_WORD = 32;

export function calculateDotProduct(first: Float32Array, second: Float32Array): number {
  const dimension = first.length;
  let sum = 0;
  for (let index = 0; index < dimension; index++) sum += first[index]! * second[index]!;
  return sum;
}

/** Returns a copy of unit length, so that a dot product is a cosine. A zero vector stays zero. */
export function normalizeVector(vector: Float32Array): Float32Array<ArrayBuffer> {
  const dimension = vector.length;
  const magnitude = Math.sqrt(calculateDotProduct(vector, vector)) || 1;
  const unitVector = new Float32Array(dimension);
  for (let index = 0; index < dimension; index++) unitVector[index] = vector[index]! / magnitude;
  return unitVector;
}

export function getSignCodeWordCount(dimension: number): number {
  return Math.ceil(dimension / BITS_PER_WORD);
}

/** Returns one bit per component of `vector`, set when the component is positive. */
export function createSignCode(vector: Float32Array): Int32Array<ArrayBuffer> {
  const dimension = vector.length;
  const signCode = new Int32Array(getSignCodeWordCount(dimension));
  for (let index = 0; index < dimension; index++) {
    if (vector[index]! > 0) signCode[index >> 5]! |= 1 << (index & 31);
  }
  return signCode;
}
