import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Level, RegisteredLicense } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Sheet } from '@/components/sheet';
import { CheckboxRow } from '@/components/toggles';
import { ReasonSheet } from '@/features/common/reason-sheet';
import { useAction } from '@/features/common/use-action';
import { getVaccinationStatus } from '@/features/dogs/vaccination-status';
import { LevelField } from './license-fields';
import { useLicenseDecisions } from './use-license-decisions';

interface DecisionSheetProps {
  federationId: string;
  licenses: RegisteredLicense[];
  onClose: () => void;
}

export function RejectionSheet({
  federationId,
  licenses,
  onClose,
  onRejected,
}: DecisionSheetProps & { onRejected?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { rejectLicenses } = useLicenseDecisions(federationId);

  async function confirmRejection(reason: string): Promise<void> {
    await rejectLicenses({ licenseIds: licenses.map(({ id }) => id), reason });
    onRejected?.();
  }
  return (
    <ReasonSheet
      title={t('licenses.decision.rejectTitle', { count: licenses.length, name: licenses[0]?.dog.name })}
      message={t('licenses.decision.rejectMessage', { count: licenses.length })}
      confirmLabel={t('licenses.decision.reject')}
      onConfirm={confirmRejection}
      onClose={onClose}
    />
  );
}

export function BulkApprovalSheet({ federationId, licenses, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { approveLicenses } = useLicenseDecisions(federationId);
  const [level, setLevel] = useState<Level | null>(null);
  const [omitsUnvaccinated, setOmitsUnvaccinated] = useState(false);
  const vaccinatedLicenses = licenses.filter(({ dog }) =>
    ['valid', 'expiring'].includes(getVaccinationStatus(dog.vaccinationEndDate)),
  );
  const unvaccinatedCount = licenses.length - vaccinatedLicenses.length;
  const licenseIds = (omitsUnvaccinated ? vaccinatedLicenses : licenses).map(({ id }) => id);
  const approval = useAction(async () => {
    await approveLicenses({ licenseIds, level: level ?? undefined });
    onClose();
  });
  const title = t('licenses.decision.approveCount', { count: licenseIds.length });
  return (
    <Sheet
      title={title}
      subtitle={t('licenses.decision.bulkMessage')}
      onClose={onClose}
      footer={<Button label={title} requiresConnection isLoading={approval.isRunning} onPress={approval.run} />}
    >
      <LevelField
        value={level}
        onChange={setLevel}
        emptyLabel={t('licenses.decision.keepLevel')}
        hint={level === null ? t('licenses.decision.keepLevelHint') : undefined}
      />
      {unvaccinatedCount > 0 && (
        <Callout tone="warning" message={t('licenses.decision.unvaccinated', { count: unvaccinatedCount })} />
      )}
      {unvaccinatedCount > 0 && vaccinatedLicenses.length > 0 && (
        <CheckboxRow
          title={t('licenses.decision.leavePending', { count: unvaccinatedCount })}
          value={omitsUnvaccinated}
          onChange={setOmitsUnvaccinated}
        />
      )}
    </Sheet>
  );
}
