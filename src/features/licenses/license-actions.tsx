import { formatSeason } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type OwnLicense, useRequestLicenseMutation, useWithdrawLicenseMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';

/** Renders nothing unless `license` is renewable. */
export function RenewalButton({ license }: { license: OwnLicense }): ReactNode {
  const { t } = useTranslation();
  const [requestLicense] = useRequestLicenseMutation();
  const { dogId, federation, renewalSeason } = license;
  const renewal = useAction(async (season: number) => {
    await requestLicense({ licenseRequest: { dogId, federationId: federation.id, season } }).unwrap();
    showToast({ message: t('licenses.request.sent', { federation: federation.shortName }) });
  });

  if (renewalSeason === null) return null;
  const label = t('licenses.own.renew', { season: formatSeason(renewalSeason, federation.seasonStartMonth) });
  return (
    <Button
      label={label}
      icon="refresh"
      variant="secondary"
      size="small"
      requiresConnection
      isLoading={renewal.isRunning}
      onPress={() => renewal.run(renewalSeason)}
    />
  );
}

export function WithdrawalButton({ license }: { license: OwnLicense }): ReactNode {
  const { t } = useTranslation();
  const [withdrawLicense] = useWithdrawLicenseMutation();
  const withdrawal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('licenses.own.withdrawTitle'),
      message: t('licenses.own.withdrawMessage'),
      confirmLabel: t('licenses.own.withdrawConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawLicense({ id: license.id }).unwrap();
    showToast({ message: t('licenses.own.withdrawn') });
  });
  return (
    <Button
      label={t('licenses.own.withdraw')}
      variant="quiet"
      size="small"
      requiresConnection
      isLoading={withdrawal.isRunning}
      onPress={withdrawal.run}
    />
  );
}
