import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ClubEvent, type ClubEventGroup, useListClubEventsQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { Card, MetadataStrip } from '@/components/card';
import { Chip, ChipScroller } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { QueryView } from '@/features/common/query-view';
import { EventStatusBadge } from '@/features/common/status-badges';
import { useEndlessList } from '@/features/common/use-endless-list';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { DateTile } from '@/features/events/date-tile';
import { useFormat } from '@/hooks/use-format';

const GROUPS: ClubEventGroup[] = ['active', 'draft', 'finished', 'cancelled'];

function ClubEventCard({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const needsReview = event.reviewableCount > 0 && event.status !== 'finished';

  return (
    <Card onPress={() => router.push(`/events/${event.id}/manage`)}>
      <Row gap="md" align="flex-start">
        <DateTile date={event.startDate} />
        <Column fill gap="xs" align="flex-start">
          <EventStatusBadge status={event.status} />
          <View>
            <Text variant="headline">{event.title}</Text>
            <Text variant="caption">{`${format.dateRange(event.startDate, event.endDate)} ${event.endDate.slice(0, 4)} · ${event.venue}`}</Text>
          </View>
        </Column>
      </Row>
      <MetadataStrip
        icon="flag-outline"
        label={`${t('sport.trialCount', { count: event.trialCount })} · ${t('sport.entryCount', { count: event.acceptedCount + event.submittedCount })}`}
        value={needsReview ? t('eventEditor.list.reviewable', { count: event.reviewableCount }) : undefined}
      />
    </Card>
  );
}

function ClubEventGroupList({
  clubId,
  group,
  onCreate,
}: {
  clubId: string;
  group: ClubEventGroup;
  onCreate: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const list = useEndlessList('listClubEvents', { id: clubId, group });
  useRefetchOnReturn(list.refetch);
  const offersCreation = group === 'active' || group === 'draft';

  return (
    <QueryView query={list}>
      {() => (
        <>
          {list.items.map((event) => (
            <ClubEventCard key={event.id} event={event} />
          ))}
          {list.hasMore && (
            <Button
              label={t('eventEditor.list.showMore')}
              variant="secondary"
              isLoading={list.isLoadingMore}
              onPress={list.loadMore}
            />
          )}
          {list.items.length === 0 && (
            <EmptyState
              icon="calendar"
              title={t(`eventEditor.list.emptyTitle.${group}`)}
              message={t(`eventEditor.list.emptyMessage.${group}`)}
              action={
                offersCreation ? { label: t('eventEditor.list.create'), icon: 'add', onPress: onCreate } : undefined
              }
            />
          )}
        </>
      )}
    </QueryView>
  );
}

/** A club's events by status. Each opens its workspace. */
export function ClubEventList({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const [chosenGroup, setChosenGroup] = useState<ClubEventGroup | null>(null);
  const groupCounts = useListClubEventsQuery({ id: clubId, group: 'active' }).currentData?.groupCounts;
  const hasOnlyDrafts = groupCounts?.active === 0 && groupCounts.draft > 0;
  const group = chosenGroup ?? (hasOnlyDrafts ? 'draft' : 'active');

  function openNewEvent(): void {
    router.push({ pathname: '/events/new', params: { clubId } });
  }

  return (
    <Section
      title={t('eventEditor.list.title')}
      action={{ label: t('eventEditor.newEvent'), icon: 'add', onPress: openNewEvent }}
    >
      <View role="radiogroup" aria-label={t('eventEditor.list.title')}>
        <ChipScroller>
          {GROUPS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={`${t(`eventEditor.list.groups.${value}`)} ${groupCounts?.[value] ?? ''}`.trim()}
              isSelected={value === group}
              onPress={() => setChosenGroup(value)}
            />
          ))}
        </ChipScroller>
      </View>
      <ClubEventGroupList key={`${clubId}/${group}`} clubId={clubId} group={group} onCreate={openNewEvent} />
    </Section>
  );
}
