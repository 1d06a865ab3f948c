import { EVENT_LIMITS } from '@domain/event-limits';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  type ManagedEvent,
  type ManagedTrial,
  type Member,
  useListClubMembersQuery,
  useListCompetitionModelsQuery,
} from '@/api/generated';
import type { Option } from '@/components/option';
import { DISCIPLINES, LEVELS, SIZE_CATEGORIES } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import type { Formatter } from '@/i18n/formatter';
import { toCalendarDate } from '@/lib/dates';
import { GUEST_JUDGE, NO_JUDGE, type TrialFieldName } from './trial-form-values';

export interface TrialField {
  label: string;
  /** Absent for a typed field. */
  options?: Option<string>[];
}

export function getEventDayOptions({ startDate, endDate }: ManagedEvent, format: Formatter): Option<string>[] {
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map((day) => ({
    value: toCalendarDate(day),
    label: format.dateHeading(day, 'shortWeekdayDay'),
  }));
}

/** Lists the club's judges, then its other members, then any former member whom a trial still names. */
function getJudgeOptions(t: TFunction, members: Member[], trials: ManagedTrial[]): Option<string>[] {
  const options = new Map<string, Option<string>>();
  const judges = members.filter(({ role }) => role === 'judge');
  for (const { userId, name, role } of [...judges, ...members]) {
    if (userId && name) options.set(userId, { value: userId, label: name, description: t(`sport.role.${role}`) });
  }
  for (const { judgeUserId, judgeName } of trials) {
    if (judgeUserId && judgeName && !options.has(judgeUserId))
      options.set(judgeUserId, { value: judgeUserId, label: judgeName });
  }
  return [...options.values()];
}

/** Returns the label and the choices of each field of the trial form. */
export function useTrialFields(event: ManagedEvent): Record<TrialFieldName, TrialField> {
  const { t } = useTranslation();
  const format = useFormat();
  const models = useListCompetitionModelsQuery({ id: event.federationId }).data?.items ?? [];
  const members = useListClubMembersQuery({ id: event.clubId }).data?.items ?? [];

  const highestRing = Math.max(1, ...event.trials.map((trial) => trial.ring));
  const rings = Array.from({ length: Math.min(highestRing + 2, EVENT_LIMITS.ringCount) }, (_value, index) => index + 1);

  return {
    date: { label: t('eventEditor.fields.day'), options: getEventDayOptions(event, format) },
    discipline: {
      label: t('eventEditor.fields.discipline'),
      options: DISCIPLINES.map((value) => ({ value, label: t(`sport.discipline.${value}`) })),
    },
    level: {
      label: t('sport.level'),
      options: LEVELS.map((level) => ({ value: String(level), label: t('sport.levelNumber', { level }) })),
    },
    sizeCategory: { label: t('sport.size'), options: SIZE_CATEGORIES.map((value) => ({ value, label: value })) },
    ring: {
      label: t('eventEditor.fields.ring'),
      options: rings.map((ring) => ({ value: String(ring), label: String(ring) })),
    },
    modelId: {
      label: t('eventEditor.fields.model'),
      options: models.map(({ id, name }) => ({ value: id, label: name })),
    },
    judge: {
      label: t('sport.role.judge'),
      options: [
        { value: NO_JUDGE, label: t('eventEditor.trials.noJudge') },
        ...getJudgeOptions(t, members, event.trials),
        { value: GUEST_JUDGE, label: t('eventEditor.trials.guestJudge') },
      ],
    },
    judgeName: { label: t('eventEditor.fields.judgeName') },
    entryLimit: { label: t('eventEditor.fields.entryLimit') },
    courseLengthM: { label: t('eventEditor.fields.courseLength') },
    sctSeconds: { label: t('sport.sct') },
    mctSeconds: { label: t('sport.mct') },
  };
}
