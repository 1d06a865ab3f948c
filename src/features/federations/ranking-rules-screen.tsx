import { formatSeason } from '@domain/seasons';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type FederationSetup, type SeasonRankingDefinition, useListRankingDefinitionsQuery } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Card, MetadataStrip } from '@/components/card';
import { CardGrid } from '@/components/card-grid';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { QueryView } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { PointsChart } from './points-chart';
import { formatSeasonDates } from './season-dates';
import { SetupScreen } from './setup-screen';

function SeasonCard({
  federation,
  item: { season, inheritedFromSeason, definition },
}: {
  federation: FederationSetup;
  item: SeasonRankingDefinition;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { seasonStartMonth, currentSeason } = federation;
  const { pointsByRank, minimumQualification, cleanRunBonus, excellentRunBonus, bestResultCount } = definition;
  return (
    <Card onPress={() => router.push(`/federations/${federation.id}/ranking-rules/${season}`)} style={styles.card}>
      <Row>
        <Column fill gap="none">
          <Text variant="headline">
            {t('federations.season.name', { season: formatSeason(season, seasonStartMonth) })}
          </Text>
          <Text variant="caption">{formatSeasonDates(format, season, seasonStartMonth)}</Text>
        </Column>
        {season === currentSeason && <Badge tone="success" label={t('federations.season.current')} />}
        {season > currentSeason && <Badge tone="info" label={t('federations.season.next')} />}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      <PointsChart pointsByRank={pointsByRank} />
      <Row wrap gap="xs">
        <Badge label={t(`federations.ranking.qualifications.${minimumQualification}`)} />
        <Badge label={t('federations.ranking.lastRank', { rank: format.ordinal(pointsByRank.length) })} />
        <Badge
          label={
            bestResultCount === null
              ? t('federations.ranking.allResults')
              : t('federations.ranking.bestResults', { count: bestResultCount })
          }
        />
        {cleanRunBonus > 0 && <Badge tone="primary" label={`${t('sport.runResult.clean')} +${cleanRunBonus}`} />}
        {excellentRunBonus > 0 && (
          <Badge tone="primary" label={`${t('sport.runResult.excellent')} +${excellentRunBonus}`} />
        )}
      </Row>
      {inheritedFromSeason === null ? (
        <MetadataStrip icon="create-outline" label={t('federations.ranking.ownRules')} />
      ) : (
        <MetadataStrip
          icon="git-branch-outline"
          label={t('federations.ranking.inheritedFrom', {
            season: formatSeason(inheritedFromSeason, seasonStartMonth),
          })}
        />
      )}
    </Card>
  );
}

function SeasonList({ federation }: { federation: FederationSetup }): ReactNode {
  const { t } = useTranslation();
  const query = useListRankingDefinitionsQuery({ id: federation.id });
  return (
    <Screen width="wide" eyebrow={federation.name} title={t('federations.ranking.title')} onRefresh={query.refetch}>
      <Text color="textSecondary">{t('federations.ranking.explanation')}</Text>
      <QueryView query={query}>
        {({ items }) => (
          <CardGrid>
            {items.map((item) => (
              <SeasonCard key={item.season} federation={federation} item={item} />
            ))}
          </CardGrid>
        )}
      </QueryView>
    </Screen>
  );
}

export function RankingRulesScreen({ federationId }: { federationId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <SetupScreen federationId={federationId} title={t('federations.ranking.title')}>
      {(federation) => <SeasonList federation={federation} />}
    </SetupScreen>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
