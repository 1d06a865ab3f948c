import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, ChipScroller } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import {
  type CatalogueParams,
  type DateFilter,
  type EventFilters,
  hasAnyValue,
  NO_DATE_FILTER,
} from './catalogue-params';
import { DateFilterSheet } from './date-filter-sheet';
import { findDatePreset } from './date-presets';
import { type ChoiceFilterName, useFilterOptions } from './use-filter-options';

const CHOICE_FILTER_NAMES: ChoiceFilterName[] = ['federationId', 'region', 'level'];
const PUBLIC_SWITCH_NAMES = ['entriesOpen'] as const;
const SIGNED_IN_SWITCH_NAMES = ['entriesOpen', 'forMyDogs', 'following'] as const;

interface FilterChip {
  name: string;
  label: string;
  isActive: boolean;
  opensSheet: boolean;
  activate: () => void;
  remove: () => void;
}

interface FilterBarProps {
  filters: EventFilters;
  /** Null hides the date filter. */
  dateFilter: DateFilter | null;
  onChange: (changes: CatalogueParams) => void;
}

function useDateFilterLabel(dateFilter: DateFilter): string {
  const { t } = useTranslation();
  const format = useFormat();
  const preset = findDatePreset(dateFilter, useNow());
  const { dateFrom, dateTo } = dateFilter;
  if (preset) return preset.name === 'upcoming' ? t('events.filters.dates') : t(`events.dates.presets.${preset.name}`);
  if (dateFrom && dateTo) return format.dateRange(dateFrom, dateTo);
  if (dateFrom) return t('events.dates.since', { date: format.date(dateFrom) });
  return dateTo ? t('events.dates.until', { date: format.date(dateTo) }) : t('events.filters.dates');
}

export function FilterBar({ filters, dateFilter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const switchNames = useProfile() ? SIGNED_IN_SWITCH_NAMES : PUBLIC_SWITCH_NAMES;
  const choiceFilters = useFilterOptions();
  const dateLabel = useDateFilterLabel(dateFilter ?? {});
  const [sheetName, setSheetName] = useState<ChoiceFilterName | 'dates' | null>(null);

  function openSheet(name: typeof sheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  const dateChips: FilterChip[] = dateFilter
    ? [
        {
          name: 'dates',
          label: dateLabel,
          isActive: hasAnyValue(dateFilter),
          opensSheet: true,
          activate: () => openSheet('dates'),
          remove: () => onChange(NO_DATE_FILTER),
        },
      ]
    : [];
  const choiceChips = CHOICE_FILTER_NAMES.map((name): FilterChip => {
    const { label, options } = choiceFilters[name];
    const isActive = filters[name] !== undefined;
    const selectedOption = isActive ? options.find((option) => option.value === filters[name]) : undefined;
    return {
      name,
      label: selectedOption?.label ?? label,
      isActive,
      opensSheet: true,
      activate: () => openSheet(name),
      remove: () => onChange({ [name]: undefined }),
    };
  });
  const switchChips = switchNames.map((name): FilterChip => ({
    name,
    label: t(`events.filters.switches.${name}`),
    isActive: filters[name] !== undefined,
    opensSheet: false,
    activate: () => onChange({ [name]: 'true' }),
    remove: () => onChange({ [name]: undefined }),
  }));
  const chips = [...dateChips, ...choiceChips, ...switchChips];

  // Active filters wrap on their own lines, so that none of them is ever scrolled out of view.
  const activeChips = chips
    .filter((chip) => chip.isActive)
    .map(({ name, label, remove }) => (
      <Chip
        key={name}
        label={label}
        aria-label={t('events.filters.remove', { label })}
        isSelected
        trailingIcon="close"
        onPress={remove}
      />
    ));
  const inactiveChips = chips
    .filter((chip) => !chip.isActive)
    .map(({ name, label, opensSheet, activate }) => (
      <Chip key={name} label={label} trailingIcon={opensSheet ? 'chevron-down' : undefined} onPress={activate} />
    ));

  return (
    <View>
      <ChipScroller>{inactiveChips}</ChipScroller>
      <View style={styles.chips}>{activeChips}</View>
      {sheetName === 'dates' && dateFilter && (
        <DateFilterSheet value={dateFilter} onChange={onChange} onClose={() => setSheetName(null)} />
      )}
      {sheetName !== null && sheetName !== 'dates' && (
        <OptionSheet
          title={choiceFilters[sheetName].label}
          options={choiceFilters[sheetName].options}
          value={filters[sheetName]}
          onChange={(value) => onChange({ [sheetName]: value })}
          onClose={() => setSheetName(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm } });
