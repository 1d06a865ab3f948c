import { formatSeason } from '@domain/seasons';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FederationProfile, RankingClass } from '@/api/generated';
import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { OptionSheet } from '@/components/option-sheet';
import { SegmentedControl } from '@/components/segmented-control';
import { LEVELS, SIZE_CATEGORIES } from '@/features/common/trial-names';

interface RankingFiltersProps {
  federations: FederationProfile[];
  federation: FederationProfile;
  seasons: number[];
  rankingClass: RankingClass;
}

/** The selection is kept in the route's parameters, so that a link opens the same ranking. */
export function RankingFilters({ federations, federation, seasons, rankingClass }: RankingFiltersProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'federation' | 'season' | null>(null);
  const getSeasonLabel = (season: number): string =>
    t('rankings.seasonName', { season: formatSeason(season, federation.seasonStartMonth) });
  const changeClass = (changes: Partial<RankingClass>): void =>
    router.setParams({ federationId: federation.id, ...rankingClass, ...changes });
  return (
    <Row wrap>
      <Chip
        icon="ribbon-outline"
        trailingIcon="chevron-down"
        label={federation.shortName}
        aria-label={`${t('sport.federation')}: ${federation.shortName}`}
        onPress={() => setOpenSheet('federation')}
      />
      <Chip
        icon="calendar-outline"
        trailingIcon="chevron-down"
        label={getSeasonLabel(rankingClass.season)}
        onPress={() => setOpenSheet('season')}
      />
      <Row wrap style={styles.controls}>
        <Column style={styles.control}>
          <SegmentedControl
            options={LEVELS.map((level) => ({ value: level, label: t('sport.levelNumber', { level }) }))}
            value={rankingClass.level}
            onChange={(level) => changeClass({ level })}
          />
        </Column>
        <Column style={styles.control}>
          <SegmentedControl
            options={SIZE_CATEGORIES.map((value) => ({ value, label: value }))}
            value={rankingClass.sizeCategory}
            onChange={(sizeCategory) => changeClass({ sizeCategory })}
          />
        </Column>
      </Row>
      {openSheet === 'federation' && (
        <OptionSheet
          title={t('sport.federation')}
          options={federations.map(({ id, name, shortName }) => ({ value: id, label: shortName, description: name }))}
          value={federation.id}
          onChange={(federationId) =>
            router.setParams({ federationId, season: undefined, level: undefined, sizeCategory: undefined })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'season' && (
        <OptionSheet
          title={t('sport.season')}
          options={seasons.map((value) => ({ value, label: getSeasonLabel(value) }))}
          value={rankingClass.season}
          onChange={(season) => changeClass({ season })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ controls: { width: '100%' }, control: { flexGrow: 1, flexBasis: 260 } });
