import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type FederationSetup, type OwnMembership, useGetFederationSetupQuery } from '@/api/generated';
import { IconTile } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row, SplitLayout } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { StatTile } from '@/components/stat-tile';
import { QueryView } from '@/features/common/query-view';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { OfficerTab } from './officer-tab';
import { RegimeSection } from './regime-section';
import { SeasonSection } from './season-section';

function LicenseTiles({
  federation: { id, approvedLicenseCount, pendingLicenseCount },
}: {
  federation: FederationSetup;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md" align="stretch">
      <StatTile
        icon="card"
        label={t('federations.home.licenses')}
        value={format.number(approvedLicenseCount)}
        caption={t('federations.home.thisSeason')}
        onPress={() => router.push(`/federations/${id}/licenses`)}
      />
      <StatTile
        icon="hourglass"
        tone={pendingLicenseCount > 0 ? 'warning' : 'plain'}
        label={t('federations.home.requests')}
        value={format.number(pendingLicenseCount)}
        caption={t('federations.home.toDecide')}
        onPress={() => router.navigate('/queue')}
      />
    </Row>
  );
}

function SetupLinks({ federation }: { federation: FederationSetup }): ReactNode {
  const { t } = useTranslation();
  const { id } = federation;
  return (
    <Section title={t('federations.home.manage')}>
      <RowGroup>
        <ListRow
          leading={<IconTile name="card" tone="success" />}
          title={t('federations.home.register')}
          subtitle={t('federations.home.registerSummary')}
          onPress={() => router.push(`/federations/${id}/licenses`)}
        />
        <ListRow
          leading={<IconTile name="calculator" />}
          title={t('federations.models.title')}
          subtitle={t('federations.models.count', { count: federation.competitionModelCount })}
          onPress={() => router.push(`/federations/${id}/models`)}
        />
        <ListRow
          leading={<IconTile name="trophy" tone="warning" />}
          title={t('federations.ranking.title')}
          subtitle={t('federations.ranking.summary')}
          onPress={() => router.push(`/federations/${id}/ranking-rules`)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          leading={<IconTile name="flag" tone="success" />}
          title={t('federations.clubs.title')}
          subtitle={t('federations.clubs.count', { count: federation.affiliatedClubCount })}
          onPress={() => router.push(`/federations/${id}/clubs`)}
        />
        <ListRow
          leading={<IconTile name="people" tone="info" />}
          title={t('clubs.members.title.federation')}
          subtitle={t('clubs.members.personCount', { count: federation.officerCount })}
          onPress={() => router.push(`/federations/${id}/officers`)}
        />
        <ListRow
          leading={<IconTile name="id-card" />}
          title={t('clubs.profile')}
          subtitle={t('clubs.profileSummary')}
          onPress={() => router.push(`/federations/${id}/profile`)}
        />
      </RowGroup>
    </Section>
  );
}

function FederationOverview({ membership: { orgId, orgName } }: { membership: OwnMembership }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const query = useGetFederationSetupQuery({ id: orgId });
  useRefetchOnReturn(query.refetch);
  return (
    <Screen
      width="wide"
      eyebrow={query.data ? `${query.data.shortName} · ${format.country(query.data.country)}` : t('sport.federation')}
      title={orgName}
      actions={
        <IconButton
          icon="globe-outline"
          label={t('clubs.publicPage')}
          onPress={() => router.push(`/federations/${orgId}`)}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(federation) => (
          <SplitLayout aside={isWide && <SetupLinks federation={federation} />}>
            <LicenseTiles federation={federation} />
            {!isWide && <SetupLinks federation={federation} />}
            <RegimeSection federation={federation} />
            <SeasonSection federation={federation} />
          </SplitLayout>
        )}
      </QueryView>
    </Screen>
  );
}

/** The Federation tab. */
export function FederationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OfficerTab title={t('sport.federation')}>
      {(membership) => <FederationOverview membership={membership} />}
    </OfficerTab>
  );
}
