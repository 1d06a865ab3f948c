import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type RankingClass, type RankingItem, type RankingResult, useListRankingResultsQuery } from '@/api/generated';
import { Badge } from '@/components/badge';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { formatHandlerName } from '@/features/common/handler-name';
import { QueryView } from '@/features/common/query-view';
import { PositionMarker } from '@/features/results/position-marker';
import { useFormat } from '@/hooks/use-format';

interface CountedResultsSheetProps {
  federationId: string;
  rankingClass: RankingClass;
  standing: RankingItem;
  onClose: () => void;
}

export function CountedResultsSheet({
  federationId,
  rankingClass,
  standing,
  onClose,
}: CountedResultsSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useListRankingResultsQuery({ id: federationId, dogId: standing.dogId, ...rankingClass });

  function openTrial(trialId: string): void {
    onClose();
    router.push(`/trials/${trialId}`);
  }

  function renderResults(title: string, results: RankingResult[]): ReactNode {
    return (
      results.length > 0 && (
        <Section title={title}>
          <RowGroup>
            {results.map((result) => (
              <ListRow
                key={result.trialId}
                leading={<PositionMarker position={result.rank} isRanked />}
                title={result.eventTitle}
                subtitle={`${format.date(result.date, 'dayMonth')} · ${t(`sport.discipline.${result.discipline}`)}`}
                trailing={
                  <Badge
                    label={t('results.pointCount', { count: result.points })}
                    tone={result.isCounted ? 'primary' : 'neutral'}
                  />
                }
                onPress={() => openTrial(result.trialId)}
              />
            ))}
          </RowGroup>
        </Section>
      )
    );
  }
  const summary = [
    formatHandlerName(t, standing.handlerName),
    format.ordinal(standing.rank),
    t('results.pointCount', { count: standing.points }),
  ];
  return (
    <Sheet title={standing.dogName} subtitle={summary.join(' · ')} onClose={onClose}>
      <QueryView query={query} skeleton="rows">
        {({ items }) => (
          <>
            {renderResults(
              t('rankings.countedResults'),
              items.filter((result) => result.isCounted),
            )}
            {renderResults(
              t('rankings.uncountedResults'),
              items.filter((result) => !result.isCounted),
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
