import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnLicense } from '@/api/generated';
import { Badge, type BadgeProps } from '@/components/badge';

const STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  approved: { tone: 'success' },
  rejected: { tone: 'danger' },
  revoked: { tone: 'danger' },
  withdrawn: { tone: 'neutral' },
  expired: { tone: 'neutral' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

export function LicenseStatusBadge({ license }: { license: Pick<OwnLicense, 'status' | 'isRevoked'> }): ReactNode {
  const { t } = useTranslation();
  const status = license.isRevoked ? 'revoked' : license.status;
  return <Badge label={t(`licenses.status.${status}`)} {...STATUS_STYLES[status]} />;
}
