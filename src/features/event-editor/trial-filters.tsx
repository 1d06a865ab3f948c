import type { ReactNode } from 'react';
import type { ManagedEvent, ManagedTrial } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/chip';
import { useTrialFields } from './use-trial-fields';

const FILTER_NAMES = ['date', 'discipline', 'level', 'sizeCategory'] as const;

/** At most one value per field, as text. */
export type TrialFilter = Partial<Record<(typeof FILTER_NAMES)[number], string>>;

export function matchesTrialFilter(trial: ManagedTrial, filter: TrialFilter): boolean {
  return FILTER_NAMES.every((name) => filter[name] === undefined || filter[name] === String(trial[name]));
}

interface TrialFiltersProps {
  event: ManagedEvent;
  filter: TrialFilter;
  onChange: (filter: TrialFilter) => void;
}

/** Narrows the list, so that "Select all" picks a day, a discipline, a level or a size. */
export function TrialFilters({ event, filter, onChange }: TrialFiltersProps): ReactNode {
  const fields = useTrialFields(event);
  const names = FILTER_NAMES.filter(
    (name) => filter[name] !== undefined || new Set(event.trials.map((trial) => trial[name])).size > 1,
  );

  return (
    <ChipScroller>
      {names.flatMap((name) =>
        fields[name].options?.map(({ value, label }) => (
          <Chip
            key={`${name}/${value}`}
            role="checkbox"
            label={label}
            isSelected={filter[name] === value}
            onPress={() => onChange({ ...filter, [name]: filter[name] === value ? undefined : value })}
          />
        )),
      )}
    </ChipScroller>
  );
}
