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
import { formatCourseFigures } from '@/features/common/course-figures';
import { Cell, HeaderCell, TextCell } from '@/features/common/table-cells';
import { formatTrialName } from '@/features/common/trial-names';
import { useIsWide } from '@/hooks/use-is-wide';

const COLUMN_FLEX = { time: 2, trial: 6, judge: 5, course: 6, entries: 3 };

interface TrialRowProps {
  trial: ManagedTrial;
  isEditable: boolean;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onEdit: () => void;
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

export function TrialTableHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <HeaderCell flex={COLUMN_FLEX.time} label={t('eventEditor.columns.time')} />
      <HeaderCell flex={COLUMN_FLEX.trial} label={t('eventEditor.columns.trial')} />
      <HeaderCell flex={COLUMN_FLEX.judge} label={t('sport.role.judge')} />
      <HeaderCell flex={COLUMN_FLEX.course} label={t('eventEditor.columns.course')} />
      <HeaderCell flex={COLUMN_FLEX.entries} label={t('eventEditor.titles.entries')} />
    </Row>
  );
}

export function TrialRow({ trial, isEditable, isSelected, onSelect, onEdit }: TrialRowProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const name = formatTrialName(t, trial);
  const judge = trial.cancellationReason ?? trial.judgeName ?? t('eventEditor.trials.noJudge');
  const course = formatCourseFigures(t, trial);

  const wideColumns = (
    <>
      <TextCell flex={COLUMN_FLEX.time} text={trial.startTime} />
      <Cell flex={COLUMN_FLEX.trial}>
        <Text variant="bodyStrong">{name}</Text>
      </Cell>
      <TextCell flex={COLUMN_FLEX.judge} text={judge} />
      <TextCell flex={COLUMN_FLEX.course} text={course || t('eventEditor.trials.noCourse')} />
      <Cell flex={COLUMN_FLEX.entries}>
        <TrialStatusBadge trial={trial} />
      </Cell>
    </>
  );
  const phoneColumns = (
    <>
      <Column fill gap="none">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption">{[trial.startTime, judge].filter(Boolean).join(' · ')}</Text>
        {!!course && <Text variant="caption">{course}</Text>}
      </Column>
      <View>
        <TrialStatusBadge trial={trial} />
      </View>
    </>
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
        {isWide ? wideColumns : phoneColumns}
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
  header: { paddingLeft: MIN_TOUCH_SIZE },
});
