import { getDefaultLevel, rankDogs, summarizeDog } from './dog-options';
import { createDogOption, createTrialOption } from './entries.fixtures';

const TWO_LEVELS = [createTrialOption({ level: 1 }), createTrialOption({ level: 2 })];

describe('getDefaultLevel', () => {
  it('returns the level of the dog when the event offers it', () => {
    expect(getDefaultLevel(createDogOption({ level: 2, trials: TWO_LEVELS }))).toBe(2);
  });

  it('returns the only level of the event', () => {
    expect(getDefaultLevel(createDogOption({ level: null }))).toBe(1);
  });

  it('returns null when the event offers only other levels', () => {
    expect(getDefaultLevel(createDogOption({ level: 3, trials: TWO_LEVELS }))).toBeNull();
  });
});

describe('summarizeDog', () => {
  it('counts only the trials at the level of the dog', () => {
    expect(summarizeDog(createDogOption({ level: 2, trials: TWO_LEVELS }))).toMatchObject({
      readiness: 'eligible',
      trialCount: 1,
    });
  });

  it.each([
    ['already_entered', 'entered'],
    ['entry_rejected', 'entry_rejected'],
    ['license_pending', 'license_pending'],
  ] as const)('maps the blocker %s to the readiness %s', (blocker, expectedReadiness) => {
    expect(summarizeDog(createDogOption({ trials: [createTrialOption({ blockers: [blocker] })] })).readiness).toBe(
      expectedReadiness,
    );
  });
});

it('ranks an eligible dog before a blocked one', () => {
  const blockedDog = createDogOption({ id: 'blocked', trials: [createTrialOption({ blockers: ['license_missing'] })] });

  expect(rankDogs([blockedDog, createDogOption({ id: 'eligible' })]).map(({ dog }) => dog.id)).toEqual([
    'eligible',
    'blocked',
  ]);
});
