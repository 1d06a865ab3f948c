import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnEntry } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { EntryStatusBadge } from './entry-badges';

/** One trial with the entry's status. It opens the trial once there is a start list or a result to see. */
export function EntryRow({ entry }: { entry: OwnEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, date, discipline, level, cancellationReason, startListPublished, resultsPublished } = entry.trial;
  const canOpenTrial = entry.status === 'accepted' && (startListPublished || resultsPublished);
  return (
    <ListRow
      title={formatTrialName(t, { discipline, level })}
      subtitle={format.dateHeading(date, 'shortWeekdayDayMonth')}
      trailing={
        <Row gap="xs">
          {cancellationReason === null ? (
            <EntryStatusBadge entry={entry} />
          ) : (
            <Badge label={t('sport.eventStatus.cancelled')} tone="danger" />
          )}
          {canOpenTrial && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Row>
      }
      onPress={canOpenTrial ? () => router.push(`/trials/${id}`) : undefined}
    />
  );
}
