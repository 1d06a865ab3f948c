import { formatMicrochip } from '@domain/format-microchip';
import { formatSeason } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSegment } from '@/components/card-segment';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { Cell, EMPTY_CELL_TEXT, HeaderCell } from '@/features/common/table-cells';
import { useIsWide } from '@/hooks/use-is-wide';
import { DogCell } from './dog-cell';
import type { LicenseViewProps } from './license-details';
import { LicenseStatusBadge } from './license-status-badge';

const COLUMN_FLEX = { dog: 6, microchip: 5, number: 3, season: 3, level: 2, status: 3 };

function RegisterHeaderRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <CardSegment isFirst isLast={false}>
      <Row style={styles.row}>
        <HeaderCell flex={COLUMN_FLEX.dog} label={t('sport.dog')} />
        <HeaderCell flex={COLUMN_FLEX.microchip} label={t('entriesAdmin.facts.microchip')} />
        <HeaderCell flex={COLUMN_FLEX.number} label={t('licenses.number')} />
        <HeaderCell flex={COLUMN_FLEX.season} label={t('sport.season')} />
        <HeaderCell flex={COLUMN_FLEX.level} label={t('sport.level')} />

        <HeaderCell flex={COLUMN_FLEX.status} label={t('licenses.register.status')} />
      </Row>
    </CardSegment>
  );
}

interface RegisterRowProps extends LicenseViewProps {
  isFirst: boolean;
  isLast: boolean;
  onOpen: () => void;
}

export function RegisterRow({ license, seasonStartMonth, isFirst, isLast, onOpen }: RegisterRowProps): ReactNode {
  const isWide = useIsWide();
  const { microchip } = license.dog;
  const season = formatSeason(license.season, seasonStartMonth);
  return (
    <>
      {isWide && isFirst && <RegisterHeaderRow />}
      <CardSegment isFirst={isFirst && !isWide} isLast={isLast}>
        <Touchable onPress={onOpen}>
          <Row style={styles.row}>
            <DogCell flex={COLUMN_FLEX.dog} license={license} />
            {isWide ? (
              <>
                <Cell flex={COLUMN_FLEX.microchip}>
                  <Text color="textSecondary">{microchip ? formatMicrochip(microchip) : EMPTY_CELL_TEXT}</Text>
                </Cell>
                <Cell flex={COLUMN_FLEX.number}>
                  <Text variant="bodyStrong">{license.number ?? EMPTY_CELL_TEXT}</Text>
                </Cell>
                <Cell flex={COLUMN_FLEX.season}>
                  <Text>{season}</Text>
                </Cell>
                <Cell flex={COLUMN_FLEX.level}>
                  <Text>{license.level ?? EMPTY_CELL_TEXT}</Text>
                </Cell>

                <Cell flex={COLUMN_FLEX.status}>
                  <LicenseStatusBadge license={license} />
                </Cell>
              </>
            ) : (
              <Column gap="xs" align="flex-end" style={styles.phoneStatus}>
                <LicenseStatusBadge license={license} />
                <Text variant="caption" numberOfLines={1}>
                  {license.number ? `${license.number} · ${season}` : season}
                </Text>
              </Column>
            )}
          </Row>
        </Touchable>
      </CardSegment>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md }, phoneStatus: { maxWidth: '50%' } });
