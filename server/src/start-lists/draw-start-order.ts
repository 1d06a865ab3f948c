import { groupBy } from '../common/group-by.js';

export interface DrawnDog {
  /** Equal for the dogs that one person runs. */
  handlerKey: string;
  isInHeat: boolean;
}

/** Returns a number from 0 inclusive to 1 exclusive, like `Math.random`. */
type RandomSource = () => number;

/** Draws a random running order with the dogs in heat last and each handler's dogs as far apart as possible. */
export function drawStartOrder<Dog extends DrawnDog>(dogs: Dog[], random: RandomSource): Dog[] {
  const shuffledDogs = shuffleItems(dogs, random);
  const [regularDogs, dogsInHeat] = splitByHeat(shuffledDogs);

  // Spacing the two sections separately is optimal within each. Spacing them jointly is often better for a handler
  // with dogs in both.
  const separateOrder = [...spaceByHandler(regularDogs), ...spaceByHandler(dogsInHeat)];
  const jointOrder = splitByHeat(spaceByHandler([...regularDogs, ...dogsInHeat])).flat();
  return getMinimumGap(jointOrder) > getMinimumGap(separateOrder) ? jointOrder : separateOrder;
}

/** Returns the smallest difference in position between two dogs of one handler, or Infinity when there are none. */
export function getMinimumGap(dogs: DrawnDog[]): number {
  const previousIndexes = new Map<string, number>();
  let minimumGap = Infinity;
  for (const [index, { handlerKey }] of dogs.entries()) {
    minimumGap = Math.min(minimumGap, index - (previousIndexes.get(handlerKey) ?? -Infinity));
    previousIndexes.set(handlerKey, index);
  }
  return minimumGap;
}

/**
 * Maximizes the minimum gap. Every round starts with one dog of each handler who has the most dogs. The other dogs are
 * distributed round-robin, largest group first, over all rounds but the last. Their lengths differ by at most one.
 */
function spaceByHandler<Dog extends DrawnDog>(dogs: Dog[]): Dog[] {
  const groups = [...groupBy(dogs, (dog) => dog.handlerKey).values()].sort(
    (first, second) => second.length - first.length,
  );
  const roundCount = groups[0]?.length ?? 0;
  const largestGroups = groups.filter((group) => group.length === roundCount);
  const otherDogs = groups.filter((group) => group.length < roundCount).flat();

  return Array.from({ length: roundCount }, (_, roundIndex) => [
    ...largestGroups.flatMap((group) => group[roundIndex] ?? []),
    ...otherDogs.filter((_dog, index) => index % (roundCount - 1) === roundIndex),
  ]).flat();
}

function splitByHeat<Dog extends DrawnDog>(dogs: Dog[]): [regularDogs: Dog[], dogsInHeat: Dog[]] {
  return [dogs.filter((dog) => !dog.isInHeat), dogs.filter((dog) => dog.isInHeat)];
}

function shuffleItems<Item>(items: Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
