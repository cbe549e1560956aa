import {
  createClusteredVectors,
  createMemoryVectorStore,
  findExactNeighbors,
} from '../../../test/fixtures/vectors';
import { searchVectors } from './searchVectors';
import { normalizeVector } from './vectors';

test('ranks by cosine similarity, whatever the length of the vectors', async () => {
  const vectors = [
    [0, 9],
    [30, 40],
    [0.1, 0],
  ].map(values => normalizeVector(Float32Array.from(values)));

  const matches = await searchVectors({
    ...createMemoryVectorStore(vectors),
    queryVector: Float32Array.of(1, 0),
    topK: 2,
  });

  expect(matches).toEqual([
    { rowNumber: 2, similarity: 1 },
    { rowNumber: 1, similarity: 0.6 },
  ]);
});

function createLargeSearch(count: number, dimension: number) {
  const [queryVector, ...vectors] = createClusteredVectors({
    seed: 1,
    count: count + 1,
    dimension,
  });
  return { ...createMemoryVectorStore(vectors), vectors, queryVector: queryVector!, topK: 5 };
}

test.each([
  [6000, 250],
  [2100, 1536],
])('finds the exact top 5 of %i vectors of dimension %i', async (count, dimension) => {
  const search = createLargeSearch(count, dimension);

  const matches = await searchVectors(search);

  expect(matches.map(match => match.rowNumber)).toEqual(
    findExactNeighbors(search.vectors, search.queryVector, 5)
  );
});

test('reads only the candidates of a large index, in bounded pages', async () => {
  const queryVector = new Float32Array(1536);
  const store = createMemoryVectorStore(new Array(3000).fill(queryVector));
  const readVectors = jest.fn(store.readVectors);

  await searchVectors({ ...store, readVectors, queryVector, topK: 5 });

  expect(readVectors.mock.calls.map(([rowNumbers]) => rowNumbers.length)).toEqual([
    200, 200, 200, 200, 200,
  ]);
});
