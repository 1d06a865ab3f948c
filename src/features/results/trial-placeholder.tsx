import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '@/api/api-error';
import type { ButtonProps } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useCurrentPath } from '@/features/auth/return-path';
import { QueryView } from '@/features/common/query-view';
import { useProfile } from '@/hooks/use-profile';
import type { TrialContent, TrialTab } from './use-trial-content';

/** Explains why the selected tab has no rows: loading, failed, not published, or nothing to list yet. */
export function TrialPlaceholder({ tab, content }: { tab: TrialTab; content: TrialContent }): ReactNode {
  const { t } = useTranslation();
  const isVisitor = useProfile() === null;
  const returnTo = useCurrentPath();
  const { trial, query } = content;
  const signInAction: ButtonProps = {
    label: t('results.signIn'),
    onPress: () => router.push({ pathname: '/sign-in', params: { returnTo } }),
  };
  const scheduleAction: ButtonProps = {
    label: t('results.seeSchedule'),
    variant: 'secondary',
    onPress: () => router.navigate(`/events/${trial.event.id}/day`),
  };

  if (tab === 'startList' && isVisitor) {
    return (
      <EmptyState
        icon="lock-closed"
        title={t('results.signInTitle')}
        message={t('results.signInMessage')}
        action={signInAction}
      />
    );
  }
  if (query.error && toApiError(query.error).status === 403) {
    const action = isVisitor ? signInAction : scheduleAction;
    return (
      <EmptyState
        icon="time"
        title={t(`results.hidden.${tab}.title`)}
        message={t(`results.hidden.${tab}.message`)}
        action={action}
      />
    );
  }
  return (
    <QueryView query={query} skeleton="rows">
      {() => (
        <EmptyState
          icon="flag"
          title={t(`results.empty.${tab}.title`)}
          message={t(`results.empty.${tab}.message`)}
          action={scheduleAction}
        />
      )}
    </QueryView>
  );
}
