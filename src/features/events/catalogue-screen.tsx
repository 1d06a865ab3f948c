import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { SectionHeader } from '@/components/section';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useProfile } from '@/hooks/use-profile';
import { toCalendarDate } from '@/lib/dates';
import {
  type CatalogueParams,
  getCalendarRange,
  hasAnyValue,
  type LinkParams,
  NO_DATE_FILTER,
  NO_EVENT_FILTERS,
  parseCatalogueParams,
} from './catalogue-params';
import { CatalogueSearchField } from './catalogue-search-field';
import { EventListScreen } from './event-list-screen';
import { FilterBar } from './filter-bar';
import { MonthCalendar } from './month-calendar';

interface CatalogueScreenProps {
  linkParams: LinkParams;
  /** Merges `changes` into the link; an undefined value removes its parameter. */
  onChange: (changes: CatalogueParams) => void;
}

export function CatalogueScreen({ linkParams, onChange }: CatalogueScreenProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { filters, dateFilter, month, day } = parseCatalogueParams(linkParams, useProfile() !== null);
  const isUpcomingList = !month && !hasAnyValue(dateFilter);
  const isWide = useIsWide();
  const calendar = month && <MonthCalendar month={month} selectedDay={day} filters={filters} onChange={onChange} />;

  function toggleCalendar(): void {
    const initialDate = dateFilter.dateFrom ?? toCalendarDate(new Date());
    onChange({ month: month ? undefined : initialDate.slice(0, 7), day: undefined });
  }

  function renderEmptyState(): ReactNode {
    if (hasAnyValue(filters) || (!month && hasAnyValue(dateFilter))) {
      return (
        <EmptyState
          icon="search"
          title={t('events.noMatch.title')}
          message={filters.forMyDogs ? t('events.noMatch.forMyDogs') : t('events.noMatch.message')}
          action={{
            label: t('events.noMatch.clear'),
            variant: 'secondary',
            onPress: () => onChange({ ...NO_EVENT_FILTERS, ...NO_DATE_FILTER }),
          }}
        />
      );
    }
    if (!month)
      return <EmptyState icon="calendar" title={t('events.empty.upcoming')} message={t('events.empty.catalogue')} />;
    return (
      <EmptyState
        icon="calendar"
        title={day ? t('events.empty.day') : t('events.empty.month')}
        message={t('events.empty.calendar')}
      />
    );
  }

  return (
    <EventListScreen
      eyebrow={t('events.eyebrow')}
      title={t('events.title')}
      actions={
        <>
          <IconButton icon="trophy-outline" label={t('events.rankings')} onPress={() => router.navigate('/rankings')} />
          <IconButton
            icon={month ? 'list' : 'calendar-outline'}
            label={month ? t('events.showList') : t('events.showCalendar')}
            onPress={toggleCalendar}
          />
        </>
      }
      queryArguments={{ ...filters, ...(month ? getCalendarRange(month, day) : dateFilter) }}
      isGroupedByMonth={!month}
      aside={isWide && calendar && <View style={styles.calendar}>{calendar}</View>}
      listHeader={
        <>
          <CatalogueSearchField
            value={filters.search ?? ''}
            onChange={(search) => onChange({ search: search || undefined })}
          />
          <FilterBar filters={filters} dateFilter={month ? null : dateFilter} onChange={onChange} />
          {!isWide && calendar}
          {month && (
            <SectionHeader title={day ? format.dateHeading(day, 'weekdayDayMonth') : t('events.calendar.wholeMonth')} />
          )}
        </>
      }
      emptyState={renderEmptyState()}
      listEnd={
        isUpcomingList &&
        !filters.entriesOpen && (
          <Button
            label={t('events.showPast')}
            icon="time-outline"
            variant="text"
            onPress={() => onChange({ period: 'past' })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ calendar: { marginTop: SPACING.lg } });
