import { yieldToEventLoop } from '../../core';
import { createSignCode } from './vectors';

/** The resident part of a folder's vectors: one sign bit per dimension. */
export interface VectorIndex {
  rowNumbers: Int32Array;
  /** The sign codes of all chunks, one after another, in the order of `rowNumbers`. */
  signCodes: Int32Array;
}

const MAX_EXACT_SCAN_COUNT = 2000;
const MIN_CANDIDATE_COUNT = 1000;
const CANDIDATE_RATIO = 0.1;
const REFERENCE_DIMENSION = 1536;
const ROWS_PER_STEP = 5000;

/**
 * Returns the row numbers of the chunks to score exactly: all of them in a small index, otherwise
 * those whose signs differ least from the query's.
 */
export async function selectCandidates(
  index: VectorIndex,
  queryVector: Float32Array,
  signal?: AbortSignal
): Promise<number[]> {
  const rowCount = index.rowNumbers.length;
  if (rowCount <= MAX_EXACT_SCAN_COUNT) return Array.from(index.rowNumbers);

  const queryCode = createSignCode(queryVector);
  const distances = new Uint16Array(rowCount);
  for (let start = 0; start < rowCount; start += ROWS_PER_STEP) {
    const signCodes = index.signCodes.subarray(
      start * queryCode.length,
      (start + ROWS_PER_STEP) * queryCode.length
    );
    distances.set(calculateHammingDistances(signCodes, queryCode), start);
    await yieldToEventLoop(signal);
  }
  const candidateCount = getCandidateCount(rowCount, queryVector.length);
  return selectNearestRows(distances, queryVector.length, candidateCount).map(
    row => index.rowNumbers[row]!
  );
}

/** Shorter vectors have less accurate sign codes and are cheaper to score, so more are scored. */
function getCandidateCount(rowCount: number, dimension: number): number {
  const count = Math.max(MIN_CANDIDATE_COUNT, rowCount * CANDIDATE_RATIO);
  return Math.ceil(count * Math.max(1, REFERENCE_DIMENSION / dimension));
}

function calculateHammingDistances(signCodes: Int32Array, queryCode: Int32Array): Uint16Array {
  const bitCounts = getBitCountTable();
  const wordCount = queryCode.length;
  const rowCount = signCodes.length / wordCount;
  const distances = new Uint16Array(rowCount);
  let offset = 0;
  for (let row = 0; row < rowCount; row++) {
    let distance = 0;
    for (let word = 0; word < wordCount; word++) {
      const differingBits = signCodes[offset++]! ^ queryCode[word]!;
      distance += bitCounts[differingBits & 0xffff]! + bitCounts[differingBits >>> 16]!;
    }
    distances[row] = distance;
  }
  return distances;
}

/** A bucket sort, which unlike a comparison sort takes linear time. */
function selectNearestRows(distances: Uint16Array, maxDistance: number, count: number): number[] {
  const rowCount = distances.length;
  const rowsByDistance = Array.from({ length: maxDistance + 1 }, (): number[] => []);
  for (let row = 0; row < rowCount; row++) rowsByDistance[distances[row]!]!.push(row);
  return ([] as number[]).concat(...rowsByDistance).slice(0, count);
}

let bitCountTable: Uint8Array | undefined;

/** Returns the number of set bits of every 16-bit value. */
function getBitCountTable(): Uint8Array {
  if (bitCountTable) return bitCountTable;
  bitCountTable = new Uint8Array(0x10000);
  for (let value = 1; value <= 0xffff; value++) {
    bitCountTable[value] = bitCountTable[value >> 1]! + (value & 1);
  }
  return bitCountTable;
}
