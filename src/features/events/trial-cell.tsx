import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogueTrial, EventStatus } from '@/api/generated';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADII, type Tone, TONES } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useTheme } from '@/hooks/use-theme';

interface CellState {
  tone: Tone;
  /** Shown beneath the count. */
  caption?: string;
  /** What the trial's own screen has to show. */
  link?: 'results' | 'startList';
}

function getCellState(t: TFunction, trial: CatalogueTrial, eventStatus: EventStatus): CellState {
  if (trial.resultsPublished) return { tone: 'success', link: 'results' };
  if (trial.cancellationReason !== null) return { tone: 'danger', caption: t('events.trials.cancelled') };
  if (trial.startListPublished && eventStatus !== 'cancelled') return { tone: 'info', link: 'startList' };
  if (eventStatus !== 'published' || trial.entryLimit === null) return { tone: 'neutral' };
  const freeCount = trial.entryLimit - trial.entryCount;
  return freeCount > 0
    ? { tone: 'neutral', caption: t('events.trials.freeCount', { count: freeCount }) }
    : { tone: 'warning', caption: t('events.trials.full') };
}

const LINK_ICONS = { results: 'trophy', startList: 'list' } as const;

/** One trial's size and entry count, with its remaining capacity or a link to its start list or results. */
export function TrialCell({ trial, eventStatus }: { trial: CatalogueTrial; eventStatus: EventStatus }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tone, caption, link } = getCellState(t, trial, eventStatus);
  const { foreground, background } = TONES[tone];
  const label = [
    formatTrialName(t, trial),
    t('sport.entryCount', { count: trial.entryCount }),
    link ? t(`events.trials.links.${link}`) : caption,
  ]
    .filter(Boolean)
    .join(', ');
  const style = [styles.cell, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Row gap="none" justify="space-between" style={styles.figures}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {trial.sizeCategory}
        </Text>
        <Row gap="none" style={styles.count}>
          {link && <Icon name={LINK_ICONS[link]} size={13} color={foreground} />}
          <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.3}>
            {trial.entryCount}
          </Text>
        </Row>
      </Row>
      {!!caption && (
        <Text variant="label" color={foreground} align="center" maxFontSizeMultiplier={1.1}>
          {caption}
        </Text>
      )}
    </>
  );
  if (!link)
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable aria-label={label} onPress={() => router.push(`/trials/${trial.id}`)} style={[style, styles.link]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 6, borderRadius: RADII.sm },
  link: { minHeight: MIN_TOUCH_SIZE },
  figures: { alignSelf: 'stretch', paddingHorizontal: 9 },
  count: { gap: 3 },
});
