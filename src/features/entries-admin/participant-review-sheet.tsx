import { isEntryActive } from '@domain/entry-status';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReviewEntry, ReviewParticipant, ReviewTrial } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Column, Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { EntryStatusBadge, WarningBadge } from '@/features/entries/entry-badges';
import { useFormat } from '@/hooks/use-format';
import { DecisionButtons } from './decision-buttons';
import { type MovedEntry, MoveSheet } from './move-sheet';
import { ParticipantFacts } from './participant-facts';
import { type Rejection, RejectionSheet } from './rejection-sheet';
import { getDecidableEntries } from './review-rows';
import { useEntryDecisions } from './use-entry-decisions';

interface ParticipantReviewSheetProps {
  eventId: string;
  participant: ReviewParticipant;
  trials: ReviewTrial[];
  onClose: () => void;
}

/** One dog's records and entries, with the decisions for each entry. */
export function ParticipantReviewSheet({
  eventId,
  participant,
  trials,
  onClose,
}: ParticipantReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const [movedEntry, setMovedEntry] = useState<MovedEntry | null>(null);
  const { dog, bib, note, isInHeat, entries } = participant;
  const { accept, isRunning } = useEntryDecisions(eventId, onClose);
  const { acceptable } = getDecidableEntries(entries);
  const details = [
    bib !== null && t('entries.list.bib', { bib }),
    dog.breed,
    dog.heightCm === null
      ? dog.sizeCategory
      : t('entries.form.sizeAndHeight', { size: dog.sizeCategory, height: format.number(dog.heightCm) }),
  ];

  function renderEntry(entry: ReviewEntry): ReactNode {
    const trial = trials.find(({ id }) => id === entry.trialId);
    if (!trial) return null;
    const isMovable = isEntryActive(entry.status) && !entry.isLocked;
    return (
      <Column key={entry.id} gap="none">
        <ListRow
          title={formatTrialName(t, trial)}
          subtitle={format.dateHeading(trial.date, 'shortWeekdayDayMonth')}
          trailing={<EntryStatusBadge entry={entry} />}
        />
        {entry.warnings.length > 0 && (
          <Row wrap gap="xs" style={styles.remark}>
            {entry.warnings.map((warning) => (
              <WarningBadge key={warning} warning={warning} />
            ))}
          </Row>
        )}
        {entry.reason !== null && (
          <Text variant="caption" style={styles.remark}>
            {t('entriesAdmin.reject.reason', { reason: entry.reason })}
          </Text>
        )}
        <Row wrap gap="none" justify="flex-end" style={styles.actions}>
          {isMovable && (
            <Button
              label={t('entriesAdmin.move.label')}
              icon="swap-horizontal"
              variant="quiet"
              size="small"
              requiresConnection
              onPress={() => setMovedEntry({ entry, trial })}
              style={styles.moveButton}
            />
          )}
          <DecisionButtons eventId={eventId} entries={[entry]} dogName={dog.name} onReject={setRejection} />
        </Row>
      </Column>
    );
  }

  return (
    <Sheet
      title={dog.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        acceptable.length > 1 && (
          <Button
            label={t('entriesAdmin.accept.confirm', { count: acceptable.length })}
            requiresConnection
            isLoading={isRunning}
            onPress={() => accept(acceptable)}
          />
        )
      }
    >
      {note !== '' && <Callout icon="chatbubble-ellipses" title={t('entriesAdmin.facts.note')} message={note} />}
      {isInHeat && (
        <Callout
          tone="primary"
          icon="female"
          title={t('entries.details.inHeat')}
          message={t('entriesAdmin.facts.runsLast')}
        />
      )}
      <ParticipantFacts participant={participant} />
      <RowGroup>{entries.map(renderEntry)}</RowGroup>
      {rejection && <RejectionSheet {...rejection} eventId={eventId} onClose={() => setRejection(null)} />}
      {movedEntry && (
        <MoveSheet
          {...movedEntry}
          eventId={eventId}
          participant={participant}
          trials={trials}
          onClose={() => setMovedEntry(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  remark: { marginBottom: SPACING.sm },
  actions: { marginHorizontal: -SPACING.sm, marginTop: -SPACING.sm },
  moveButton: { marginRight: 'auto' },
});
