import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetClubQuery } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QueryScreen } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { OrganisationPage } from './organisation-page';

export function ClubPageScreen({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetClubQuery({ id: clubId });
  return (
    <QueryScreen query={query}>
      {({ federation, ...club }) => (
        <OrganisationPage
          organisation={club}
          eyebrow={t('events.club.eyebrow')}
          path={`/clubs/${club.id}`}
          badges={
            <Row>
              <Badge
                tone="plain"
                icon="location"
                label={`${format.region(club.region)}, ${format.country(club.country)}`}
              />
            </Row>
          }
          rows={[
            federation && (
              <ListRow
                key="federation"
                icon="ribbon"
                title={federation.name}
                subtitle={t('events.club.affiliation')}
                onPress={() => router.push(`/federations/${federation.id}`)}
              />
            ),
          ]}
          eventFilter={{ clubId }}
        />
      )}
    </QueryScreen>
  );
}
