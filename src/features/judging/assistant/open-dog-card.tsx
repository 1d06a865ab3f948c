import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { JudgingStarter, JudgingTrial } from '@/api/generated';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { RADII, SPACING } from '@/constants/theme';
import { formatHandlerName } from '@/features/common/handler-name';
import { useAnnouncement } from '@/hooks/use-announcement';
import { BibTile } from '../bib-tile';
import { formatCompetitor } from '../run-text';
import { countRuns } from '../trial-progress';
import { PadText, usePadMetrics } from './pad-button';

interface OpenDogCardProps {
  trial: JudgingTrial;
  starter: JudgingStarter;
  nextStarter: JudgingStarter | null;
  onPress: () => void;
}

export function OpenDogCard({ trial, starter, nextStarter, onPress }: OpenDogCardProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = usePadMetrics();
  useAnnouncement(formatCompetitor(starter));
  const isScored = starter.run !== null;
  const nextText = nextStarter && t('judging.pad.next', { dog: formatCompetitor(nextStarter) });
  const details = isScored
    ? [t('judging.pad.correcting'), formatHandlerName(t, starter.handlerName)]
    : [formatHandlerName(t, starter.handlerName), nextText];
  return (
    <Card
      tone={isScored ? 'primary' : 'plain'}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <BibTile bib={starter.bib} isProminent />
      <Column fill gap="none">
        <PadText testID="open-dog" variant="title" aria-live="polite" numberOfLines={1} maxFontSizeMultiplier={1}>
          {starter.dogName}
        </PadText>
        <PadText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
          {details.filter(Boolean).join(' · ')}
        </PadText>
      </Column>
      <Column gap="none" align="center" role="img" aria-label={t('judging.list.title')}>
        <Icon name="list" size={24} />
        <PadText variant="label" color="textSecondary">{`${countRuns(trial)}/${trial.starters.length}`}</PadText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
  compactCard: { padding: 5, paddingRight: SPACING.md, borderRadius: RADII.md },
});
