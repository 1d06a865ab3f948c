import type { Discipline, Level, ManagedTrial, SizeCategory, TrialsUpdate } from '@/api/generated';
import type { Formatter } from '@/i18n/formatter';
import { parseDecimal } from '@/lib/parse-decimal';

/** Choices of the judge field, beside the members' user ids. */
export const NO_JUDGE = 'none';
export const GUEST_JUDGE = 'guest';

/** The trial form's text values. A field in which the edited trials differ is empty. */
export type TrialFormValues = Record<TrialFieldName, string>;

const TRIAL_FIELD_NAMES = [
  'date',
  'discipline',
  'level',
  'sizeCategory',
  'ring',
  'modelId',
  'judge',
  'judgeName',
  'entryLimit',
  'courseLengthM',
  'sctSeconds',
  'mctSeconds',
] as const;
export type TrialFieldName = (typeof TRIAL_FIELD_NAMES)[number];

export const OPTIONAL_NUMBER_NAMES = ['entryLimit', 'courseLengthM', 'sctSeconds', 'mctSeconds'] as const;

type TrialChanges = Omit<TrialsUpdate, 'version' | 'trialIds'>;

function getFieldText(trial: ManagedTrial, name: TrialFieldName, format: Formatter): string {
  if (name === 'judge') return trial.judgeUserId ?? (trial.judgeName === null ? NO_JUDGE : GUEST_JUDGE);
  if (name === 'judgeName' && trial.judgeUserId !== null) return '';
  const value = trial[name] ?? '';
  // The limit is not formatted, because the `number` rule refuses "1,000".
  return typeof value === 'number' && name !== 'entryLimit' ? format.number(value) : String(value);
}

export function getMixedFieldNames(trials: ManagedTrial[], format: Formatter): TrialFieldName[] {
  return TRIAL_FIELD_NAMES.filter((name) => new Set(trials.map((trial) => getFieldText(trial, name, format))).size > 1);
}

export function toTrialFormValues(trials: ManagedTrial[], format: Formatter): TrialFormValues {
  const [firstTrial] = trials;
  const mixedNames = getMixedFieldNames(trials, format);
  const entries = TRIAL_FIELD_NAMES.map((name) => [
    name,
    firstTrial && !mixedNames.includes(name) ? getFieldText(firstTrial, name, format) : '',
  ]);
  return Object.fromEntries(entries) as TrialFormValues;
}

/** Returns the request fields for the values that differ from `initialValues`, so that the others stay as they are. */
export function toTrialChanges(initialValues: TrialFormValues, values: TrialFormValues): TrialChanges {
  const isChanged = (name: TrialFieldName): boolean => values[name] !== initialValues[name];
  const changes: TrialChanges = {};

  if (isChanged('date')) changes.date = values.date;
  if (isChanged('discipline')) changes.discipline = values.discipline as Discipline;
  if (isChanged('level')) changes.level = Number(values.level) as Level;
  if (isChanged('sizeCategory')) changes.sizeCategory = values.sizeCategory as SizeCategory;
  if (isChanged('ring')) changes.ring = Number(values.ring);
  if (isChanged('modelId')) changes.modelId = values.modelId;
  for (const name of OPTIONAL_NUMBER_NAMES.filter(isChanged)) changes[name] = parseDecimal(values[name]);

  if (isChanged('judge') || isChanged('judgeName')) {
    if (values.judge === GUEST_JUDGE) changes.judgeName = values.judgeName.trim() || null;
    else changes.judgeUserId = values.judge === NO_JUDGE ? null : values.judge;
  }
  return changes;
}
