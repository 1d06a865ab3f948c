import { formatSeason } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { CardSegment } from '@/components/card-segment';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Checkbox } from '@/components/toggles';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { RowActionButton } from '@/features/common/row-action-button';
import { Cell, HeaderCell } from '@/features/common/table-cells';
import { VaccinationBadge } from '@/features/dogs/dog-badges';
import { getVaccinationStatus } from '@/features/dogs/vaccination-status';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { DogCell } from './dog-cell';
import type { LicenseViewProps } from './license-details';

const COLUMN_FLEX = { dog: 6, request: 4, vaccination: 5 };

export function QueueHeaderRow({
  isAllSelected,
  onSelectAll,
}: {
  isAllSelected: boolean;
  onSelectAll: (isSelected: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <CardSegment isFirst isLast={false} style={styles.segment}>
      <Row gap="xs">
        <Checkbox label={t('licenses.queue.selectAll')} value={isAllSelected} onChange={onSelectAll} />
        {isWide ? (
          <>
            <Row fill>
              <HeaderCell flex={COLUMN_FLEX.dog} label={t('sport.dog')} />
              <HeaderCell flex={COLUMN_FLEX.request} label={t('licenses.queue.request')} />
              <HeaderCell flex={COLUMN_FLEX.vaccination} label={t('dogs.health.types.vaccination')} />
            </Row>
            <View style={styles.actionsColumn} />
          </>
        ) : (
          <Row fill justify="space-between">
            <Text variant="captionStrong" aria-hidden>
              {t('licenses.queue.selectAll')}
            </Text>
            <Text variant="caption" align="right" style={styles.order}>
              {t('licenses.queue.oldestFirst')}
            </Text>
          </Row>
        )}
      </Row>
    </CardSegment>
  );
}

interface QueueRowProps extends LicenseViewProps {
  isLast: boolean;
  isSelected: boolean;
  /** True while a one-tap approval of any row is in progress. */
  isBusy: boolean;
  onSelect: (isSelected: boolean) => void;
  onOpen: () => void;
  onApprove: () => void;
  onReject: () => void;
}

export function QueueRow({
  license,
  seasonStartMonth,
  isLast,
  isSelected,
  isBusy,
  onSelect,
  onOpen,
  onApprove,
  onReject,
}: QueueRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { name, vaccinationEndDate } = license.dog;
  const kind = t(license.previousLicense ? 'licenses.queue.renewal' : 'licenses.queue.firstLicense', {
    season: formatSeason(license.season, seasonStartMonth),
  });
  const requestDate = format.date(license.createdAt, 'dayMonth');
  const vaccinationBadge = <VaccinationBadge endDate={vaccinationEndDate} />;
  const actionProps = { isCompact: !isWide, isDisabled: isBusy };

  return (
    <CardSegment isFirst={false} isLast={isLast} style={styles.segment}>
      <Row gap="xs">
        <Checkbox label={t('licenses.queue.selectDog', { name })} value={isSelected} onChange={onSelect} />
        <Touchable onPress={onOpen} style={styles.summary}>
          {isWide ? (
            <Row>
              <DogCell flex={COLUMN_FLEX.dog} license={license} />
              <Cell flex={COLUMN_FLEX.request}>
                <Text>{kind}</Text>
                <Text variant="caption">{requestDate}</Text>
              </Cell>
              <Cell flex={COLUMN_FLEX.vaccination}>{vaccinationBadge}</Cell>
            </Row>
          ) : (
            <Column gap="xs">
              <View>
                <Text variant="bodyStrong" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="caption" numberOfLines={1}>{`${license.handler.name} · ${requestDate}`}</Text>
              </View>
              <Row wrap gap="xs">
                <Badge label={kind} tone={license.previousLicense ? 'info' : 'neutral'} />
                {getVaccinationStatus(vaccinationEndDate) !== 'valid' && vaccinationBadge}
              </Row>
            </Column>
          )}
        </Touchable>
        <Row gap="none" justify="flex-end" style={isWide && styles.actionsColumn}>
          <RowActionButton
            {...actionProps}
            action="reject"
            label={t('licenses.decision.reject')}
            accessibleLabel={t('licenses.queue.rejectDog', { name })}
            onPress={onReject}
          />
          <RowActionButton
            {...actionProps}
            action="accept"
            label={t('licenses.decision.approve')}
            accessibleLabel={t('licenses.queue.approveDog', { name })}
            onPress={onApprove}
          />
        </Row>
      </Row>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  summary: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
  actionsColumn: { width: 164 },
  order: { flexShrink: 1, marginRight: SPACING.sm },
});
