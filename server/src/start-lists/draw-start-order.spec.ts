import fc from 'fast-check';
import { expect, it } from 'vitest';
import { type DrawnDog, drawStartOrder, getMinimumGap } from './draw-start-order.js';

const PARAMETERS = { seed: 2027, numRuns: 500 };

function createDogsArbitrary(isInHeat: fc.Arbitrary<boolean>, maxLength: number) {
  const handlerKey = fc.integer({ min: 0, max: Math.ceil(maxLength / 3) }).map(String);
  return fc
    .array(fc.record({ handlerKey, isInHeat }), { maxLength, size: 'max' })
    .map((dogs) => dogs.map((dog, id) => ({ ...dog, id })));
}

const randomSourceArbitrary = fc
  .infiniteStream(fc.noBias(fc.nat(999_999)))
  .map((values) => () => values.next().value / 1_000_000);

function getPermutations<Item>(items: Item[]): Item[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((item) =>
    getPermutations(items.filter((other) => other !== item)).map((permutation) => [item, ...permutation]),
  );
}

/** The k handlers with the most dogs, m each, need m - 1 gaps within n - k positions. */
function getGapUpperBound(dogs: DrawnDog[]) {
  const handlerKeys = [...new Set(dogs.map((dog) => dog.handlerKey))];
  const dogCounts = handlerKeys.map((key) => dogs.filter((dog) => dog.handlerKey === key).length);
  const largestCount = Math.max(...dogCounts);
  const handlerCount = dogCounts.filter((count) => count === largestCount).length;
  return largestCount > 1 ? Math.floor((dogs.length - handlerCount) / (largestCount - 1)) : Infinity;
}

it('lists every dog exactly once', () => {
  const property = fc.property(createDogsArbitrary(fc.boolean(), 60), randomSourceArbitrary, (dogs, random) => {
    expect(drawStartOrder(dogs, random).sort((first, second) => first.id - second.id)).toEqual(dogs);
  });
  fc.assert(property, PARAMETERS);
});

it('puts the dogs in heat last', () => {
  const property = fc.property(createDogsArbitrary(fc.boolean(), 60), randomSourceArbitrary, (dogs, random) => {
    const heatFlags = drawStartOrder(dogs, random).map((dog) => Number(dog.isInHeat));
    expect(heatFlags).toEqual([...heatFlags].sort((first, second) => first - second));
  });
  fc.assert(property, PARAMETERS);
});

it('spaces a short list as widely as an exhaustive search', () => {
  const property = fc.property(createDogsArbitrary(fc.constant(false), 7), randomSourceArbitrary, (dogs, random) => {
    const widestGap = Math.max(...getPermutations(dogs).map(getMinimumGap));
    expect(getMinimumGap(drawStartOrder(dogs, random))).toBe(widestGap);
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 100 });
});

it('reaches the upper bound of the gap in a long list', () => {
  const property = fc.property(createDogsArbitrary(fc.constant(false), 120), randomSourceArbitrary, (dogs, random) => {
    expect(getMinimumGap(drawStartOrder(dogs, random))).toBe(getGapUpperBound(dogs));
  });
  fc.assert(property, PARAMETERS);
});

it('runs the other dog of a handler with a dog in heat first', () => {
  const dogs = [
    ...['rui', 'ana', 'eva', 'ivo'].map((handlerKey) => ({ handlerKey, isInHeat: false })),
    { handlerKey: 'ivo', isInHeat: true },
  ];
  const property = fc.property(randomSourceArbitrary, (random) => {
    expect(drawStartOrder(dogs, random)[0]).toEqual({ handlerKey: 'ivo', isInHeat: false });
  });
  fc.assert(property, PARAMETERS);
});

it('can draw every order of dogs with different handlers', () => {
  const dogs = ['a', 'b', 'c'].map((handlerKey) => ({ handlerKey, isInHeat: false }));

  const orders = fc.sample(randomSourceArbitrary, PARAMETERS).map((random) => drawStartOrder(dogs, random));

  expect(new Set(orders.map((order) => order.map((dog) => dog.handlerKey).join())).size).toBe(6);
});
