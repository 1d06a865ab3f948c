import { useTranslation } from 'react-i18next';
import { useListEventRegionsQuery, useListFederationsQuery } from '@/api/generated';
import type { Option } from '@/components/option';
import { LEVELS } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';

export type ChoiceFilterName = 'federationId' | 'region' | 'level';

interface ChoiceFilter {
  label: string;
  /** The first option has the value `undefined` and removes the filter. */
  options: Option<string | number | undefined>[];
}

/** Returns the label and options of each filter that is chosen from a list. */
export function useFilterOptions(): Record<ChoiceFilterName, ChoiceFilter> {
  const { t } = useTranslation();
  const format = useFormat();
  const federations = useListFederationsQuery().data?.items ?? [];
  const regions = useListEventRegionsQuery().data?.items ?? [];
  const regionOptions = regions
    .map(({ country, region }) => ({
      value: region,
      label: format.region(region),
      description: format.country(country),
    }))
    .sort(
      (left, right) => format.compare(left.description, right.description) || format.compare(left.label, right.label),
    );
  return {
    federationId: {
      label: t('sport.federation'),
      options: [
        { value: undefined, label: t('events.filters.allFederations') },
        ...federations.map(({ id, name, shortName }) => ({ value: id, label: shortName, description: name })),
      ],
    },
    region: {
      label: t('common.region'),
      options: [{ value: undefined, label: t('events.filters.allRegions') }, ...regionOptions],
    },
    level: {
      label: t('sport.level'),
      options: [
        { value: undefined, label: t('events.filters.allLevels') },
        ...LEVELS.map((level) => ({ value: level, label: t('sport.levelNumber', { level }) })),
      ],
    },
  };
}
