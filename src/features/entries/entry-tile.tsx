import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EntryStatus, OwnEntry } from '@/api/generated';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useTheme } from '@/hooks/use-theme';
import { formatEntryStatus, getEntryStatusTone } from './entry-badges';

const STATUS_ICONS: Record<EntryStatus, IconName> = {
  submitted: 'hourglass-outline',
  accepted: 'checkmark-circle',
  rejected: 'close-circle',
  withdrawn: 'remove-circle-outline',
};

function getTileState(t: TFunction, entry: OwnEntry): { label: string; icon: IconName; tone: Tone } {
  if (entry.status === 'accepted' && entry.trial.resultsPublished)
    return { label: t('results.tab.results'), icon: 'trophy', tone: 'primary' };
  if (entry.status === 'submitted' && entry.trial.resultsPublished)
    return { label: t('entries.list.noPlace'), icon: 'remove-circle-outline', tone: 'neutral' };
  if (entry.trial.cancellationReason !== null)
    return { label: t('sport.eventStatus.cancelled'), icon: 'close-circle', tone: 'danger' };
  return { label: formatEntryStatus(t, entry), icon: STATUS_ICONS[entry.status], tone: getEntryStatusTone(entry) };
}

/** One trial with the entry's status. It opens the trial once there is a start list or a result to see. */
export function EntryTile({ entry }: { entry: OwnEntry }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, discipline, level, startListPublished, resultsPublished } = entry.trial;
  const canOpenTrial = entry.status === 'accepted' && (startListPublished || resultsPublished);
  const { label, icon, tone } = getTileState(t, entry);
  const { foreground, background } = TONES[tone];
  const style = [styles.tile, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Text variant="captionStrong">{formatTrialName(t, { discipline, level })}</Text>
      <Row gap="xs">
        <Icon name={icon} size={14} color={foreground} />
        <Text variant="label" color={foreground} maxFontSizeMultiplier={1.2} style={styles.status}>
          {label}
        </Text>
        {canOpenTrial && <Icon name="chevron-forward" size={14} color={foreground} />}
      </Row>
    </>
  );
  if (!canOpenTrial) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => router.push(`/trials/${id}`)} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 9, borderRadius: RADII.sm },
  status: { flex: 1 },
});
