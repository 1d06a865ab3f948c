import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DogStatistics, type OwnRun, type RankingPosition, useGetDogStatisticsQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { StatTile } from '@/components/stat-tile';
import { QueryView } from '@/features/common/query-view';
import { useEndlessList } from '@/features/common/use-endless-list';
import { openTab } from '@/lib/open-tab';
import { OwnRunRow } from './own-run-row';
import { PositionMarker } from './position-marker';
import { SpeedChart } from './speed-chart';

const CHARTED_RUN_COUNT = 12;

function listRecentSpeeds(runs: OwnRun[]): number[] {
  return runs
    .flatMap((run) => run.result?.speedMetresPerSecond ?? [])
    .slice(0, CHARTED_RUN_COUNT)
    .reverse();
}

function StatisticTiles({
  statistics: { runCount, cleanRunCount, rankingPositions },
}: {
  statistics: DogStatistics;
}): ReactNode {
  const { t } = useTranslation();
  const cleanPercentage = runCount === 0 ? 0 : Math.round((cleanRunCount / runCount) * 100);
  const seasonPoints = rankingPositions.reduce((sum, position) => sum + position.points, 0);
  return (
    <Row align="stretch">
      <StatTile value={String(runCount)} caption={t('results.history.runs', { count: runCount })} />
      <StatTile value={`${cleanPercentage}%`} caption={t('results.history.clean')} />
      <StatTile value={String(seasonPoints)} caption={t('results.history.points', { count: seasonPoints })} />
    </Row>
  );
}

function RankingPositionRow({ position }: { position: RankingPosition }): ReactNode {
  const { t } = useTranslation();
  const { federationId, season, level, sizeCategory } = position;
  return (
    <ListRow
      leading={<PositionMarker position={position.rank} isRanked />}
      title={t('rankings.seasonRanking')}
      subtitle={[
        position.federationShortName,
        t('sport.levelNumber', { level }),
        sizeCategory,
        t('results.pointCount', { count: position.points }),
      ].join(' · ')}
      onPress={() => openTab({ pathname: '/rankings', params: { federationId, season, level, sizeCategory } })}
    />
  );
}

/** The History tab of a dog: its figures, speed, ranking positions and published runs. */
export function DogHistory({ dogId }: { dogId: string }): ReactNode {
  const { t } = useTranslation();
  const statistics = useGetDogStatisticsQuery({ id: dogId }).currentData;
  const history = useEndlessList('listDogHistory', { id: dogId });
  const speeds = listRecentSpeeds(history.items);
  return (
    <QueryView query={history} skeleton="rows">
      {() =>
        history.items.length === 0 ? (
          <EmptyState
            icon="trophy"
            title={t('results.history.emptyTitle')}
            message={t('results.history.emptyMessage')}
            action={{ label: t('results.findEvent'), onPress: () => openTab('/events') }}
          />
        ) : (
          <Column>
            {statistics && <StatisticTiles statistics={statistics} />}
            {speeds.length > 1 && <SpeedChart speeds={speeds} />}
            {!!statistics?.rankingPositions.length && (
              <RowGroup>
                {statistics.rankingPositions.map((position, index) => (
                  <RankingPositionRow key={index} position={position} />
                ))}
              </RowGroup>
            )}
            <RowGroup>
              {history.items.map((run) => (
                <OwnRunRow key={run.entryId} run={run} title={run.event.title} />
              ))}
            </RowGroup>
            {history.hasMore && (
              <Button
                label={t('results.history.showEarlier')}
                variant="tonal"
                isLoading={history.isLoadingMore}
                onPress={history.loadMore}
              />
            )}
          </Column>
        )
      }
    </QueryView>
  );
}
