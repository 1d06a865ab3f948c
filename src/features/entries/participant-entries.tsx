import { isEntryActive } from '@domain/entry-status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EnteredEvent, OwnParticipant } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { DogAvatar } from '@/features/common/dog-avatar';
import { EntryList } from './entry-list';
import { WarningCallouts } from './warning-callouts';

export type ParticipantAction = 'edit' | 'withdraw';

interface ParticipantEntriesProps {
  event: EnteredEvent;
  participant: OwnParticipant;
  onAction: (action: ParticipantAction) => void;
}

function listDistinctReasons(reasons: (string | null)[]): string[] {
  return [...new Set(reasons.filter((reason) => reason !== null))];
}

/** One dog's entries in one event. */
export function ParticipantEntries({ event, participant, onAction }: ParticipantEntriesProps): ReactNode {
  const { t } = useTranslation();
  const { dog, entries, bib, handlerName, isInHeat } = participant;
  const hasActiveEntry = entries.some((entry) => isEntryActive(entry.status));
  const canEnterAgain =
    !hasActiveEntry && event.status === 'published' && entries.some((entry) => entry.status === 'withdrawn');
  const details = [
    t(`sport.sizeCategory.${dog.sizeCategory}`),
    bib !== null && t('entries.list.bib', { bib }),
    handlerName !== null && t('entries.list.handledBy', { name: handlerName }),
  ];

  return (
    <Column gap="md">
      <Row gap="md">
        <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={40} />
        <Column fill gap="none">
          <Text variant="headline">{dog.name}</Text>
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
        </Column>
        {isInHeat && <Badge label={t('entries.details.inHeat')} tone="primary" />}
      </Row>
      <EntryList entries={entries} hasDayHeadings={event.startDate !== event.endDate} />
      {listDistinctReasons(entries.map((entry) => entry.reason)).map((reason) => (
        <Callout
          key={reason}
          tone="neutral"
          icon="close-circle"
          title={t('entries.list.rejectionReason')}
          message={reason}
        />
      ))}
      {listDistinctReasons(entries.map((entry) => entry.trial.cancellationReason)).map((reason) => (
        <Callout
          key={reason}
          tone="neutral"
          icon="close-circle"
          title={t('entries.list.trialCancelled')}
          message={reason}
        />
      ))}
      <WarningCallouts dog={dog} federation={event.federation} entries={entries} />
      {hasActiveEntry && event.areParticipantsEditable && (
        <Row justify="space-between" wrap style={styles.actions}>
          <Button
            label={t('entries.details.title')}
            aria-label={t('entries.list.editDog', { name: dog.name })}
            icon="create-outline"
            variant="text"
            size="small"
            requiresConnection
            onPress={() => onAction('edit')}
          />
          <Button
            label={t('entries.list.withdraw')}
            aria-label={t('entries.withdrawal.title', { name: dog.name })}
            variant="quiet"
            size="small"
            requiresConnection
            onPress={() => onAction('withdraw')}
          />
        </Row>
      )}
      {canEnterAgain && (
        <Button
          label={t('entries.list.enterAgain')}
          variant="tonal"
          size="small"
          onPress={() => router.push(`/events/${event.id}/enter?dogId=${dog.id}`)}
        />
      )}
    </Column>
  );
}

// The negative margin takes back the padding of the borderless buttons.
const styles = StyleSheet.create({ actions: { margin: -SPACING.sm } });
