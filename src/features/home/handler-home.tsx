import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HandlerDashboard, OwnRun } from '@/api/generated';
import { RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { NextRunCard } from '@/features/results/next-run-card';
import { OwnRunRow } from '@/features/results/own-run-row';
import { EventSection } from './event-section';
import { HandlerTiles } from './handler-tiles';
import { HighlightCard } from './highlight-card';
import { HomeColumns } from './home-columns';
import { HomeFrame } from './home-frame';
import { OnboardingChecklist } from './onboarding-checklist';
import { PendingLicenses } from './pending-licenses';
import { useHandlerDashboard } from './use-handler-dashboard';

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
  const { query, nextRuns } = useHandlerDashboard();

  return (
    <HomeFrame query={query}>
      {(dashboard) => (
        <HomeColumns
          urgent={nextRuns[0] && <NextRunCard run={nextRuns[0]} />}
          aside={
            <EventSection title={t('home.handler.closingSoon')} events={dashboard.closingEvents} seeAllHref="/events" />
          }
        >
          <NextEntryPrompt dashboard={dashboard} />
          <HandlerTiles dashboard={dashboard} />
          <PendingLicenses dashboard={dashboard} />
          <RunSection title={t('home.handler.laterRuns')} runs={nextRuns.slice(1)} />
          <EventSection
            title={t('home.handler.enteredEvents')}
            events={dashboard.enteredEvents}
            seeAllHref="/entries"
          />
          <RunSection title={t('home.handler.latestResults')} runs={dashboard.latestResults} />
        </HomeColumns>
      )}
    </HomeFrame>
  );
}
