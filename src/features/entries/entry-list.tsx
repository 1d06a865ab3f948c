import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OwnEntry } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { EntryStatusBadge } from './entry-badges';

/** One trial with the entry's status. It opens the trial once there is a start list or a result to see. */
function EntryRow({ entry }: { entry: OwnEntry }): ReactNode {
  const { t } = useTranslation();
  const { id, discipline, level, cancellationReason, startListPublished, resultsPublished } = entry.trial;
  const canOpenTrial = entry.status === 'accepted' && (startListPublished || resultsPublished);
  const row = (
    <Row gap="xs" style={styles.row}>
      <Text style={styles.name}>{formatTrialName(t, { discipline, level })}</Text>
      <Row gap="xs">
        {cancellationReason === null ? (
          <EntryStatusBadge entry={entry} />
        ) : (
          <Badge label={t('sport.eventStatus.cancelled')} tone="danger" />
        )}
        {canOpenTrial && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Row>
    </Row>
  );
  return canOpenTrial ? <Touchable onPress={() => router.push(`/trials/${id}`)}>{row}</Touchable> : row;
}

/** One dog's `entries`, under a heading for each day. */
export function EntryList({ entries }: { entries: OwnEntry[] }): ReactNode {
  const format = useFormat();
  const dates = [...new Set(entries.map((entry) => entry.trial.date))];
  return (
    <Column gap="sm">
      {dates.map((date) => (
        <Column key={date} gap="none">
          <Text variant="captionStrong" color="textSecondary">
            {format.dateHeading(date, 'weekdayDayMonth')}
          </Text>
          {entries
            .filter((entry) => entry.trial.date === date)
            .map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE }, name: { flex: 1 } });
