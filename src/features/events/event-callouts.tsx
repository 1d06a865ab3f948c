import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '@/api/generated';
import { Callout } from '@/components/callout';

/** Explains a draft, a cancellation or a revoked sanction. */
export function EventCallouts({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { status, cancellationReason, sanctionRevocationReason, federationShortName } = event;
  return (
    <>
      {status === 'draft' && <Callout tone="warning" icon="eye-off" message={t('events.detail.draft')} />}
      {status === 'cancelled' && (
        <Callout tone="danger" title={t('events.detail.cancelled')} message={cancellationReason ?? ''} />
      )}
      {sanctionRevocationReason !== null && (
        <Callout
          tone="warning"
          title={t('events.detail.sanctionRevoked', { federationShortName })}
          message={sanctionRevocationReason}
        />
      )}
    </>
  );
}
