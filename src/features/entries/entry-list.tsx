import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OwnEntry } from '@/api/generated';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { EntryTile } from './entry-tile';

interface EntryListProps {
  entries: OwnEntry[];
  hasDayHeadings?: boolean;
}

/** One dog's `entries`, two to a row, grouped by day. */
export function EntryList({ entries, hasDayHeadings = true }: EntryListProps): ReactNode {
  const format = useFormat();
  const dates = [...new Set(entries.map((entry) => entry.trial.date))];
  return (
    <Column>
      {dates.map((date) => (
        <Column key={date} gap="xs">
          {hasDayHeadings && (
            <Text variant="captionStrong" color="textSecondary">
              {format.dateHeading(date, 'weekdayDayMonth')}
            </Text>
          )}
          <View style={styles.grid}>
            {entries
              .filter((entry) => entry.trial.date === date)
              .map((entry) => (
                <View key={entry.id} style={styles.gridItem}>
                  <EntryTile entry={entry} />
                </View>
              ))}
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  gridItem: { width: '50%', padding: 3 },
});
