import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ClubWorkspace, type OwnMembership, useGetClubWorkspaceQuery } from '@/api/generated';
import { refetchAllQueries } from '@/api/refetch-all-queries';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { SplitLayout } from '@/components/layout';
import { Screen } from '@/components/screen';
import { QueryView } from '@/features/common/query-view';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { ClubEventList } from '@/features/event-editor/club-event-list';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useRoleMembership } from '@/hooks/use-roles';
import { useAppDispatch } from '@/store/hooks';
import { AFFILIATION_APPEARANCES } from './affiliation-status';
import { ClubLinks } from './club-links';

function AffiliationCallout({ club, isAdmin }: { club: ClubWorkspace; isAdmin: boolean }): ReactNode {
  const { t } = useTranslation();
  const status = club.affiliationStatus;
  if (status === 'affiliated') return null;
  const action = {
    label: status === 'none' ? t('clubs.affiliation.chooseFederation') : t('clubs.affiliation.seeReason'),
    onPress: () => router.push(`/clubs/${club.id}/affiliation`),
  };
  return (
    <Callout
      {...AFFILIATION_APPEARANCES[status]}
      title={t(`clubs.affiliation.status.${status}`)}
      message={t(`clubs.affiliation.explanation.${status}`, { federation: club.federation?.shortName })}
      action={isAdmin && status !== 'pending' ? action : undefined}
    />
  );
}

function ClubWorkspaceScreen({ membership: { orgId, orgName, role } }: { membership: OwnMembership }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const query = useGetClubWorkspaceQuery({ id: orgId });
  useRefetchOnReturn(query.refetch);

  function refreshQueries(): unknown {
    // The event list has its own queries.
    dispatch(refetchAllQueries());
    return query.refetch();
  }

  return (
    <Screen
      width="wide"
      eyebrow={t(`sport.role.${role}`)}
      title={orgName}
      subtitle={query.data && `${format.region(query.data.region)}, ${format.country(query.data.country)}`}
      actions={
        <IconButton icon="globe-outline" label={t('clubs.publicPage')} onPress={() => router.push(`/clubs/${orgId}`)} />
      }
      onRefresh={refreshQueries}
    >
      <QueryView query={query}>
        {(club) => {
          const overview = (
            <>
              <ClubLinks club={club} />
              <AffiliationCallout club={club} isAdmin={role === 'admin'} />
            </>
          );
          return (
            <SplitLayout aside={isWide && overview}>
              {!isWide && overview}
              <ClubEventList clubId={orgId} />
            </SplitLayout>
          );
        }}
      </QueryView>
    </Screen>
  );
}

/** The Club tab. */
export function ClubScreen(): ReactNode {
  const { t } = useTranslation();
  const membership = useRoleMembership('club');
  if (membership) return <ClubWorkspaceScreen key={membership.orgId} membership={membership} />;
  return (
    <Screen title={t('navigation.destinations.club')}>
      <EmptyState
        icon="briefcase"
        title={t('clubs.empty.title')}
        message={t('clubs.empty.message')}
        action={{ label: t('clubs.new.title'), icon: 'add', onPress: () => router.push('/clubs/new') }}
      />
    </Screen>
  );
}
