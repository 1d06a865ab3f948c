import { createFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { createManagedTrial } from './managed-event.fixtures';
import { NO_JUDGE, toTrialChanges, toTrialFormValues } from './trial-form-values';

describe('trial form values', () => {
  const trial = createManagedTrial({ sctSeconds: 40.5, entryLimit: 1000, judgeName: 'Ana Vidal' });
  const getValues = (trials = [trial]) => toTrialFormValues(trials, createFormatter(i18n.t));

  it('leaves a field empty when the trials differ in it', () => {
    expect(getValues([trial, { ...trial, sctSeconds: 44 }])).toMatchObject({ sctSeconds: '', entryLimit: '1000' });
  });

  it('reads a decimal comma', () => {
    expect(toTrialChanges(getValues(), { ...getValues(), sctSeconds: '43,2' })).toEqual({ sctSeconds: 43.2 });
  });

  it('clears an emptied number', () => {
    expect(toTrialChanges(getValues(), { ...getValues(), entryLimit: '' })).toEqual({ entryLimit: null });
  });

  it('clears the judge', () => {
    expect(toTrialChanges(getValues(), { ...getValues(), judge: NO_JUDGE })).toEqual({ judgeUserId: null });
  });
});
