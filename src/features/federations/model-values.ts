import type { CompetitionModelInput } from '@/api/generated';
import type { Formatter } from '@/i18n/formatter';
import { parseDecimal } from '@/lib/parse-decimal';

export const MODEL_FIGURES = ['faultPoints', 'refusalPoints', 'timeFaultPerSecond', 'maxRefusals'] as const;
export type ModelFigure = (typeof MODEL_FIGURES)[number];

/** A competition model as the form holds it, with its figures as typed text. */
export type ModelValues = Omit<CompetitionModelInput, ModelFigure> & Record<ModelFigure, string>;

export const DEFAULT_MODEL: CompetitionModelInput = {
  name: '',
  faultPoints: 5,
  refusalPoints: 5,
  timeFaultPerSecond: 1,
  maxRefusals: 3,
  rankingRule: 'faults_then_time',
};

export function toModelValues(format: Formatter, model: CompetitionModelInput): ModelValues {
  return {
    name: model.name,
    rankingRule: model.rankingRule,
    faultPoints: format.number(model.faultPoints),
    refusalPoints: format.number(model.refusalPoints),
    timeFaultPerSecond: format.number(model.timeFaultPerSecond),
    maxRefusals: format.number(model.maxRefusals),
  };
}

/** Returns null while a figure is empty or malformed. */
export function parseModelValues(values: ModelValues): CompetitionModelInput | null {
  const faultPoints = parseDecimal(values.faultPoints);
  const refusalPoints = parseDecimal(values.refusalPoints);
  const timeFaultPerSecond = parseDecimal(values.timeFaultPerSecond);
  const maxRefusals = parseDecimal(values.maxRefusals);
  if (faultPoints === null || refusalPoints === null || timeFaultPerSecond === null || !maxRefusals) return null;
  return { ...values, faultPoints, refusalPoints, timeFaultPerSecond, maxRefusals };
}
