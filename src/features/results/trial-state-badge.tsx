import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrialState } from '@/api/generated';
import { Badge, type BadgeProps } from '@/components/badge';

const APPEARANCES: Record<TrialState, Omit<BadgeProps, 'label'>> = {
  scheduled: { tone: 'neutral' },
  ready: { tone: 'info' },
  live: { tone: 'danger', icon: 'ellipse' },
  complete: { tone: 'warning' },
  published: { tone: 'success' },
  cancelled: { tone: 'danger' },
};

export function TrialStateBadge({ state }: { state: TrialState }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`results.state.${state}`)} {...APPEARANCES[state]} />;
}
