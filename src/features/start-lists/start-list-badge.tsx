import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedTrial } from '@/api/generated';
import { Badge } from '@/components/badge';

export function StartListBadge({ trial }: { trial: ManagedTrial }): ReactNode {
  const { t } = useTranslation();
  if (trial.startListPublished) return <Badge tone="success" label={t('startLists.status.published')} />;
  if (trial.startListVersion > 0) return <Badge tone="warning" label={t('startLists.status.draft')} />;
  return <Badge label={t('startLists.status.missing')} />;
}
