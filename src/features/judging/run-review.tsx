import { scoreRecordedRun } from '@scoring/score-run';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type HeldRunDecision,
  type RunHistory,
  type RunLog,
  type RunVersion,
  useDecideHeldRunMutation,
  useGetRunLogQuery,
} from '@/api/generated';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/theme';
import { formatHandlerName } from '@/features/common/handler-name';
import { QueryView } from '@/features/common/query-view';
import { formatRunResult } from '@/features/common/status-badges';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';
import { BibTile } from './bib-tile';
import { formatRawRun } from './run-text';

const STATE_TONES: Record<RunVersion['state'], Tone> = {
  current: 'success',
  overwritten: 'neutral',
  held: 'warning',
  dismissed: 'neutral',
};

function findHeldVersion(history: RunHistory): RunVersion | undefined {
  return history.versions.find((version) => version.state === 'held');
}

function VersionRow({ version, log }: { version: RunVersion; log: RunLog }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { run, state } = version;
  const result = run && !run.manualOutcome && formatRunResult(t, scoreRecordedRun(run, log.course, log.model));
  const details = [
    result,
    version.confirmedByName ?? t('judging.review.deletedAccount'),
    format.date(version.confirmedAtLocal, 'dateTime'),
  ];
  return (
    <Column gap="xs" align="flex-start">
      <Badge tone={STATE_TONES[state]} label={t(`judging.review.state.${state}`)} />
      <Column gap="none">
        <Text variant="bodyStrong" color={STATE_TONES[state] === 'neutral' ? 'textSecondary' : 'textPrimary'}>
          {formatRawRun(t, run)}
        </Text>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
    </Column>
  );
}

function HeldRunActions({ version, dogName }: { version: RunVersion; dogName: string }): ReactNode {
  const { t } = useTranslation();
  const [decideHeldRun] = useDecideHeldRunMutation();

  async function sendDecision(decision: HeldRunDecision['decision']): Promise<void> {
    await decideHeldRun({ id: version.id, heldRunDecision: { decision } }).unwrap();
    showToast({ message: t(`judging.review.decided.${decision}`) });
  }
  const applying = useAction(() => sendDecision('apply'));
  const dismissing = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('judging.review.dismissTitle', { dogName }),
      message: t('judging.review.dismissMessage'),
      confirmLabel: t('judging.review.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await sendDecision('dismiss');
  });

  return (
    <>
      {version.holdReason && <Callout tone="warning" message={t(`judging.review.holdReason.${version.holdReason}`)} />}
      <Row>
        <Button
          label={t('judging.review.dismiss')}
          variant="secondary"
          size="small"
          requiresConnection
          onPress={dismissing.run}
          style={styles.action}
        />
        {version.holdReason !== 'trial_cancelled' && (
          <Button
            label={t('judging.review.apply')}
            size="small"
            requiresConnection
            isLoading={applying.isRunning}
            onPress={applying.run}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

function HistoryCard({ history, log }: { history: RunHistory; log: RunLog }): ReactNode {
  const { t } = useTranslation();
  const heldVersion = findHeldVersion(history);
  return (
    <Card>
      <Row gap="md">
        <BibTile bib={history.bib} />
        <Column fill gap="none">
          <Text variant="headline">{history.dogName}</Text>
          <Text variant="caption">{formatHandlerName(t, history.handlerName)}</Text>
        </Column>
      </Row>
      <Divider />
      {history.versions.map((version) => (
        <VersionRow key={version.id} version={version} log={log} />
      ))}
      {heldVersion && <HeldRunActions version={heldVersion} dogName={history.dogName} />}
    </Card>
  );
}

function RunLogSections({ log }: { log: RunLog }): ReactNode {
  const { t } = useTranslation();
  const heldHistories = log.histories.filter(findHeldVersion);
  const decidedHistories = log.histories.filter((history) => !findHeldVersion(history));
  const renderCard = (history: RunHistory): ReactNode => (
    <HistoryCard key={history.entryId} history={history} log={log} />
  );
  return (
    <Column gap="lg">
      {heldHistories.length > 0 && (
        <Section title={t('judging.review.heldTitle')}>{heldHistories.map(renderCard)}</Section>
      )}
      <Section title={t('judging.review.logTitle')}>
        {decidedHistories.length > 0 ? (
          decidedHistories.map(renderCard)
        ) : (
          <Text color="textSecondary">{t('judging.review.logEmpty')}</Text>
        )}
      </Section>
    </Column>
  );
}

/** The runs of a trial that await the organiser's decision, and every version of each overwritten run. */
export function RunReview({ trialId }: { trialId: string }): ReactNode {
  const query = useGetRunLogQuery({ id: trialId });
  return (
    <QueryView query={query} skeleton="rows">
      {(log) => <RunLogSections log={log} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
