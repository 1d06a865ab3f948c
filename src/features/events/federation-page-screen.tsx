import { formatSeason } from '@domain/seasons';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetFederationQuery } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QueryScreen } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { openTab } from '@/lib/open-tab';
import { OrganisationPage } from './organisation-page';

export function FederationPageScreen({ federationId }: { federationId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetFederationQuery({ id: federationId });
  return (
    <QueryScreen query={query}>
      {(federation) => (
        <OrganisationPage
          organisation={federation}
          eyebrow={`${t('sport.federation')} · ${federation.shortName}`}
          path={`/federations/${federationId}`}
          badges={
            <Row wrap>
              <Badge tone="plain" icon="location" label={format.country(federation.country)} />
              <Badge
                tone="plain"
                icon="calendar"
                label={t('events.federation.season', {
                  season: formatSeason(federation.currentSeason, federation.seasonStartMonth),
                })}
              />
            </Row>
          }
          rows={[
            <ListRow
              key="rankings"
              icon="trophy"
              title={t('events.rankings')}
              subtitle={t('events.federation.rankingsHint')}
              onPress={() => openTab({ pathname: '/rankings', params: { federationId } })}
            />,
            <ListRow
              key="license"
              icon="id-card"
              title={t('events.federation.requestLicense')}
              subtitle={t(`events.federation.regime.${federation.licenseRegime}`)}
              onPress={() => router.push({ pathname: '/licenses/request', params: { federationId } })}
            />,
          ]}
          eventFilter={{ federationId }}
        />
      )}
    </QueryScreen>
  );
}
