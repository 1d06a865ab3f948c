import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type TrialOverview, useGetTrialOverviewQuery } from '@/api/generated';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { ListScreen } from '@/components/list-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { QueryScreen } from '@/features/common/query-view';
import { formatTrialName } from '@/features/common/trial-names';
import { useIsWide } from '@/hooks/use-is-wide';
import { useProfile } from '@/hooks/use-profile';
import { navigateBack } from '@/lib/navigate-back';
import { CompetitorRow, useHasRoomForColumns } from './competitor-row';
import { Podium } from './podium';
import { ResultSheet } from './result-sheet';
import { TrialActionsSheet } from './trial-actions-sheet';
import { TrialPlaceholder } from './trial-placeholder';
import { TrialStatusCard } from './trial-status-card';
import { useRemainingDogs } from './use-remaining-dogs';
import { TRIAL_TABS, type TrialContent, type TrialTab, useTrialContent } from './use-trial-content';

function getDefaultTab({ state, runCount, canSeeProvisionalResults }: TrialOverview, isVisitor: boolean): TrialTab {
  const hasVisibleResults = state === 'published' || (canSeeProvisionalResults && runCount > 0);
  return isVisitor || hasVisibleResults ? 'results' : 'startList';
}

interface TrialHeaderProps {
  content: TrialContent;
  tabControl: ReactNode;
  /** Replaces the caption above the rows. */
  rowFilter: ReactNode;
}

function TrialHeader({ content, tabControl, rowFilter }: TrialHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { trial, startList, table, status } = content;
  const isWide = useIsWide();
  const showsColumns = useHasRoomForColumns(table);
  const podium = table && (status === 'published' || status === 'amended') && <Podium rows={table.rows} />;
  return (
    <>
      <Row gap="lg" align="stretch">
        <Column fill>
          <TrialStatusCard trial={trial} startList={startList} />
        </Column>
        {isWide && podium && <Column fill>{podium}</Column>}
      </Row>
      <Column style={styles.tabs}>{tabControl}</Column>
      {!isWide && podium}
      {!!table?.rows.length && (
        <Row>
          <Column fill align="flex-start">
            {rowFilter || <Text variant="caption">{t(`results.status.${status}`)}</Text>}
          </Column>
          {!showsColumns && <Text variant="caption">{table.figuresLabel}</Text>}
        </Row>
      )}
    </>
  );
}

function LoadedTrialScreen({ overview, requestedTab }: { overview: TrialOverview; requestedTab?: string }): ReactNode {
  const { t } = useTranslation();
  const isVisitor = useProfile() === null;
  const tabs = TRIAL_TABS.filter((option) => option !== 'combined' || overview.hasCombinedResults);
  // Stored, so that the first run of a trial does not switch the tab under a follower.
  const [defaultTab] = useState(getDefaultTab(overview, isVisitor));
  const tab = tabs.find((option) => option === requestedTab) ?? defaultTab;
  const [selectedDogId, setSelectedDogId] = useState<string | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const content = useTrialContent(overview, tab);
  const { trial } = content;
  const { table, rowFilter } = useRemainingDogs(content);
  const selectedResult = table?.rows.find((row) => row.dogId === selectedDogId)?.result;
  return (
    <>
      <ListScreen
        width="wide"
        eyebrow={trial.event.title}
        title={formatTrialName(t, trial)}
        actions={
          <IconButton icon="share-outline" label={t('results.shareOrPrint')} onPress={() => setIsSharing(true)} />
        }
        onBack={() => navigateBack(`/events/${trial.event.id}/day`)}
        onRefresh={table && content.query.refetch}
        listHeader={
          <TrialHeader
            content={content}
            rowFilter={rowFilter}
            tabControl={
              <SegmentedControl
                options={tabs.map((value) => ({ value, label: t(`results.tab.${value}`) }))}
                value={tab}
                onChange={(value) => router.setParams({ tab: value })}
              />
            }
          />
        }
        items={table?.rows ?? []}
        getItemKey={(row) => row.dogId}
        itemGap="none"
        renderItem={(row) =>
          table && (
            <CompetitorRow
              table={table}
              row={row}
              isOwn={trial.ownDogIds.includes(row.dogId)}
              onPress={row.result && (() => setSelectedDogId(row.dogId))}
            />
          )
        }
        placeholder={<TrialPlaceholder tab={tab} content={content} />}
      />
      {isSharing && <TrialActionsSheet tab={tab} content={content} onClose={() => setIsSharing(false)} />}
      {selectedResult && <ResultSheet trial={trial} result={selectedResult} onClose={() => setSelectedDogId(null)} />}
    </>
  );
}

export function TrialScreen({ trialId, requestedTab }: { trialId: string; requestedTab?: string }): ReactNode {
  const query = useGetTrialOverviewQuery({ id: trialId });
  return (
    <QueryScreen query={query} skeleton="rows" width="wide">
      {(overview) => <LoadedTrialScreen key={overview.id} overview={overview} requestedTab={requestedTab} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ tabs: { maxWidth: 640 } });
