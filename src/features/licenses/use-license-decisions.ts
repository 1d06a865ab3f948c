import { useTranslation } from 'react-i18next';
import { toApiError } from '@/api/api-error';
import {
  type LicenseApproval,
  type LicenseDecisionOutcome,
  type LicenseRejection,
  useApproveLicensesMutation,
  useRejectLicensesMutation,
} from '@/api/generated';
import { showToast } from '@/lib/toast';

interface LicenseDecisions {
  /** With `dogName`, the toast names the dog instead of giving a count. */
  approveLicenses: (approval: LicenseApproval, dogName?: string) => Promise<void>;
  rejectLicenses: (rejection: LicenseRejection) => Promise<void>;
}

/** Sends a decision and reports its outcome. A request that another officer decided first is not a failure. */
export function useLicenseDecisions(federationId: string): LicenseDecisions {
  const { t } = useTranslation();
  const [sendApproval] = useApproveLicensesMutation();
  const [sendRejection] = useRejectLicensesMutation();

  function reportOutcome(
    decision: 'approved' | 'rejected',
    { decidedCount, skippedCount }: LicenseDecisionOutcome,
  ): void {
    const messages = [t(`licenses.decision.${decision}`, { count: decidedCount })];
    if (skippedCount > 0) messages.push(t('licenses.decision.skipped', { count: skippedCount }));
    showToast({ message: messages.join(' ') });
  }

  function reportApproval(name: string): void {
    showToast({ message: t('licenses.decision.approvedDog', { name }) });
  }

  function handleStaleRequests(error: unknown): void {
    if (toApiError(error).code !== 'LICENSE_ALREADY_DECIDED') throw error;
    showToast({ tone: 'info', message: t('problems.LICENSE_ALREADY_DECIDED') });
  }

  return {
    approveLicenses: (licenseApproval, dogName) =>
      sendApproval({ id: federationId, licenseApproval })
        .unwrap()
        .then(
          (outcome) => (dogName ? reportApproval(dogName) : reportOutcome('approved', outcome)),
          handleStaleRequests,
        ),
    rejectLicenses: (licenseRejection) =>
      sendRejection({ id: federationId, licenseRejection })
        .unwrap()
        .then((outcome) => reportOutcome('rejected', outcome), handleStaleRequests),
  };
}
