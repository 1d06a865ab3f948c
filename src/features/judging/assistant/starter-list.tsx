import { scoreRecordedRun } from '@scoring/score-run';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { JudgingStarter, JudgingTrial } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { formatHandlerName } from '@/features/common/handler-name';
import { RunResultBadge } from '@/features/common/status-badges';
import { useTheme } from '@/hooks/use-theme';
import { matchesSearch } from '@/lib/matches-search';
import { BibTile } from '../bib-tile';
import { formatSeconds } from '../run-text';
import { PAD_TOUCH_SIZE } from './pad-button';
import type { Ring } from './use-ring';

interface StarterListProps {
  trial: JudgingTrial;
  ring: Ring;
  /** Called after each command. */
  onDone?: () => void;
}

function StarterRow({ trial, ring, starter, onDone }: StarterListProps & { starter: JudgingStarter }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { entryId, run } = starter;
  const isOpen = entryId === ring.openStarter?.entryId;

  function renderStatus(): ReactNode {
    if (run) {
      return (
        <>
          <RunResultBadge result={scoreRecordedRun(run, trial, trial.model)} />
          {run.timeSeconds !== null && <Text variant="caption">{formatSeconds(t, run.timeSeconds)}</Text>}
        </>
      );
    }
    if (ring.state.draftsByEntryId[entryId]) return <Badge tone="warning" label={t('judging.list.inProgress')} />;
    return ring.state.skippedEntryIds.includes(entryId) && <Badge label={t('judging.list.skipped')} />;
  }

  function openStarter(): void {
    ring.open(starter);
    onDone?.();
  }

  return (
    <Touchable
      onPress={openStarter}
      style={[
        styles.row,
        {
          backgroundColor: isOpen ? colors.primaryContainer : colors.surface,
          borderColor: isOpen ? colors.primary : colors.border,
        },
      ]}
    >
      <BibTile bib={starter.bib} />
      <Column fill gap="none">
        <Text variant="bodyStrong" numberOfLines={1}>
          {starter.dogName}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {formatHandlerName(t, starter.handlerName)}
        </Text>
      </Column>
      <Column gap="none" align="flex-end">
        {renderStatus()}
      </Column>
    </Touchable>
  );
}

/** Returns the matches of `search`: an exact bib first, then the dogs still to run. */
function searchStarters(starters: JudgingStarter[], search: string): JudgingStarter[] {
  function getPriority({ bib, run }: JudgingStarter): number {
    if (String(bib) === search.trim()) return 0;
    return run === null ? 1 : 2;
  }
  return starters
    .filter(({ bib, dogName, handlerName }) => matchesSearch([bib, dogName, handlerName].join(' '), search))
    .sort((a, b) => getPriority(a) - getPriority(b));
}

/** Jumps to any dog, and skips or voids the open one. */
export function StarterList(props: StarterListProps): ReactNode {
  const { trial, ring, onDone } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { openStarter } = ring;

  function skipStarter(): void {
    ring.skip();
    onDone?.();
  }

  return (
    <>
      <SearchField label={t('judging.list.search')} value={search} onChange={setSearch} />
      {openStarter?.run && (
        <Button
          label={t('judging.void.actionFor', { dogName: openStarter.dogName })}
          icon="trash-outline"
          variant="danger"
          size="small"
          onPress={ring.voidRun}
        />
      )}
      {openStarter?.run === null && (
        <Button
          label={t('judging.list.skip', { dogName: openStarter.dogName })}
          icon="play-skip-forward"
          variant="tonal"
          size="small"
          onPress={skipStarter}
        />
      )}
      <FlatList
        data={searchStarters(trial.starters, search)}
        keyExtractor={(starter) => starter.entryId}
        renderItem={({ item }) => <StarterRow {...props} starter={item} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="textSecondary" align="center">
            {t('common.noMatches')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: PAD_TOUCH_SIZE,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
});
