import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type HandlerDashboard, type OwnRun, useGetHandlerDashboardQuery } from '@/api/generated';
import { RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { NextRunCard } from '@/features/results/next-run-card';
import { OwnRunRow } from '@/features/results/own-run-row';
import { useIsOffline } from '@/hooks/use-is-offline';
import { EventSection } from './event-section';
import { HandlerTiles } from './handler-tiles';
import { HighlightCard } from './highlight-card';
import { HomeColumns } from './home-columns';
import { HomeFrame } from './home-frame';
import { OnboardingChecklist } from './onboarding-checklist';
import { PendingLicenses } from './pending-licenses';

/** Slower than a trial's own poll, because the dashboard costs several queries. */
const LIVE_POLL_INTERVAL_MS = 10_000;

function RunSection({ title, runs }: { title: string; runs: OwnRun[] }): ReactNode {
  return (
    runs.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {runs.map((run) => (
            <OwnRunRow key={run.entryId} run={run} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

function NextEntryPrompt({ dashboard }: { dashboard: HandlerDashboard }): ReactNode {
  const { t } = useTranslation();
  if (!dashboard.hasEntries) return <OnboardingChecklist dogs={dashboard.dogs} />;
  return (
    dashboard.enteredEvents.length === 0 && (
      <HighlightCard
        eyebrow={t('home.handler.nothingBooked')}
        title={t('home.handler.findNextEvent')}
        actionLabel={t('home.handler.browseEvents')}
        onPress={() => router.navigate('/events')}
      />
    )
  );
}

export function HandlerHome(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [nextTrialState] =
    api.endpoints.getHandlerDashboard.useQueryState().data?.nextRuns.map((run) => run.trial.state) ?? [];
  const isLive = nextTrialState === 'live' || nextTrialState === 'ready';
  const query = useGetHandlerDashboardQuery(undefined, {
    pollingInterval: isLive && isFocused && !isOffline ? LIVE_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  return (
    <HomeFrame query={query}>
      {(dashboard) => (
        <HomeColumns
          urgent={dashboard.nextRuns[0] && <NextRunCard run={dashboard.nextRuns[0]} />}
          aside={
            <>
              <EventSection
                title={t('home.handler.closingSoon')}
                events={dashboard.closingEvents}
                seeAllHref="/events"
              />
              <EventSection
                title={t('home.handler.enteredEvents')}
                events={dashboard.enteredEvents}
                seeAllHref="/entries"
              />
            </>
          }
        >
          <NextEntryPrompt dashboard={dashboard} />
          <HandlerTiles dashboard={dashboard} />
          <PendingLicenses dashboard={dashboard} />
          <RunSection title={t('home.handler.laterRuns')} runs={dashboard.nextRuns.slice(1)} />
          <RunSection title={t('home.handler.latestResults')} runs={dashboard.latestResults} />
        </HomeColumns>
      )}
    </HomeFrame>
  );
}
