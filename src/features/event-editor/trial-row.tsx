import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManagedTrial } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Checkbox } from '@/components/toggles';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useIsWide } from '@/hooks/use-is-wide';
import { createFormatter } from '@/i18n/formatter';

interface TrialRowProps {
  trial: ManagedTrial;
  isEditable: boolean;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onEdit: () => void;
}

function formatCourse(t: TFunction, { courseLengthM, sctSeconds, mctSeconds }: ManagedTrial): string {
  const format = createFormatter(t);
  return [
    courseLengthM && `${format.number(courseLengthM)} m`,
    sctSeconds && `${t('sport.sct')} ${format.number(sctSeconds)}`,
    mctSeconds && `${t('sport.mct')} ${format.number(mctSeconds)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function TrialStatusBadge({ trial }: { trial: ManagedTrial }): ReactNode {
  const { t } = useTranslation();
  const entryCount = trial.submittedCount + trial.acceptedCount;

  if (trial.cancellationReason !== null) return <Badge tone="danger" label={t('sport.eventStatus.cancelled')} />;
  if (trial.resultsPublished) return <Badge tone="success" label={t('sport.eventStatus.finished')} />;
  if (trial.entryLimit === null) return <Badge icon="paw" label={String(entryCount)} />;
  return (
    <Badge
      icon="paw"
      tone={entryCount >= trial.entryLimit ? 'warning' : 'neutral'}
      label={`${entryCount} / ${trial.entryLimit}`}
    />
  );
}

export function TrialRow({ trial, isEditable, isSelected, onSelect, onEdit }: TrialRowProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const name = formatTrialName(t, trial);
  const judge = trial.cancellationReason ?? trial.judgeName ?? t('eventEditor.trials.noJudge');
  const course = formatCourse(t, trial);

  const wideColumns = (
    <>
      <Text color="textSecondary" style={styles.timeColumn}>
        {trial.startTime}
      </Text>
      <Text variant="bodyStrong" style={styles.column}>
        {name}
      </Text>
      <Text color="textSecondary" style={styles.column}>
        {judge}
      </Text>
      <Text color="textSecondary" style={styles.column}>
        {course}
      </Text>
    </>
  );
  const phoneColumn = (
    <Column fill gap="none">
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="caption">{[trial.startTime, judge].filter(Boolean).join(' · ')}</Text>
      {!!course && <Text variant="caption">{course}</Text>}
    </Column>
  );

  return (
    <Row gap="none">
      {isEditable ? (
        <Checkbox label={name} value={isSelected} onChange={onSelect} />
      ) : (
        <View style={styles.lock}>
          <Icon name="lock-closed-outline" size={18} color="inputBorder" />
        </View>
      )}
      <Touchable disabled={!isEditable} onPress={onEdit} style={styles.content}>
        {isWide ? wideColumns : phoneColumn}
        <View style={isWide && styles.statusColumn}>
          <TrialStatusBadge trial={trial} />
        </View>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  lock: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  column: { flex: 1 },
  timeColumn: { width: 52 },
  statusColumn: { width: 110, alignItems: 'flex-end' },
});
