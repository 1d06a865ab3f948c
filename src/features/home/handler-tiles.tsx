import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HandlerDashboard, OwnDog, RankingPosition } from '@/api/generated';
import { Row } from '@/components/layout';
import { StatTile } from '@/components/stat-tile';
import { getVaccinationStatus, VACCINATION_TONES } from '@/features/dogs/vaccination-status';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

function RankingTile({ position }: { position: RankingPosition }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { federationId, season, level, sizeCategory } = position;
  return (
    <StatTile
      icon="trophy"
      label={t('home.handler.ranking')}
      value={format.ordinal(position.rank)}
      caption={t('home.handler.rankingPoints', { dogName: position.dogName, count: position.points })}
      onPress={() => router.navigate({ pathname: '/rankings', params: { federationId, season, level, sizeCategory } })}
    />
  );
}

function VaccinationTile({ dog, endDate }: { dog: OwnDog; endDate: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const dayCount = differenceInCalendarDays(parseISO(endDate), now);
  const values = { dogName: dog.name, date: format.date(endDate, 'dayMonth') };
  return (
    <StatTile
      icon="medkit"
      tone={VACCINATION_TONES[getVaccinationStatus(endDate, now)]}
      label={t('home.handler.vaccination')}
      value={dayCount < 0 ? t('home.handler.vaccinationExpired') : t('home.handler.dayCount', { count: dayCount })}
      caption={dayCount < 0 ? t('home.handler.vaccinationEnded', values) : t('home.handler.vaccinationEnds', values)}
      onPress={() => router.push(`/dogs/${dog.id}?tab=health`)}
    />
  );
}

/** The best ranking position and each vaccination that needs renewing, two to a row. */
export function HandlerTiles({ dashboard: { dogs, rankingPositions } }: { dashboard: HandlerDashboard }): ReactNode {
  const now = useNow();
  const [bestPosition] = [...rankingPositions].sort((left, right) => left.rank - right.rank);
  const tiles = dogs.flatMap((dog) =>
    dog.vaccinationEndDate && getVaccinationStatus(dog.vaccinationEndDate, now) !== 'valid'
      ? [<VaccinationTile key={dog.id} dog={dog} endDate={dog.vaccinationEndDate} />]
      : [],
  );
  if (bestPosition) tiles.unshift(<RankingTile key="ranking" position={bestPosition} />);

  return Array.from({ length: Math.ceil(tiles.length / 2) }, (_value, rowIndex) => (
    <Row key={rowIndex} gap="md" align="stretch">
      {tiles.slice(rowIndex * 2, rowIndex * 2 + 2)}
    </Row>
  ));
}
