import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type OwnMembership, useGetFederationDashboardQuery } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { IconTile } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { StatTile } from '@/components/stat-tile';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { EventSection } from './event-section';
import { HighlightCard } from './highlight-card';
import { HomeColumns } from './home-columns';
import { HomeFrame } from './home-frame';

export function OfficerHome({ membership: { orgId, orgName } }: { membership: OwnMembership }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  return (
    <HomeFrame query={useGetFederationDashboardQuery({ id: orgId })} subtitle={orgName}>
      {({
        oldestRequestAt,
        pendingLicenseCount,
        pendingAffiliationCount,
        approvedLicenseCount,
        affiliatedClubCount,
        upcomingEvents,
      }) => (
        <HomeColumns
          aside={<EventSection title={t('home.upcomingEvents')} events={upcomingEvents} seeAllHref="/calendar" />}
        >
          {oldestRequestAt !== null && (
            <HighlightCard
              eyebrow={t('home.upNext')}
              title={t('home.officer.pendingLicenses', { count: pendingLicenseCount })}
              detail={t('home.officer.oldestRequest', { relativeTime: format.relativeTime(oldestRequestAt, now) })}
              actionLabel={t('home.officer.openQueue')}
              onPress={() => router.navigate('/queue')}
            />
          )}
          {pendingAffiliationCount > 0 && (
            <RowGroup>
              <ListRow
                leading={<IconTile name="business" tone="warning" />}
                title={t('home.officer.pendingAffiliations', { count: pendingAffiliationCount })}
                onPress={() => router.push(`/federations/${orgId}/clubs`)}
              />
            </RowGroup>
          )}
          {pendingLicenseCount + pendingAffiliationCount === 0 && (
            <EmptyState
              icon="checkmark-done"
              title={t('home.officer.noRequests.title')}
              message={t('home.officer.noRequests.message')}
            />
          )}
          <Row gap="md" align="stretch">
            <StatTile
              icon="ribbon"
              label={t('home.officer.licenses')}
              value={format.number(approvedLicenseCount)}
              caption={t('home.officer.thisSeason')}
              onPress={() => router.push(`/federations/${orgId}/licenses`)}
            />
            <StatTile
              icon="business"
              label={t('home.officer.clubs')}
              value={format.number(affiliatedClubCount)}
              caption={t('home.officer.affiliated')}
              onPress={() => router.push(`/federations/${orgId}/clubs`)}
            />
          </Row>
        </HomeColumns>
      )}
    </HomeFrame>
  );
}
