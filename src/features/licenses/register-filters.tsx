import { formatSeason } from '@domain/seasons';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegisteredLicense, RegisteredLicensePage } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';

const STATUSES = ['approved', 'pending', 'rejected', 'withdrawn', 'expired'] as const;

/** The offered seasons, relative to the current one. */
const SEASON_OFFSETS = [1, 0, -1, -2, -3, -4];

export interface RegisterFilter {
  status?: RegisteredLicense['status'];
  season?: number;
}

interface RegisterFiltersProps {
  value: RegisterFilter;
  onChange: (value: RegisterFilter) => void;
  federation: Pick<RegisteredLicensePage, 'currentSeason' | 'seasonStartMonth'>;
}

export function RegisterFilters({
  value,
  onChange,
  federation: { currentSeason, seasonStartMonth },
}: RegisterFiltersProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosingSeason, setIsChoosingSeason] = useState(false);
  const seasonOptions = [
    { value: undefined, label: t('licenses.register.allSeasons') },
    ...SEASON_OFFSETS.map((offset) => ({
      value: currentSeason + offset,
      label: formatSeason(currentSeason + offset, seasonStartMonth),
    })),
  ];
  return (
    <>
      <ChipScroller>
        <Chip
          label={value.season ? formatSeason(value.season, seasonStartMonth) : t('sport.season')}
          trailingIcon="chevron-down"
          isSelected={!!value.season}
          onPress={() => setIsChoosingSeason(true)}
        />
        {STATUSES.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={t(`licenses.status.${status}`)}
            isSelected={status === value.status}
            onPress={() => onChange({ ...value, status: status === value.status ? undefined : status })}
          />
        ))}
      </ChipScroller>
      {isChoosingSeason && (
        <OptionSheet
          title={t('sport.season')}
          options={seasonOptions}
          value={value.season}
          onChange={(season) => onChange({ ...value, season })}
          onClose={() => setIsChoosingSeason(false)}
        />
      )}
    </>
  );
}
