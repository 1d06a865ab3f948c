import { mergeFormValues } from './merge-form-values';

describe('mergeFormValues', () => {
  const base = { title: 'Open', venue: 'Porto' };

  it('keeps the changes of both sides to different fields', () => {
    expect(mergeFormValues(base, { ...base, title: 'Taça' }, { ...base, venue: 'Gaia' })).toEqual({
      values: { title: 'Taça', venue: 'Gaia' },
      conflictingNames: [],
    });
  });

  it('keeps the local value of a field that both sides changed, and names it', () => {
    expect(mergeFormValues(base, { ...base, title: 'Taça' }, { ...base, title: 'Troféu' })).toEqual({
      values: { ...base, title: 'Taça' },
      conflictingNames: ['title'],
    });
  });

  it('takes the remote list when the local one is an unchanged copy', () => {
    expect(mergeFormValues({ points: [10, 8] }, { points: [10, 8] }, { points: [12] }).values).toEqual({
      points: [12],
    });
  });
});
