import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ClubTask, type OwnMembership, useGetClubDashboardQuery } from '@/api/generated';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { type IconName, IconTile } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import type { Tone } from '@/constants/theme';
import { EventSection } from './event-section';
import { HighlightCard } from './highlight-card';
import { HomeColumns } from './home-columns';
import { HomeFrame } from './home-frame';

const TASK_APPEARANCES: Record<
  ClubTask['kind'],
  { icon: IconName; tone: Tone; tab?: 'entries' | 'start-lists' | 'results' }
> = {
  heldRuns: { icon: 'hand-left', tone: 'danger', tab: 'results' },
  overwrittenRuns: { icon: 'git-compare', tone: 'warning', tab: 'results' },
  results: { icon: 'trophy', tone: 'success', tab: 'results' },
  entries: { icon: 'ticket', tone: 'primary', tab: 'entries' },
  startLists: { icon: 'list', tone: 'info', tab: 'start-lists' },
  draft: { icon: 'create', tone: 'neutral' },
};

function getTaskHref({ kind, eventId }: ClubTask): Href {
  const { tab } = TASK_APPEARANCES[kind];
  return tab ? `/events/${eventId}/manage/${tab}` : `/events/${eventId}/manage`;
}

function ClubTasks({ clubId, tasks: [firstTask, ...laterTasks] }: { clubId: string; tasks: ClubTask[] }): ReactNode {
  const { t } = useTranslation();
  if (!firstTask) {
    const action = {
      label: t('home.club.createEvent'),
      icon: 'add',
      onPress: () => router.push(`/events/new?clubId=${clubId}`),
    } as const;
    return (
      <EmptyState
        icon="checkmark-done"
        title={t('home.club.noTasks.title')}
        message={t('home.club.noTasks.message')}
        action={action}
      />
    );
  }
  return (
    <>
      <HighlightCard
        eyebrow={t('home.upNext')}
        title={t(`home.club.tasks.${firstTask.kind}`, { count: firstTask.count })}
        actionLabel={firstTask.eventTitle}
        onPress={() => router.push(getTaskHref(firstTask))}
      />
      {laterTasks.length > 0 && (
        <Section title={t('home.club.laterTasks')}>
          <RowGroup>
            {laterTasks.map((task) => (
              <ListRow
                key={`${task.eventId}:${task.kind}`}
                leading={<IconTile name={TASK_APPEARANCES[task.kind].icon} tone={TASK_APPEARANCES[task.kind].tone} />}
                title={t(`home.club.tasks.${task.kind}`, { count: task.count })}
                subtitle={task.eventTitle}
                onPress={() => router.push(getTaskHref(task))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function ClubHome({ membership: { orgId, orgName } }: { membership: OwnMembership }): ReactNode {
  const { t } = useTranslation();
  return (
    <HomeFrame query={useGetClubDashboardQuery({ id: orgId })} subtitle={orgName}>
      {({ affiliationStatus, tasks, upcomingEvents }) => (
        <HomeColumns
          aside={<EventSection title={t('home.upcomingEvents')} events={upcomingEvents} seeAllHref="/club" />}
        >
          {affiliationStatus !== 'affiliated' && (
            <Callout
              tone={affiliationStatus === 'pending' ? 'info' : 'warning'}
              message={t(`home.club.affiliation.${affiliationStatus}`)}
              action={{
                label: t('home.club.openAffiliation'),
                onPress: () => router.push(`/clubs/${orgId}/affiliation`),
              }}
            />
          )}
          <ClubTasks clubId={orgId} tasks={tasks} />
        </HomeColumns>
      )}
    </HomeFrame>
  );
}
