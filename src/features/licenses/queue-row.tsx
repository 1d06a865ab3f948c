import { formatSeason } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { CardSegment } from '@/components/card-segment';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Checkbox } from '@/components/toggles';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { VaccinationBadge } from '@/features/dogs/dog-badges';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import type { LicenseViewProps } from './license-details';
import { Cell, DogCell, HeaderCell } from './table-cells';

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
  const actions = (
    <Row gap="none" justify="flex-end" style={isWide && styles.actionsColumn}>
      <Button
        label={t('licenses.decision.reject')}
        aria-label={t('licenses.queue.rejectDog', { name })}
        variant="quiet"
        size="small"
        requiresConnection
        isDisabled={isBusy}
        onPress={onReject}
      />
      <Button
        label={t('licenses.decision.approve')}
        aria-label={t('licenses.queue.approveDog', { name })}
        variant="text"
        size="small"
        requiresConnection
        isDisabled={isBusy}
        onPress={onApprove}
      />
    </Row>
  );
  return (
    <CardSegment isFirst={false} isLast={isLast} style={styles.segment}>
      <Row gap="xs">
        <Checkbox label={t('licenses.queue.selectDog', { name })} value={isSelected} onChange={onSelect} />
        <Touchable onPress={onOpen} style={[styles.summary, isWide && styles.wideSummary]}>
          <DogCell flex={COLUMN_FLEX.dog} license={license} detail={isWide ? undefined : `${kind} · ${requestDate}`} />
          {isWide ? (
            <>
              <Cell flex={COLUMN_FLEX.request}>
                <Text>{kind}</Text>
                <Text variant="caption">{requestDate}</Text>
              </Cell>
              <Cell flex={COLUMN_FLEX.vaccination}>{vaccinationBadge}</Cell>
            </>
          ) : (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )}
        </Touchable>
        {isWide && actions}
      </Row>
      {!isWide && (
        <Row gap="none" style={styles.phoneActions}>
          <Row fill>{vaccinationBadge}</Row>
          {actions}
        </Row>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.md,
  },
  wideSummary: { paddingBottom: SPACING.md },
  actionsColumn: { width: 164 },
  phoneActions: { paddingLeft: SPACING.md, paddingBottom: SPACING.xs },
  order: { flexShrink: 1 },
});
