import { MAX_CACHE_LENGTH, responseCached, responseCacheSlice } from './response-cache-slice';

function listCachedKeys(responseLengths: Record<string, number>) {
  const actions = Object.entries(responseLengths).map(([key, length]) =>
    responseCached({ key, json: 'x'.repeat(length) }),
  );
  return actions
    .reduce(responseCacheSlice.reducer, responseCacheSlice.getInitialState())
    .responses.map(({ key }) => key);
}

it('evicts the oldest response beyond the size limit', () => {
  const length = MAX_CACHE_LENGTH / 4.5;

  expect(listCachedKeys({ a: length, b: length, c: length, d: length, e: length })).toEqual(['e', 'd', 'c', 'b']);
});

it('skips a response that would evict most others', () => {
  expect(listCachedKeys({ small: 10, large: MAX_CACHE_LENGTH / 2 })).toEqual(['small']);
});
