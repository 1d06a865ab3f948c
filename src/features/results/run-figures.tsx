import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TrialOverview, TrialResult } from '@/api/generated';
import { Card, MetadataStrip } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { RunResultBadge } from '@/features/common/status-badges';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { formatFigure } from './competitor-table';
import { PositionMarker } from './position-marker';
import { listResultFigures, type ResultFigure } from './trial-tables';

const RANKING_COLUMNS: ResultFigure['column'][] = ['time', 'total'];
const TILE_ROWS: ResultFigure['column'][][] = [
  ['faults', 'refusals', 'timeFaults'],
  ['speed', 'points'],
];

/** A figure that cost the run points has the colour of its button in the judge assistant. */
function getFigureTone({ column }: ResultFigure, { faults, refusals, timeFaults }: TrialResult): Tone {
  if (column === 'faults' && faults > 0) return 'warning';
  if (column === 'refusals' && refusals > 0) return 'info';
  if (column === 'timeFaults' && timeFaults) return 'danger';
  return 'plain';
}

function formatSctMargin(t: TFunction, timeSeconds: number, sctSeconds: number): string {
  const seconds = formatFigure(t, Math.abs(sctSeconds - timeSeconds));
  return t(timeSeconds > sctSeconds ? 'results.overSct' : 'results.underSct', { seconds });
}

function FigureTile({ figure, tone }: { figure: ResultFigure; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="heading" color={foreground}>
        {figure.text}
      </Text>
      <Text variant="caption" color={tone === 'plain' ? 'textSecondary' : foreground}>
        {figure.label}
      </Text>
    </View>
  );
}

/** The rank, qualification and figures of one run. */
export function RunFigures({ trial, result }: { trial: TrialOverview; result: TrialResult }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { rank, timeSeconds, eliminationReason } = result;
  const figures = listResultFigures(t, result).filter((figure) => figure.text !== '');
  const pickFigures = (columns: ResultFigure['column'][]): ResultFigure[] =>
    figures.filter((figure) => columns.includes(figure.column));
  const rankingFigures = pickFigures(RANKING_COLUMNS);
  const tileRows = TILE_ROWS.map(pickFigures).filter((rowFigures) => rowFigures.length > 0);
  return (
    <>
      <Card>
        <Row wrap>
          {rank !== null && <PositionMarker position={rank} isRanked />}
          <Text variant="headline" style={styles.outcome}>
            {rank !== null && t('results.rankOfTotal', { position: format.ordinal(rank), total: trial.entryCount })}
            {eliminationReason && t(`sport.eliminationReason.${eliminationReason}`)}
          </Text>
          <RunResultBadge result={result} />
        </Row>
        {rankingFigures.length > 0 && (
          <Row gap="md">
            {rankingFigures.map(({ column, label, text }) => (
              <Column key={column} fill gap="none">
                <Text variant="largeTitle">{text}</Text>
                <Text variant="caption">{label}</Text>
              </Column>
            ))}
          </Row>
        )}
        {timeSeconds !== null && trial.sctSeconds !== null && (
          <MetadataStrip icon="stopwatch-outline" label={formatSctMargin(t, timeSeconds, trial.sctSeconds)} />
        )}
      </Card>
      {tileRows.map((rowFigures, rowIndex) => (
        <Row key={rowIndex} gap="md" align="stretch">
          {rowFigures.map((figure) => (
            <FigureTile key={figure.column} figure={figure} tone={getFigureTone(figure, result)} />
          ))}
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { flexShrink: 1, marginRight: 'auto' },
  tile: { flex: 1, padding: SPACING.md, borderRadius: RADII.md },
});
