import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FederationProfile,
  type RankingClass,
  type RankingItem,
  useListFederationsQuery,
  useListRankingClassesQuery,
} from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section';
import { Text } from '@/components/text';
import { QueryScreen, QueryView } from '@/features/common/query-view';
import { useEndlessList } from '@/features/common/use-endless-list';
import { useShareLink } from '@/features/common/use-share-link';
import { CompetitorRow } from '@/features/results/competitor-row';
import type { CompetitorTable } from '@/features/results/competitor-table';
import { Podium } from '@/features/results/podium';
import { useProfile } from '@/hooks/use-profile';
import { CountedResultsSheet } from './counted-results-sheet';
import { RankingFilters } from './ranking-filters';
import {
  findAlternativeClass,
  listCandidateFederations,
  listSeasons,
  type RankingParams,
  selectRankingClass,
} from './ranking-selection';
import { useRankingsFrame } from './use-rankings-frame';

function createRankingTable(t: TFunction, items: RankingItem[]): CompetitorTable {
  return {
    isRanked: true,
    figuresLabel: t('results.column.points'),
    columns: [t('rankings.resultsColumn'), t('results.column.points')],
    decidingColumns: [t('results.column.points')],
    rows: items.map((item) => ({
      ...item,
      position: item.rank,
      figures: [t('results.pointCount', { count: item.points })],
      cells: [String(item.countedResultCount), String(item.points)],
    })),
  };
}

function formatClassName(t: TFunction, { level, sizeCategory }: RankingClass): string {
  return `${t('sport.levelNumber', { level })} · ${t(`sport.sizeCategory.${sizeCategory}`)}`;
}

function EmptyRanking({ alternative }: { alternative?: RankingClass }): ReactNode {
  const { t } = useTranslation();
  const action = alternative
    ? {
        label: t('rankings.seeClass', { className: formatClassName(t, alternative) }),
        onPress: () => router.setParams(alternative),
      }
    : { label: t('results.findEvent'), onPress: () => router.navigate('/events') };
  return (
    <EmptyState
      icon="trophy"
      title={t('rankings.emptyTitle')}
      message={t('rankings.emptyMessage')}
      action={{ ...action, variant: 'secondary' }}
    />
  );
}

interface RankingListProps {
  params: RankingParams;
  federations: FederationProfile[];
  federation: FederationProfile;
  classes: RankingClass[];
}

function RankingList({ params, federations, federation, classes }: RankingListProps): ReactNode {
  const { t } = useTranslation();
  const frameProps = useRankingsFrame();
  const shareLink = useShareLink();
  const [selectedDogId, setSelectedDogId] = useState<string | null>(null);
  const rankingClass = selectRankingClass(params, federation, classes);
  const { season, level, sizeCategory } = rankingClass;
  const ranking = useEndlessList('getRanking', { id: federation.id, ...rankingClass });
  // The previous class's rows must not appear under the new selection.
  const firstPage = ranking.isStale ? undefined : ranking.data;
  const table = createRankingTable(t, firstPage ? ranking.items : []);
  const selectedStanding = ranking.items.find((item) => item.dogId === selectedDogId);
  const className = formatClassName(t, rankingClass);
  const path = `/rankings?federationId=${federation.id}&season=${season}&level=${level}&sizeCategory=${sizeCategory}`;
  return (
    <>
      <ListScreen
        {...frameProps}
        actions={
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareLink(`${federation.shortName} · ${className}`, path)}
          />
        }
        onRefresh={ranking.refetch}
        listHeader={
          <>
            <RankingFilters
              federations={federations}
              federation={federation}
              seasons={listSeasons(federation, classes)}
              rankingClass={rankingClass}
            />
            <Podium rows={table.rows} />
            {!!firstPage?.dogCount && (
              <SectionHeader title={className} detail={t('sport.dogCount', { count: firstPage.dogCount })} />
            )}
            {!!firstPage?.dogCount && !!firstPage.bestResultCount && (
              <Text variant="caption">{t('rankings.bestResults', { count: firstPage.bestResultCount })}</Text>
            )}
          </>
        }
        items={table.rows}
        getItemKey={(row) => row.dogId}
        itemGap="none"
        renderItem={(row, index) => (
          <CompetitorRow
            table={table}
            row={row}
            isOwn={!!ranking.items[index]?.isOwnDog}
            onPress={() => setSelectedDogId(row.dogId)}
          />
        )}
        onEndReached={ranking.loadMore}
        placeholder={
          <QueryView query={{ ...ranking, data: firstPage }} skeleton="rows">
            {() => <EmptyRanking alternative={findAlternativeClass(rankingClass, classes)} />}
          </QueryView>
        }
      />
      {selectedStanding && (
        <CountedResultsSheet
          federationId={federation.id}
          rankingClass={rankingClass}
          standing={selectedStanding}
          onClose={() => setSelectedDogId(null)}
        />
      )}
    </>
  );
}

interface FederationRankingProps {
  params: RankingParams;
  federations: FederationProfile[];
  federation: FederationProfile;
  /** Tried in order when `federation` has no results. */
  fallbacks: FederationProfile[];
}

function FederationRanking({ fallbacks, ...listProps }: FederationRankingProps): ReactNode {
  const frameProps = useRankingsFrame();
  const query = useListRankingClassesQuery({ id: listProps.federation.id });
  const [nextFederation, ...laterFallbacks] = fallbacks;
  if (nextFederation && query.data?.items.length === 0) {
    return <FederationRanking {...listProps} federation={nextFederation} fallbacks={laterFallbacks} />;
  }
  return (
    <QueryScreen {...frameProps} query={query} skeleton="rows">
      {({ items }) => <RankingList {...listProps} classes={items} />}
    </QueryScreen>
  );
}

export function RankingsScreen({ params }: { params: RankingParams }): ReactNode {
  const frameProps = useRankingsFrame();
  const country = useProfile()?.country ?? getLocales()[0].regionCode;
  const query = useListFederationsQuery();
  return (
    <QueryScreen {...frameProps} query={query} skeleton="rows">
      {({ items: federations }) => {
        const [federation, ...fallbacks] = listCandidateFederations(params, federations, country);
        if (!federation)
          return (
            <Screen {...frameProps}>
              <EmptyRanking />
            </Screen>
          );
        return (
          <FederationRanking
            key={federation.id}
            params={params}
            federations={federations}
            federation={federation}
            fallbacks={fallbacks}
          />
        );
      }}
    </QueryScreen>
  );
}
